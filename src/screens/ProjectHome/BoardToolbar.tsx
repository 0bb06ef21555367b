import History from 'lucide-react-native/icons/history';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';
import { memo } from 'react';
import { useAppNavigation } from '../../components/navigation/routes';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const LINKS = [
  { label: 'Map', icon: Workflow, routeName: 'ProcessMap' },
  { label: 'Members', icon: Users, routeName: 'Members' },
  { label: 'Files', icon: Images, routeName: 'Files' },
  { label: 'History', icon: History, routeName: 'History' },
] as const;

export const BoardToolbar = memo(function BoardToolbar({ projectId }: { projectId: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return LINKS.map(({ label, icon, routeName }) => (
    <Touchable
      key={label}
      onPress={() => navigation.navigate(routeName, { projectId })}
      style={styles.link}
    >
      <Icon glyph={icon} size={22} strokeWidth={1.75} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  ));
});

/** For the screen's footer, so that the toolbar's surface extends under the home indicator. */
export function useToolbarStyle() {
  return useStyles().toolbar;
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    paddingTop: 0,
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  link: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: SPACE.sm },
}));
