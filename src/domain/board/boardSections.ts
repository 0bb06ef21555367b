import type { Project } from '../model/project';
import type { Schedule, ScheduledStep, StepStatus } from '../schedule/types';
import { getSuccessorIds } from '../stepGraph';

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
