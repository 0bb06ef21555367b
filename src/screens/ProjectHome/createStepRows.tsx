import { ShareHandoffRow } from '../../components/steps/ShareHandoffRow';
import { StepRow } from '../../components/steps/StepRow';
import type { RunStepAction, StepTransition } from '../../components/steps/useStepActions';
import { getRecentHandoffs, getStepsToAnnounce } from '../../domain/board/recentHandoffs';
import { formatPastReason, type PastStepStatistics } from '../../domain/history/pastRuns';
import type { Member, Project } from '../../domain/model/project';
import type { Schedule, ScheduledStep } from '../../domain/schedule/types';
import { FadeInView } from '../../ui/FadeInView';
import { FadeOutView } from '../../ui/FadeOutView';
import type { ListSection } from '../../ui/SectionedList';
import { DOUBLE_TAP_MS } from '../../ui/theme';

export interface BoardState {
  project: Project;
  schedule: Schedule;
  member: Member | undefined;
  pastRunsByLineageId: ReadonlyMap<string, PastStepStatistics>;
  activeTransition: StepTransition | null;
  isDoneExpanded: boolean;
  onToggleDone: () => void;
  onAction: RunStepAction;
}

export type Row = ListSection['rows'][number];

export function createStepRow(
  state: BoardState,
  entry: ScheduledStep,
  isStartEmphasized = false,
): Row {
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

/** Recent hand-offs first, then the rows that share them, then the other ready steps. */
export function createReadyRows(
  state: BoardState,
  readySteps: ScheduledStep[],
  isAnyoneWorking: boolean,
): Row[] {
  const { project, schedule } = state;
  const handoffs = getRecentHandoffs(project, readySteps, schedule.now);
  const otherSteps = readySteps.filter((entry) => !handoffs.includes(entry));
  const isFirstStepUrgent = handoffs.length === 0 && !isAnyoneWorking;
  return [
    ...handoffs.map((entry) => createStepRow(state, entry, true)),
    ...getStepsToAnnounce(project, handoffs).map((entry) => ({
      key: `${entry.step.id}/share`,
      render: () => <ShareHandoffRow project={project} entry={entry} />,
    })),
    ...otherSteps.map((entry, index) =>
      createStepRow(state, entry, index === 0 && isFirstStepUrgent),
    ),
  ];
}
