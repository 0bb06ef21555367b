import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme, type ColorName } from './theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Without a label the bar is decorative. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'accent', label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuenow': percent,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.bar, { backgroundColor: colors.fill }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADIUS.pill },
});
