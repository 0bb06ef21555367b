import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, useTheme } from './theme';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon glyph={icon} color={foreground} size={14} strokeWidth={2.25} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
