import type { Project } from '../../src/domain/model/project';
import { getSchedule } from '../../src/domain/schedule/getSchedule';
import { finishStep, startStep } from '../../src/domain/steps/transitions';
import { buildContext, getMondayTime, unwrapResult } from './builders';

export function buildMondayContext(time: string) {
  return buildContext(getMondayTime(time));
}

/**
 * Starts and finishes steps on Monday through the real transitions. `a 09:00-11:00` is a finished
 * step, and `b 11:00` one that is left in progress.
 */
export function runSteps(project: Project, ...runs: string[]): Project {
  return runs.reduce((current, run) => {
    const [stepId, startTime, finishTime] = run.split(/[ -]/);
    const started = unwrapResult(startStep(current, stepId, buildMondayContext(startTime)));
    if (!finishTime) return started;
    return unwrapResult(finishStep(started, stepId, buildMondayContext(finishTime)));
  }, project);
}

export function getScheduledStep(project: Project, stepId: string, mondayTime: string) {
  return getSchedule(project, getMondayTime(mondayTime)).stepsById.get(stepId);
}

export function getStatusesById(project: Project, mondayTime: string) {
  const { steps } = getSchedule(project, getMondayTime(mondayTime));
  return Object.fromEntries(steps.map(({ step, status }) => [step.id, status]));
}
