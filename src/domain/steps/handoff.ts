import { formatCount, formatNameList } from '../format/quantities';
import { formatEstimate } from '../format/stepLabels';
import { findMember, findStep, findSteps } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { getSchedule } from '../schedule/getSchedule';
import type { Schedule, StepStatus } from '../schedule/types';
import { getSuccessorIds } from '../stepGraph';
import type { Instant } from '../time';
import { getOpenPredecessors } from './stepProgress';

interface Handoff {
  /** The text of the toast. */
  message: string;
  /** The work steps that the Finish made ready, in map order. */
  unblockedSteps: Step[];
}

function formatTitles(steps: readonly Step[]): string {
  return formatNameList(steps.map(({ title }) => title));
}

function describeAssignedSteps(project: Project, steps: Step[]): string | null {
  if (steps.length === 0) return null;
  const names = new Set(steps.flatMap((step) => findMember(project, step.assigneeId)?.name ?? []));
  return `Handed to ${formatNameList([...names])}: ${formatTitles(steps)}`;
}

function describeUnassignedSteps(steps: Step[]): string | null {
  if (steps.length === 0) return null;
  return `${formatTitles(steps)} ${steps.length === 1 ? 'is' : 'are'} ready but unassigned`;
}

function describeStartedDelays(steps: Step[]): string | null {
  if (steps.length === 0) return null;
  const labels = steps.map((step) => `${step.title} (${formatEstimate(step)})`);
  return `${steps.length === 1 ? 'Wait' : 'Waits'} started: ${formatNameList(labels)}`;
}

/** The message for a Finish that made no step ready and started no delay step. */
function describeRemainingWork(project: Project, schedule: Schedule, stepId: string): string {
  if (schedule.isComplete) return 'Project complete';

  for (const successor of findSteps(project, getSuccessorIds(project.steps, stepId))) {
    const openPredecessors = getOpenPredecessors(project, schedule, successor);
    if (schedule.stepsById.get(successor.id)?.status === 'waiting' && openPredecessors.length > 0) {
      return `${successor.title} still waits for ${formatTitles(openPredecessors)}`;
    }
  }
  const openStepCount = schedule.steps.filter(({ status }) => status !== 'done').length;
  return `Step finished. ${formatCount(openStepCount, 'step')} to go`;
}

/** What follows from finishing `stepId`, which changed the project from `previous` to `current`. */
export function describeHandoff(
  previous: Project,
  current: Project,
  stepId: string,
  now: Instant,
): Handoff {
  // A caller's `now` may be the last clock tick, which precedes the Finish.
  const handoffAt = Math.max(now, findStep(current, stepId)?.finishedAt ?? now);
  const previousSchedule = getSchedule(previous, handoffAt);
  const schedule = getSchedule(current, handoffAt);

  function getStepsEnteringStatus(kind: Step['kind'], status: StepStatus): Step[] {
    return schedule.steps
      .filter((entry) => entry.step.kind === kind && entry.status === status)
      .map(({ step }) => step)
      .filter((step) => previousSchedule.stepsById.get(step.id)?.status !== status);
  }

  const unblockedSteps = getStepsEnteringStatus('work', 'ready');
  const assignedSteps = unblockedSteps.filter((step) => step.assigneeId !== null);
  const sentences = [
    describeAssignedSteps(current, assignedSteps),
    describeUnassignedSteps(unblockedSteps.filter((step) => step.assigneeId === null)),
    describeStartedDelays(getStepsEnteringStatus('delay', 'in_progress')),
  ].filter((sentence) => sentence !== null);

  const message =
    sentences.length > 0 ? sentences.join('. ') : describeRemainingWork(current, schedule, stepId);
  return { message, unblockedSteps };
}
