import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import { getBoardSections } from '../../domain/board/boardSections';
import { hasWorkBegun } from '../../domain/model/lookups';
import type { Member } from '../../domain/model/project';
import type { ScheduledStep } from '../../domain/schedule/types';
import { PlaceholderRow } from '../../ui/PlaceholderRow';
import type { ListSection } from '../../ui/SectionedList';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { createReadyRows, createStepRow, type BoardState, type Row } from './createStepRows';
import { DoneHeader } from './DoneHeader';
import { SuccessorRow } from './SuccessorRow';

function createSection(
  title: string,
  rows: Row[],
  count: number,
  placeholder?: ListSection['placeholder'],
): ListSection {
  return { key: title, header: <SectionHeader title={title} count={count} />, rows, placeholder };
}

function renderNote(text: string) {
  return (
    <Text variant="subhead" color="textSecondary" style={{ paddingHorizontal: SPACE.xs }}>
      {text}
    </Text>
  );
}

function renderIdleRow({ project, member }: BoardState) {
  if (!hasWorkBegun(project)) return <PlaceholderRow icon={Play} message="Not started yet" />;
  return (
    <PlaceholderRow
      icon={Coffee}
      message={`${member ? `${member.name} is not` : 'No one is'} working right now`}
    />
  );
}

export function createStepSections(state: BoardState): ListSection[] {
  const { project, schedule, member, activeTransition, isDoneExpanded, onToggleDone } = state;
  const { inProgressSteps, readySteps, successorSteps, laterSteps, ...rest } = getBoardSections(
    project,
    schedule,
    member?.id,
  );

  // A finished step stays under Now while its check is drawn.
  const leavingStep = rest.doneSteps.find(({ step }) => step.id === activeTransition?.stepId);
  const doneSteps = rest.doneSteps.filter((entry) => entry !== leavingStep);
  const nowEntries = new Set([...inProgressSteps, leavingStep]);
  const nowSteps = schedule.steps.filter((entry) => nowEntries.has(entry));
  const createRows = (entries: ScheduledStep[]) =>
    entries.map((entry) => createStepRow(state, entry));

  const sections: ListSection[] = [];
  if (!schedule.isComplete || leavingStep) {
    const isAnyoneWorking = inProgressSteps.length > 0;
    const successorRows = successorSteps.map(({ step }) => ({
      key: step.id,
      render: () => <SuccessorRow project={project} schedule={schedule} step={step} />,
    }));
    sections.push(
      createSection('Now', createRows(nowSteps), inProgressSteps.length, renderIdleRow(state)),
      createSection(
        'Ready',
        createReadyRows(state, readySteps, isAnyoneWorking),
        readySteps.length,
        renderNote('Nothing is ready to start.'),
      ),
      createSection(
        'Next up',
        successorRows,
        0,
        renderNote(describeNoSuccessor(member, isAnyoneWorking)),
      ),
    );
  }
  if (member && laterSteps.length > 0)
    sections.push(createSection('Later', createRows(laterSteps), laterSteps.length));
  if (doneSteps.length > 0) {
    sections.push({
      key: 'Done',
      header: (
        <DoneHeader
          stepCount={doneSteps.length}
          isExpanded={isDoneExpanded}
          onToggle={onToggleDone}
        />
      ),
      rows: isDoneExpanded ? createRows(doneSteps) : [],
    });
  }
  return sections;
}

function describeNoSuccessor(member: Member | undefined, isAnyoneWorking: boolean): string {
  if (member) return `Nothing in progress leads to ${member.name}.`;
  return isAnyoneWorking
    ? 'Nothing follows the steps in progress.'
    : 'Start a step to see who follows it.';
}
