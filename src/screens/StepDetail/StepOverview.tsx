import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepFilesSection } from '../../components/files/StepFilesSection';
import { PastRunsCard } from '../../components/history/PastRunsCard';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import { useAppNavigation } from '../../components/navigation/routes';
import { StatusIcon } from '../../components/StatusIcon';
import { useStepActions } from '../../components/steps/useStepActions';
import { describeLateness } from '../../domain/board/stepTiming';
import { formatDuration } from '../../domain/format/quantities';
import { STATUS_LABELS } from '../../domain/format/stepLabels';
import type { Project } from '../../domain/model/project';
import type { Schedule, ScheduledStep, StepStatus } from '../../domain/schedule/types';
import { findPendingRework } from '../../domain/steps/pendingRework';
import { updateStep } from '../../domain/steps/stepEdits';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { HeaderTextButton } from '../../ui/HeaderTextButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE, type ColorName } from '../../ui/theme';
import { CommentsSection } from './CommentsSection';
import { SecondaryActions } from './SecondaryActions';
import { StepFacts } from './StepFacts';
import { TransitionButton } from './TransitionButton';

const STATUS_COLORS: Record<StepStatus, ColorName> = {
  waiting: 'textSecondary',
  ready: 'accent',
  in_progress: 'accent',
  done: 'success',
};

interface StepOverviewProps {
  project: Project;
  schedule: Schedule;
  entry: ScheduledStep;
}

export function StepOverview({ project, schedule, entry }: StepOverviewProps) {
  const { step, status, isLate } = entry;
  const navigation = useAppNavigation();
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();
  const { runStepAction, activeTransition, lateReasonPrompt } = useStepActions();
  const pendingRework = findPendingRework(project, step.id);

  const editButton = useMemo(
    () => (
      <HeaderTextButton
        label="Edit"
        onPress={() =>
          navigation.navigate('StepEditor', { projectId: project.id, stepId: step.id })
        }
      />
    ),
    [navigation, project.id, step.id],
  );

  function adoptDuration(estHours: number) {
    const change = applyUpdate((current, context) =>
      updateStep(current, step.id, { estHours }, context),
    );
    if (change)
      showUndoToast(change, { message: `Estimate changed to ${formatDuration(estHours)}` });
  }

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={
        <TransitionButton
          project={project}
          schedule={schedule}
          entry={entry}
          isLocked={activeTransition !== null}
          onAction={runStepAction}
        />
      }
    >
      <Header title={project.name}>{editButton}</Header>
      <View style={styles.cards}>
        <View style={styles.heading}>
          <View style={styles.status}>
            <StatusIcon status={status} isLate={isLate} size={20} />
            <Text
              variant="subheadStrong"
              color={isLate ? 'danger' : STATUS_COLORS[status]}
              style={styles.statusText}
            >
              {[STATUS_LABELS[status], describeLateness(entry, schedule.now)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
          <Text
            role="heading"
            variant={step.title.length > 32 ? 'title' : 'largeTitle'}
            maxFontSizeMultiplier={1.5}
          >
            {step.title}
          </Text>
        </View>
        {pendingRework && (
          <Notice icon={CornerUpLeft} title="Sent back" message={pendingRework.reason} />
        )}
        <StepFacts project={project} schedule={schedule} entry={entry} />
        {step.notes ? (
          <Card>
            <Text selectable>{step.notes}</Text>
          </Card>
        ) : null}
        <PastRunsCard
          project={project}
          step={step}
          onAdoptDuration={status === 'done' ? undefined : adoptDuration}
        />
        <SecondaryActions project={project} entry={entry} />
      </View>
      <StepFilesSection project={project} stepId={step.id} />
      <CommentsSection project={project} step={step} />
      {lateReasonPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lets the comment field scroll clear of a toast.
  content: { paddingBottom: 80 },
  cards: { gap: SPACE.md },
  heading: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
});
