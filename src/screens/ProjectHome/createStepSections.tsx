import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import { ShareHandoffRow } from '../../components/steps/ShareHandoffRow';
import { StepRow } from '../../components/steps/StepRow';
import type { RunStepAction, StepTransition } from '../../components/steps/useStepActions';
import { getBoardSections, isRecentHandoff } from '../../domain/board/boardSections';
import { formatPastReason, type PastStepStatistics } from '../../domain/history/pastRuns';
import { hasWorkBegun } from '../../domain/model/lookups';
import type { Member, Project } from '../../domain/model/project';
import type { Schedule, ScheduledStep } from '../../domain/schedule/types';
import { FadeInView } from '../../ui/FadeInView';
import { FadeOutView } from '../../ui/FadeOutView';
import { PlaceholderRow } from '../../ui/PlaceholderRow';
import type { ListSection } from '../../ui/SectionedList';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { DOUBLE_TAP_MS, SPACE } from '../../ui/theme';
import { DoneHeader } from './DoneHeader';
import { SuccessorRow } from './SuccessorRow';

interface BoardState {
  project: Project;
  schedule: Schedule;
  member: Member | undefined;
  pastRunsByLineageId: ReadonlyMap<string, PastStepStatistics>;
  activeTransition: StepTransition | null;
  isDoneExpanded: boolean;
  onToggleDone: () => void;
  onAction: RunStepAction;
}

type Row = ListSection['rows'][number];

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

function createStepRow(state: BoardState, entry: ScheduledStep, isStartEmphasized = false): Row {
  const { project, schedule, activeTransition, pastRunsByLineageId, onAction } = state;
  const { step, status } = entry;
  function render() {
    const isActive = activeTransition?.stepId === step.id;
    const wasHandedOver =
      activeTransition !== null && step.predecessorIds.includes(activeTransition.stepId);
    const pastReason =
      status === 'ready' ? pastRunsByLineageId.get(step.lineageId)?.reasons[0] : undefined;
    const row = (
      <StepRow
        project={project}
        entry={entry}
        now={schedule.now}
        hint={pastReason && formatPastReason(pastReason)}
        isStartEmphasized={isStartEmphasized}
        isLeaving={isActive && status === 'done'}
        onAction={onAction}
      />
    );
    if (isActive && status === 'done') {
      // The last row under Now gives way to the placeholder, so its gap stays.
      const collapses = schedule.steps.some((other) => other.status === 'in_progress');
      return (
        <FadeOutView durationMs={DOUBLE_TAP_MS} collapses={collapses}>
          {row}
        </FadeOutView>
      );
    }
    return isActive || wasHandedOver ? <FadeInView>{row}</FadeInView> : row;
  }
  return { key: step.id, render };
}

/** Recent hand-offs first, with a row under the first that shares it. */
function createReadyRows(
  state: BoardState,
  readySteps: ScheduledStep[],
  isAnyoneWorking: boolean,
): Row[] {
  const { project, schedule } = state;
  const handoffs = readySteps.filter((entry) => isRecentHandoff(entry, schedule.now));
  const rows = [...new Set([...handoffs, ...readySteps])].map((entry, index) =>
    createStepRow(state, entry, index < handoffs.length || (index === 0 && !isAnyoneWorking)),
  );
  const [firstHandoff] = handoffs;
  if (!firstHandoff || project.isArchived) return rows;
  const shareRow = {
    key: 'share',
    render: () => <ShareHandoffRow project={project} entry={firstHandoff} />,
  };
  return [...rows.slice(0, 1), shareRow, ...rows.slice(1)];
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
