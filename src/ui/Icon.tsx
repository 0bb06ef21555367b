import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the text or control beside it carries the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'textSecondary',
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
