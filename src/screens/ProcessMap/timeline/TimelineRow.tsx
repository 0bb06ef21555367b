import { StyleSheet, View } from 'react-native';
import { useTimeFormatter } from '../../../components/hooks/useTimeFormatter';
import { StatusIcon } from '../../../components/StatusIcon';
import { formatDuration } from '../../../domain/format/quantities';
import { getAssigneeLabel } from '../../../domain/format/stepLabels';
import type { Project } from '../../../domain/model/project';
import type { ScheduledStep } from '../../../domain/schedule/types';
import type { Instant } from '../../../domain/time';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { describeStep } from '../describeStep';
import { getOverrun } from './overrun';
import type { TimeAxis } from './timeAxis';
import { TimelineBar } from './TimelineBar';

interface TimelineRowProps {
  project: Project;
  scheduledStep: ScheduledStep;
  axis: TimeAxis;
  now: Instant;
  onOpenStep: (stepId: string) => void;
}

export function TimelineRow({ project, scheduledStep, axis, now, onOpenStep }: TimelineRowProps) {
  const { formatRange } = useTimeFormatter();
  const { step, status, isLate, plannedStart, expectedEnd, spentHours } = scheduledStep;
  const overrun = getOverrun(project.calendar, scheduledStep);
  const baselineWindow = project.baseline?.windowsByStepId[step.id];
  const hasMoved =
    baselineWindow && (baselineWindow.start !== plannedStart || baselineWindow.end !== expectedEnd);
  const label = describeStep(project, scheduledStep, [
    formatRange(plannedStart, expectedEnd, now),
    overrun !== null && `${formatDuration(spentHours - step.estHours)} over the estimate`,
    hasMoved && `first planned ${formatRange(baselineWindow.start, baselineWindow.end, now)}`,
  ]);

  return (
    <Touchable aria-label={label} onPress={() => onOpenStep(step.id)} style={styles.row}>
      <View style={styles.heading}>
        <StatusIcon status={status} isLate={isLate} size={18} />
        <View style={styles.texts}>
          <Text variant="captionStrong" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {step.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {getAssigneeLabel(project, step)}
          </Text>
        </View>
      </View>
      <TimelineBar
        axis={axis}
        scheduledStep={scheduledStep}
        overrun={overrun}
        baselineWindow={baselineWindow}
        now={now}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: SPACE.xs,
  },
  texts: { flex: 1 },
});
