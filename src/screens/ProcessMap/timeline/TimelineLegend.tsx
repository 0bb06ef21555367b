import { StyleSheet, View } from 'react-native';
import { useTimeFormatter } from '../../../components/hooks/useTimeFormatter';
import type { Project } from '../../../domain/model/project';
import type { Schedule } from '../../../domain/schedule/types';
import { SPACE } from '../../../ui/theme';
import { LegendItem } from '../LegendItem';
import { useMarkStyles } from './markStyles';
import { getOverrun } from './overrun';
import type { TimelineMarks } from './TimelineGrid';

interface TimelineLegendProps {
  project: Project;
  schedule: Schedule;
  marks: TimelineMarks;
}

/** Names the marks that this chart has. */
export function TimelineLegend({ project, schedule, marks }: TimelineLegendProps) {
  const markStyles = useMarkStyles();
  const { formatInlineDateTime } = useTimeFormatter();
  const hasOverrun = schedule.steps.some((step) => getOverrun(project.calendar, step) !== null);
  return (
    <View style={styles.legend}>
      {marks.nowLine !== null && (
        <LegendItem label="Now" swatchStyle={[styles.line, markStyles.nowLine]} />
      )}
      {project.dueAt !== null && (
        <LegendItem
          label={`Due ${formatInlineDateTime(project.dueAt, schedule.now)}`}
          swatchStyle={[styles.line, markStyles.dueLine]}
        />
      )}
      {hasOverrun && <LegendItem label="Overrun" swatchStyle={[styles.area, markStyles.overrun]} />}
      {project.baseline && (
        <LegendItem label="Original plan" swatchStyle={[styles.bar, markStyles.baseline]} />
      )}
      {marks.nonWorkingIntervals.length > 0 && (
        <LegendItem label="Time off" swatchStyle={[styles.area, markStyles.nonWorking]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  line: { height: 14 },
  bar: { width: 16 },
  area: { width: 12, height: 12, borderRadius: 3 },
});
