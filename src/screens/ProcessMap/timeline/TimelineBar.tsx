import { View } from 'react-native';
import type { Interval } from '../../../domain/calendar/shifts';
import type { ScheduledStep } from '../../../domain/schedule/types';
import type { Instant } from '../../../domain/time';
import { createThemedStyles } from '../../../ui/theme';
import { useMarkStyles } from './markStyles';
import { getAxisExtent, type TimeAxis } from './timeAxis';

const BAR_HEIGHT = 14;
const BASELINE_SPACE = 6;
const MIN_BAR_WIDTH = 5;
const MIN_OVERRUN_WIDTH = 2;

interface TimelineBarProps {
  axis: TimeAxis;
  scheduledStep: ScheduledStep;
  overrun: Interval | null;
  baselineWindow: Interval | undefined;
  now: Instant;
}

/** One step's window, above its baseline. Time that has passed is solid, and time to come is tinted. */
export function TimelineBar({
  axis,
  scheduledStep,
  overrun,
  baselineWindow,
  now,
}: TimelineBarProps) {
  const styles = useStyles();
  const markStyles = useMarkStyles();
  const { step, status, plannedStart: start, expectedEnd: end } = scheduledStep;
  const extent = getAxisExtent(axis, { start, end }, MIN_BAR_WIDTH);
  const hasBegun = status === 'done' || status === 'in_progress';
  const elapsedShare = status === 'done' || end <= now ? 1 : (now - start) / (end - start);
  const isDelay = step.kind === 'delay';

  return (
    <View style={[styles.track, { width: axis.width }]}>
      <View style={[styles.bar, extent]}>
        <View style={[styles.layer, styles.full, styles[status], isDelay && styles.delay]} />
        {hasBegun && (
          <View
            style={[
              styles.layer,
              status === 'done' ? styles.done : styles.elapsed,
              isDelay && styles.faint,
              { left: 0, width: Math.max(0, elapsedShare) * extent.width },
            ]}
          />
        )}
        {overrun && (
          <View
            style={[
              styles.layer,
              markStyles.overrun,
              { right: 0, width: getAxisExtent(axis, overrun, MIN_OVERRUN_WIDTH).width },
            ]}
          />
        )}
      </View>
      {baselineWindow && (
        <View
          style={[
            styles.baseline,
            markStyles.baseline,
            getAxisExtent(axis, baselineWindow, MIN_BAR_WIDTH),
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Rows that scroll into view can lie outside a zoomed axis for a moment.
  track: { height: BAR_HEIGHT + 2 * BASELINE_SPACE, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    top: BASELINE_SPACE,
    height: BAR_HEIGHT,
    borderRadius: 4,
    overflow: 'hidden',
  },
  layer: { position: 'absolute', top: 0, bottom: 0 },
  full: { left: 0, right: 0, borderRadius: 4, borderWidth: 1.5 },
  waiting: { borderColor: colors.outline, backgroundColor: colors.outline },
  ready: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  in_progress: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  done: { borderColor: colors.success, backgroundColor: colors.success },
  delay: { borderStyle: 'dashed', backgroundColor: colors.surface },
  elapsed: { backgroundColor: colors.accent },
  faint: { opacity: 0.3 },
  baseline: { position: 'absolute', bottom: 0 },
}));
