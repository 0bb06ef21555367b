import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import type { RunStepAction } from '../../components/steps/useStepActions';
import { formatNameList } from '../../domain/format/quantities';
import type { Project } from '../../domain/model/project';
import type { Schedule, ScheduledStep } from '../../domain/schedule/types';
import { getOpenPredecessors } from '../../domain/steps/stepProgress';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const TRANSITIONS = {
  ready: { action: 'start', label: 'Start', icon: Play, variant: 'primary' },
  in_progress: { action: 'finish', label: 'Finish', icon: Check, variant: 'primary' },
  done: { action: 'reopen', label: 'Reopen', icon: RotateCcw, variant: 'secondary' },
} as const;

interface TransitionButtonProps {
  project: Project;
  schedule: Schedule;
  entry: ScheduledStep;
  isLocked: boolean;
  onAction: RunStepAction;
}

/** Start, Finish or Reopen, or the reason why none applies. */
export function TransitionButton({
  project,
  schedule,
  entry,
  isLocked,
  onAction,
}: TransitionButtonProps) {
  const { step, status } = entry;
  if (project.isArchived) return <Explanation text="Restore the project to work on this step." />;
  if (status === 'waiting') {
    const titles = formatNameList(
      getOpenPredecessors(project, schedule, step).map(({ title }) => title),
    );
    return <Explanation text={titles ? `Waits for ${titles}` : 'This wait starts by itself.'} />;
  }

  const { action, label, ...appearance } = TRANSITIONS[status];
  return (
    <Button
      {...appearance}
      label={step.kind === 'delay' && action === 'finish' ? 'End the wait now' : label}
      onPress={() => onAction(action, project.id, step.id)}
      style={isLocked && styles.locked}
    />
  );
}

function Explanation({ text }: { text: string }) {
  return (
    <Text
      variant="subhead"
      color="textSecondary"
      isCentered
      numberOfLines={2}
      style={styles.explanation}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: SPACE.sm },
  locked: { pointerEvents: 'none' },
});
