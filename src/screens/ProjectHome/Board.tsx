import Workflow from 'lucide-react-native/icons/workflow';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePastRuns } from '../../components/history/usePastRuns';
import { useSchedule } from '../../components/hooks/useSchedule';
import { MemberChips } from '../../components/MemberChips';
import { useAppNavigation } from '../../components/navigation/routes';
import { useStepActions } from '../../components/steps/useStepActions';
import type { Member, Project } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SectionedList } from '../../ui/SectionedList';
import { SPACE } from '../../ui/theme';
import { ArchivedNotice, OverlapNotice } from './BoardNotices';
import { CompletionSummary } from './CompletionSummary';
import { createStepSections } from './createStepSections';
import { SummaryCard } from './SummaryCard';

export function Board({ project }: { project: Project }) {
  const schedule = useSchedule(project);
  const pastRunsByLineageId = usePastRuns(project.processId, project.id);
  const { runStepAction, activeTransition, lateReasonPrompt } = useStepActions();
  const [memberId, setMemberId] = useState<string>();
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);

  const selectMember = useCallback((selected?: Member) => setMemberId(selected?.id), []);

  const assigneeIds = new Set(project.steps.map(({ assigneeId }) => assigneeId));
  const assignees = project.members.filter(({ id }) => assigneeIds.has(id));
  const hasMemberFilter = assignees.length > 1 && !schedule.isComplete;
  const member = hasMemberFilter ? assignees.find(({ id }) => id === memberId) : undefined;
  const hasSteps = project.steps.length > 0;

  const sections = hasSteps
    ? createStepSections({
        project,
        schedule,
        member,
        pastRunsByLineageId,
        activeTransition,
        isDoneExpanded,
        onToggleDone: () => setIsDoneExpanded(!isDoneExpanded),
        onAction: runStepAction,
      })
    : [];

  return (
    <>
      <SectionedList
        sections={sections}
        isLocked={activeTransition !== null}
        header={
          <View style={styles.header}>
            {project.isArchived && <ArchivedNotice project={project} />}
            <SummaryCard project={project} schedule={schedule} />
            {schedule.isComplete && !activeTransition && <CompletionSummary project={project} />}
            {hasMemberFilter && (
              <View style={styles.filter}>
                <MemberChips
                  members={assignees}
                  selectedMember={member}
                  noneLabel="Everyone"
                  onSelect={selectMember}
                />
              </View>
            )}
          </View>
        }
        footer={
          hasSteps ? (
            <OverlapNotice project={project} now={schedule.now} />
          ) : (
            <NoSteps projectId={project.id} />
          )
        }
      />
      {lateReasonPrompt}
    </>
  );
}

function NoSteps({ projectId }: { projectId: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Workflow}
      title="No steps yet"
      message="Map who does what, and in which order. The work then moves along here."
    >
      <Button
        label="Map the steps"
        onPress={() => navigation.navigate('ProcessMap', { projectId })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  // The chips' touch targets are taller than the chips.
  filter: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});
