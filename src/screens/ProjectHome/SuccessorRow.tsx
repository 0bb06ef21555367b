import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { StepAvatar } from '../../components/MemberAvatar';
import { StepRowFrame } from '../../components/steps/StepRowFrame';
import { formatCount } from '../../domain/format/quantities';
import { getAssigneeLabel } from '../../domain/format/stepLabels';
import type { Project, Step } from '../../domain/model/project';
import type { Schedule } from '../../domain/schedule/types';
import { getOpenPredecessors } from '../../domain/steps/stepProgress';
import { Icon } from '../../ui/Icon';
import { SPACE } from '../../ui/theme';

const MAX_SENDER_COUNT = 2;

interface SuccessorRowProps {
  project: Project;
  schedule: Schedule;
  step: Step;
}

/** Who hands over to whom. */
export function SuccessorRow({ project, schedule, step }: SuccessorRowProps) {
  const openPredecessors = getOpenPredecessors(project, schedule, step);
  const runningPredecessors = openPredecessors.filter(
    ({ id }) => schedule.stepsById.get(id)?.status === 'in_progress',
  );
  const awaited =
    openPredecessors.length === 1
      ? openPredecessors[0]?.title
      : formatCount(openPredecessors.length, 'step');
  return (
    <StepRowFrame
      projectId={project.id}
      stepId={step.id}
      title={step.title}
      subtitle={`${getAssigneeLabel(project, step)} · after ${awaited}`}
      leading={
        <View style={styles.handoff}>
          <View style={styles.senders}>
            {runningPredecessors.slice(0, MAX_SENDER_COUNT).map((predecessor) => (
              <StepAvatar key={predecessor.id} project={project} step={predecessor} size="small" />
            ))}
          </View>
          <Icon glyph={ArrowRight} size={16} />
          <StepAvatar project={project} step={step} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  handoff: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  senders: { flexDirection: 'row', gap: 2 },
});
