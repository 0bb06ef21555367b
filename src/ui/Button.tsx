import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSubtle', foreground: 'accent' },
  destructive: { background: 'dangerSubtle', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
  plainDestructive: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `small` is the pill inside a row. */
  size?: 'large' | 'small';
  icon?: IconGlyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a button whose label alone does not say what it acts on. It must contain `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[size === 'small' && styles.smallTarget, style]}
    >
      <View
        style={[styles.button, styles[size], background && { backgroundColor: colors[background] }]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && (
          <Icon glyph={icon} color={foreground} size={size === 'large' ? 20 : 18} />
        )}
        <Text
          variant={size === 'large' ? 'headline' : 'subheadStrong'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  large: { flexGrow: 1, minHeight: 52, borderRadius: RADIUS.button },
  small: { minHeight: 38, minWidth: 72, borderRadius: 19 },
  smallTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { flexShrink: 1 },
});
