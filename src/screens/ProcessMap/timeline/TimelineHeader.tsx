import { StyleSheet, View } from 'react-native';
import { useTimeFormatter } from '../../../components/hooks/useTimeFormatter';
import { DAY_MS } from '../../../domain/time';
import { Text } from '../../../ui/Text';
import { SPACE, TYPOGRAPHY } from '../../../ui/theme';
import type { TimelineMarks } from './TimelineGrid';

/** Holds "12:00 PM". */
const TICK_LABEL_WIDTH = 62;

/** The axis labels. A screen reader skips them, since each row says its own times. */
export function TimelineHeader({ axis, ticks }: TimelineMarks) {
  const { formatWithOptions } = useTimeFormatter();
  const startLabel = formatWithOptions(
    axis.start,
    axis.end - axis.start < 3 * DAY_MS
      ? { weekday: 'short', day: 'numeric', month: 'short' }
      : { month: 'short', year: 'numeric' },
  );
  const textProps = { color: 'textSecondary', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;

  return (
    <View aria-hidden style={styles.header}>
      <Text variant="captionStrong" {...textProps} style={styles.startLabel}>
        {startLabel}
      </Text>
      <View style={{ width: axis.width, height: TYPOGRAPHY.caption.lineHeight }}>
        {ticks
          .filter(({ x }) => x <= axis.width - SPACE.xl)
          .map(({ x, label }, index) => (
            <Text
              key={index}
              variant="caption"
              isCentered
              {...textProps}
              style={[styles.tickLabel, { left: x - TICK_LABEL_WIDTH / 2 }]}
            >
              {label}
            </Text>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: 10 },
  startLabel: { flex: 1, paddingLeft: SPACE.md },
  tickLabel: { position: 'absolute', width: TICK_LABEL_WIDTH },
});
