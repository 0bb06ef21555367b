import { View } from 'react-native';
import type { Interval } from '../../../domain/calendar/shifts';
import type { Instant } from '../../../domain/time';
import { createThemedStyles } from '../../../ui/theme';
import { useMarkStyles } from './markStyles';
import type { Tick } from './ticks';
import { getAxisExtent, getAxisX, type TimeAxis } from './timeAxis';

export interface TimelineMarks {
  axis: TimeAxis;
  ticks: Tick[];
  nonWorkingIntervals: Interval[];
  /** Null when there is no such line on the axis. */
  nowLine: Instant | null;
  dueLine: Instant | null;
}

/** The vertical marks behind the rows. They are drawn once, and do not scroll. */
export function TimelineGrid({ axis, ticks, nonWorkingIntervals }: TimelineMarks) {
  const styles = useStyles();
  const markStyles = useMarkStyles();
  return (
    <View style={[styles.column, styles.grid, { width: axis.width }]}>
      {nonWorkingIntervals.map((interval) => (
        <View
          key={interval.end}
          style={[styles.column, markStyles.nonWorking, getAxisExtent(axis, interval)]}
        />
      ))}
      {ticks.map(({ x }, index) => (
        <View key={index} style={[styles.column, styles.tick, { left: x }]} />
      ))}
    </View>
  );
}

/** The now line and the due line, in front of the rows. */
export function TimelineLines({ axis, nowLine, dueLine }: TimelineMarks) {
  const styles = useStyles();
  const markStyles = useMarkStyles();
  return (
    <View style={[styles.column, styles.grid, { width: axis.width }]}>
      {dueLine !== null && (
        <View style={[styles.column, markStyles.dueLine, { left: getAxisX(axis, dueLine) - 1 }]} />
      )}
      {nowLine !== null && (
        <View style={[styles.column, markStyles.nowLine, { left: getAxisX(axis, nowLine) - 1 }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { right: 0, pointerEvents: 'none' },
  column: { position: 'absolute', top: 0, bottom: 0 },
  tick: { width: 1, backgroundColor: colors.separator },
}));
