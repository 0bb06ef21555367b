import { createThemedStyles } from '../../../ui/theme';

/** The marks of the chart, which the legend repeats. */
export const useMarkStyles = createThemedStyles(({ colors, isDark }) => ({
  baseline: { height: 3, borderRadius: 2, backgroundColor: colors.outline },
  overrun: { backgroundColor: colors.danger },
  nonWorking: { backgroundColor: colors.fill, opacity: isDark ? 0.6 : 0.8 },
  nowLine: { width: 1.5, backgroundColor: colors.accent },
  dueLine: { width: 1.5, backgroundColor: colors.text },
}));
