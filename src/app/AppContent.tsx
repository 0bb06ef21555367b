import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { SaveFailureToast } from '../components/storage/SaveFailureToast';
import { ConfirmProvider } from '../ui/sheet/ConfirmProvider';
import { useTheme } from '../ui/theme';
import { ToastProvider } from '../ui/toast/ToastProvider';
import { createNavigationTheme } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

/** The screens, with sheets above them and toasts above those. */
export function AppContent() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <ConfirmProvider>
          <RootNavigator />
        </ConfirmProvider>
        <SaveFailureToast />
      </ToastProvider>
    </NavigationContainer>
  );
}
