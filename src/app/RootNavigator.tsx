import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteParams } from '../components/navigation/routes';
import { AiChatScreen } from '../screens/AiChat/AiChatScreen';
import { ArchivedProjectsScreen } from '../screens/ArchivedProjects/ArchivedProjectsScreen';
import { FileViewerScreen } from '../screens/FileViewer/FileViewerScreen';
import { FilesScreen } from '../screens/Files/FilesScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { MembersScreen } from '../screens/Members/MembersScreen';
import { MyStepsScreen } from '../screens/MySteps/MyStepsScreen';
import { PasteStepsScreen } from '../screens/PasteSteps/PasteStepsScreen';
import { ProcessMapScreen } from '../screens/ProcessMap/ProcessMapScreen';
import { ProjectEditorScreen } from '../screens/ProjectEditor/ProjectEditorScreen';
import { ProjectHomeScreen } from '../screens/ProjectHome/ProjectHomeScreen';
import { ProjectListScreen } from '../screens/ProjectList/ProjectListScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { RunAgainScreen } from '../screens/RunAgain/RunAgainScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StepDetailScreen } from '../screens/StepDetail/StepDetailScreen';
import { StepEditorScreen } from '../screens/StepEditor/StepEditorScreen';
import { TYPOGRAPHY, useTheme } from '../ui/theme';
import { useNotificationPresses } from './useNotificationPresses';

const Stack = createNativeStackNavigator<RouteParams>();

/** From iOS 26 a rightward drag anywhere goes back, which competes with panning a map or a photo. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  useNotificationPresses();
  const { colors } = useTheme();
  const { fontSize, fontWeight } = TYPOGRAPHY.headline;
  return (
    <Stack.Navigator
      screenOptions={{
        headerShadowVisible: false,
        headerTintColor: colors.accent,
        headerTitleAlign: 'center',
        headerTitleStyle: { color: colors.text, fontSize, fontWeight },
        headerBackButtonDisplayMode: 'minimal',
        // The menu pops several screens natively, which would bypass the discard guard.
        headerBackButtonMenuEnabled: false,
        freezeOnBlur: true,
      }}
    >
      <Stack.Screen name="ProjectList" component={ProjectListScreen} options={{ title: '' }} />
      <Stack.Screen
        name="ArchivedProjects"
        component={ArchivedProjectsScreen}
        options={{ title: 'Archived' }}
      />
      <Stack.Screen name="MySteps" component={MyStepsScreen} options={{ title: 'My steps' }} />
      <Stack.Screen
        name="ProjectEditor"
        component={ProjectEditorScreen}
        options={{ title: 'New project' }}
      />
      <Stack.Screen name="RunAgain" component={RunAgainScreen} options={{ title: 'Run again' }} />
      <Stack.Screen name="ProjectHome" component={ProjectHomeScreen} options={{ title: '' }} />
      <Stack.Screen name="Members" component={MembersScreen} options={{ title: 'Members' }} />
      <Stack.Screen
        name="ProcessMap"
        component={ProcessMapScreen}
        options={{ title: 'Process map', ...EDGE_SWIPE_ONLY }}
      />
      <Stack.Screen
        name="PasteSteps"
        component={PasteStepsScreen}
        options={{ title: 'Paste steps' }}
      />
      <Stack.Screen name="AiChat" component={AiChatScreen} options={{ title: 'Draft with AI' }} />
      <Stack.Screen
        name="StepEditor"
        component={StepEditorScreen}
        options={{ title: 'New step' }}
      />
      <Stack.Screen name="StepDetail" component={StepDetailScreen} options={{ title: '' }} />
      <Stack.Screen name="Files" component={FilesScreen} options={{ title: 'Files' }} />
      <Stack.Screen
        name="FileViewer"
        component={FileViewerScreen}
        options={{ title: '', ...EDGE_SWIPE_ONLY }}
      />
      <Stack.Screen name="History" component={HistoryScreen} options={{ title: 'History' }} />
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
      <Stack.Screen name="Restore" component={RestoreScreen} options={{ title: 'Restore' }} />
    </Stack.Navigator>
  );
}
