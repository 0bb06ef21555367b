import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';
import { describeLateness, describeTiming } from '../../domain/board/stepTiming';
import { getAssigneeLabel } from '../../domain/format/stepLabels';
import type { Project } from '../../domain/model/project';
import type { ScheduledStep } from '../../domain/schedule/types';
import { findPendingRework } from '../../domain/steps/pendingRework';
import type { Instant } from '../../domain/time';
import { Button } from '../../ui/Button';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { StepAvatar } from '../MemberAvatar';
import { StatusIcon } from '../StatusIcon';
import { DrawnCheck } from './DrawnCheck';
import { StepRowFrame } from './StepRowFrame';
import type { RunStepAction } from './useStepActions';

interface StepRowProps {
  project: Project;
  entry: ScheduledStep;
  now: Instant;
  /** For a list of one member's steps: shows the project and the status, not the assignee. */
  showsProject?: boolean;
  /** A lesson from an earlier run. */
  hint?: string;
  isStartEmphasized?: boolean;
  /** The step was finished a moment ago, and its row is about to leave the section. */
  isLeaving?: boolean;
  onAction: RunStepAction;
}

/** A step with its Start or Finish button. */
export function StepRow(props: StepRowProps) {
  const { project, entry, now, showsProject, hint, isLeaving } = props;
  const { step, status, isLate, spentHours } = entry;
  const formatter = useTimeFormatter();
  const lateness = describeLateness(entry, now);
  const reworkReason = findPendingRework(project, step.id)?.reason;
  const details = [
    (status === 'in_progress' || isLeaving) && (
      <ProgressBar
        key="progress"
        fraction={isLeaving ? 1 : spentHours / step.estHours}
        color={isLeaving ? 'success' : isLate ? 'danger' : 'accent'}
      />
    ),
    reworkReason ? (
      <Hint key="rework" icon={CornerUpLeft} text={`Sent back: “${reworkReason}”`} />
    ) : (
      hint && <Hint key="pastRun" icon={Lightbulb} text={hint} />
    ),
  ].filter(Boolean);

  return (
    <StepRowFrame
      projectId={project.id}
      stepId={step.id}
      title={step.title}
      titleColor={status === 'done' ? 'textSecondary' : 'text'}
      leading={
        showsProject ? (
          <View style={styles.status}>
            <StatusIcon status={status} isLate={isLate} size={28} />
          </View>
        ) : (
          <StepAvatar project={project} step={step} />
        )
      }
      subtitle={
        <>
          {showsProject ? project.name : getAssigneeLabel(project, step)} ·{' '}
          {describeTiming(entry, now, formatter)}
          {lateness && ' · '}
          {lateness && (
            <Text variant="subheadStrong" color="danger">
              {lateness}
            </Text>
          )}
        </>
      }
      action={renderAction(props)}
      detail={details.length > 0 && details}
    />
  );
}

function renderAction({
  project,
  entry: { step, status },
  isStartEmphasized,
  isLeaving,
  onAction,
}: StepRowProps) {
  if (isLeaving) return <DrawnCheck size={36} />;
  if (project.isArchived || (status !== 'ready' && status !== 'in_progress')) return null;

  const isReady = status === 'ready';
  const label = isReady ? 'Start' : step.kind === 'delay' ? 'End' : 'Finish';
  const isEmphasized = isReady ? isStartEmphasized : step.kind === 'work';
  return (
    <Button
      size="small"
      variant={isEmphasized ? 'primary' : 'secondary'}
      label={label}
      accessibilityLabel={`${label} ${step.title}`}
      onPress={() => onAction(isReady ? 'start' : 'finish', project.id, step.id)}
    />
  );
}

function Hint({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <View style={styles.hint}>
      <Icon glyph={icon} color="accent" size={16} />
      <Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.hintText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { padding: 4 },
  hint: { flexDirection: 'row', gap: 6 },
  hintText: { flex: 1 },
});
