import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, RADIUS, SHADOW, SPACE } from '../../ui/theme';
import { useToastAnchor } from '../../ui/toast/toastAnchor';
import { Touchable } from '../../ui/Touchable';

const DIAMETER = 58;

export function AddProjectButton({ onPress }: { onPress: () => void }) {
  const insets = useSafeAreaInsets();
  useToastAnchor(useIsFocused() ? insets.bottom + SPACE.lg + DIAMETER : null);
  return (
    <Touchable aria-label="New project" onPress={onPress} style={useStyles().button}>
      <Icon glyph={Plus} color="onAccent" size={26} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: SHADOW.floating,
  },
}));
