import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';
import { ForecastLine } from '../../components/history/ForecastLine';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { LateBadge } from '../../components/LateBadge';
import {
  describeBaselineDrift,
  describeDueMargin,
  isPastDueDate,
} from '../../domain/board/planComparison';
import type { Project } from '../../domain/model/project';
import type { Schedule } from '../../domain/schedule/types';
import { RowGroup } from '../../ui/Card';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { SPACE, type ColorName } from '../../ui/theme';

export function SummaryCard({ project, schedule }: { project: Project; schedule: Schedule }) {
  const formatter = useTimeFormatter();
  const { now, expectedFinish, progressPercent, lateCount, isComplete } = schedule;
  const drift = describeBaselineDrift(project, schedule);
  const dueMargin = describeDueMargin(project, schedule);

  return (
    <RowGroup>
      <View style={styles.summary}>
        <ProgressRing percent={progressPercent} size="large" />
        <View style={styles.finish}>
          <View style={styles.labelRow}>
            <Text variant="caption" color="textSecondary">
              {isComplete ? 'Finished' : 'Expected finish'}
            </Text>
            <LateBadge lateCount={lateCount} />
          </View>
          <Text variant="title">
            {expectedFinish === null ? '—' : formatter.formatDateTime(expectedFinish, now)}
          </Text>
          <ForecastLine project={project} />
        </View>
      </View>
      {(drift || dueMargin) && (
        <View style={styles.comparisons}>
          {drift && <Comparison icon={Gauge} text={drift} />}
          {project.dueAt !== null && dueMargin && (
            <Comparison
              icon={Flag}
              text={`Due ${formatter.formatInlineDateTime(project.dueAt, now)} · ${dueMargin}`}
              color={isPastDueDate(project, schedule) ? 'danger' : undefined}
            />
          )}
        </View>
      )}
    </RowGroup>
  );
}

function Comparison({
  icon,
  text,
  color = 'textSecondary',
}: {
  icon: IconGlyph;
  text: string;
  color?: ColorName;
}) {
  return (
    <View style={styles.comparison}>
      <Icon glyph={icon} color={color} size={15} />
      <Text
        variant={color === 'danger' ? 'captionStrong' : 'caption'}
        color={color}
        style={styles.comparisonText}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, padding: SPACE.lg },
  finish: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  comparisons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  comparison: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  comparisonText: { flexShrink: 1 },
});
