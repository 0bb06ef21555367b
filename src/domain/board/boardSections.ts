import type { Project } from '../model/project';
import type { Schedule, ScheduledStep, StepStatus } from '../schedule/types';
import { getSuccessorIds } from '../stepGraph';
import { MINUTE_MS, type Instant } from '../time';

const RECENT_HANDOFF_MS = 15 * MINUTE_MS;

export interface BoardSections {
  inProgressSteps: ScheduledStep[];
  readySteps: ScheduledStep[];
  /** The waiting steps that directly follow an in-progress step, each once. */
  successorSteps: ScheduledStep[];
  /** The other waiting steps. */
  laterSteps: ScheduledStep[];
  doneSteps: ScheduledStep[];
}

/** Each section is in map order. With `memberId`, it holds only that member's steps. */
export function getBoardSections(
  project: Project,
  schedule: Schedule,
  memberId: string | null = null,
): BoardSections {
  const successorIds = new Set(
    schedule.steps
      .filter(({ status }) => status === 'in_progress')
      .flatMap(({ step }) => getSuccessorIds(project.steps, step.id)),
  );
  const filterSteps = (expectedStatus: StepStatus) =>
    schedule.steps.filter(
      ({ step, status }) =>
        status === expectedStatus && (memberId === null || step.assigneeId === memberId),
    );
  const waitingSteps = filterSteps('waiting');
  return {
    inProgressSteps: filterSteps('in_progress'),
    readySteps: filterSteps('ready'),
    successorSteps: waitingSteps.filter(({ step }) => successorIds.has(step.id)),
    laterSteps: waitingSteps.filter(({ step }) => !successorIds.has(step.id)),
    doneSteps: filterSteps('done'),
  };
}

/** Whether a predecessor's end made the step ready within the last quarter of an hour. */
export function isRecentHandoff({ step, status, readyAt }: ScheduledStep, now: Instant): boolean {
  const followsPredecessor = step.predecessorIds.length > 0 && readyAt !== step.unblockedAt;
  // `now` is the last clock tick, so a Finish can be up to a minute after it.
  const isRecent = readyAt <= now + MINUTE_MS && now - readyAt < RECENT_HANDOFF_MS;
  return status === 'ready' && followsPredecessor && isRecent;
}
