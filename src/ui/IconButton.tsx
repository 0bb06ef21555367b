import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { MIN_TOUCH_SIZE, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 22,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon glyph={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
