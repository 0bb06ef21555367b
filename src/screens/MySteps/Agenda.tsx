import Coffee from 'lucide-react-native/icons/coffee';
import { useMemo } from 'react';
import { useFocusedSelector } from '../../components/hooks/useFocusedSelector';
import { StepRow } from '../../components/steps/StepRow';
import { useStepActions } from '../../components/steps/useStepActions';
import { getMemberAgenda, type AgendaItem } from '../../domain/board/memberAgenda';
import type { Member, Project } from '../../domain/model/project';
import { selectNow } from '../../store/selectors';
import { EmptyState } from '../../ui/EmptyState';
import { SectionedList, type ListSection } from '../../ui/SectionedList';
import { SectionHeader } from '../../ui/SectionHeader';

export function Agenda({ projects, member }: { projects: readonly Project[]; member: Member }) {
  const now = useFocusedSelector(selectNow);
  const { runStepAction, activeTransition, lateReasonPrompt } = useStepActions();
  const { inProgressItems, readyItems, waitingItems } = useMemo(
    () => getMemberAgenda(projects, member.name, now),
    [projects, member.name, now],
  );

  function createSection(title: string, items: AgendaItem[]): ListSection {
    return {
      key: title,
      header: <SectionHeader title={title} count={items.length} />,
      rows: items.map(({ project, entry }, index) => ({
        key: `${project.id}/${entry.step.id}`,
        render: () => (
          <StepRow
            project={project}
            entry={entry}
            now={now}
            showsProject
            isStartEmphasized={index === 0 && inProgressItems.length === 0}
            onAction={runStepAction}
          />
        ),
      })),
    };
  }

  const sections = [
    createSection('Now', inProgressItems),
    createSection('Ready', readyItems),
    createSection('Coming up', waitingItems),
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      {sections.length > 0 ? (
        <SectionedList sections={sections} isLocked={activeTransition !== null} />
      ) : (
        <EmptyState
          icon={Coffee}
          title="All clear"
          message={`${member.name} has no open steps in any project.`}
        />
      )}
      {lateReasonPrompt}
    </>
  );
}
