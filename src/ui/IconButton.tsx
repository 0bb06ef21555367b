import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { MIN_TOUCH_SIZE, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon glyph={icon} color={color} size={22} />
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
