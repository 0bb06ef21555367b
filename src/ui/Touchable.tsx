import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a role, and a visible pressed and disabled state. Its text is its
 * name, for voice control too; give it `aria-label` only when it has none or the label contains it.
 */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
