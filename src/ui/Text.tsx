import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for values that change while shown. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
