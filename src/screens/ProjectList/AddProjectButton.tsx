import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, RADIUS, SHADOW, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function AddProjectButton({ onPress }: { onPress: () => void }) {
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
    padding: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: SHADOW.floating,
  },
}));
