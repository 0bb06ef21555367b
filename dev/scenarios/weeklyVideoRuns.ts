import { set } from 'date-fns/set';
import { subWeeks } from 'date-fns/subWeeks';
import type { ChangeContext } from '../../src/domain/changeContext';
import { createExampleProject } from '../../src/domain/examples/examples';
import { WEEKLY_VIDEO } from '../../src/domain/examples/weeklyVideo';
import type { Project, Step } from '../../src/domain/model/project';
import { duplicateProject } from '../../src/domain/projects/duplicateProject';
import type { Result } from '../../src/domain/result';
import { getSchedule } from '../../src/domain/schedule/getSchedule';
import type { ScheduledStep } from '../../src/domain/schedule/types';
import { requestRework } from '../../src/domain/steps/rework';
import { finishStep, startStep } from '../../src/domain/steps/transitions';
import { HOUR_MS, MINUTE_MS, type Instant } from '../../src/domain/time';

const FIRST_EPISODE = 2;
const CURRENT_EPISODE = 14;
const CURRENT_RUN_AGE_MS = 565 * MINUTE_MS;

/** By step title, with one column for each of episodes 2 to 14. */
const ACTUAL_MINUTES: Record<string, number[]> = {
  'Write script': [235, 205, 190, 170, 200, 175, 165, 180, 155, 170, 150, 160, 160],
  Shoot: [290, 265, 235, 330, 240, 230, 255, 225, 235, 220, 240, 230, 250],
  'Rough cut': [215, 190, 170, 175, 160, 150, 170, 165, 145, 180, 155, 195, 170],
  'Record voice-over': [110, 95, 85, 90, 140, 80, 85, 90, 75, 85, 80, 85, 95],
  'Design thumbnail': [70, 55, 60, 50, 55, 95, 45, 55, 50, 45, 60, 55, 55],
  'Review draft': [75, 70, 55, 65, 50, 60, 45, 55, 70, 50, 45, 55, 55],
  Publish: [45, 30, 25, 25, 30, 20, 25, 20, 25, 40, 20, 25, 25],
};
const QUEUE_MINUTES: Record<string, number[]> = {
  'Write script': [5, 0, 10, 0, 5, 0, 0, 5, 0, 0, 5, 0, 0],
  Shoot: [25, 15, 10, 20, 10, 5, 15, 10, 5, 10, 5, 10, 5],
  'Rough cut': [20, 10, 15, 5, 10, 10, 5, 15, 5, 10, 5, 5, 5],
  'Record voice-over': [20, 10, 15, 30, 10, 20, 5, 15, 10, 5, 20, 10, 320],
  'Design thumbnail': [15, 30, 20, 10, 25, 15, 20, 10, 30, 15, 10, 20, 240],
  'Review draft': [55, 40, 30, 45, 20, 35, 15, 25, 20, 30, 10, 25, 20],
  Publish: [10, 5, 5, 10, 0, 5, 5, 0, 5, 10, 0, 5, 5],
};
/** By episode and step title. */
const LATE_REASONS: Record<number, Record<string, string>> = {
  2: { 'Write script': 'The topic changed after the first draft.' },
  5: { Shoot: 'Rain, so we moved indoors and relit.' },
  6: { 'Record voice-over': 'Drilling next door until lunch.' },
  7: { 'Design thumbnail': 'No usable still. Take a posed photo at the shoot.' },
  11: { Publish: 'The music got a copyright claim.' },
  13: { 'Rough cut': 'Footage was still uploading.' },
};
const REWORK = {
  episode: 10,
  senderTitle: 'Review draft',
  targetTitle: 'Rough cut',
  reason: 'The sponsor segment was missing.',
  repeatMinutes: 35,
};

function getValue(result: Result<Project>): Project {
  if (!result.ok) throw new Error(`A scenario change was refused: ${result.error}`);
  return result.value;
}

function hasRecord(run: Project, title: string): boolean {
  return run.runRecords.some(({ stepTitle }) => stepTitle === title);
}

/** When the step is next tapped: Start if it is ready, Finish if it is in progress. */
function getTapTime(run: Project, { step, readyAt }: ScheduledStep, episode: number): Instant {
  const getMinutes = (table: Record<string, number[]>) =>
    table[step.title]?.[episode - FIRST_EPISODE] ?? 0;
  if (step.startedAt === null) return readyAt + getMinutes(QUEUE_MINUTES) * MINUTE_MS;
  const minutes = hasRecord(run, step.title) ? REWORK.repeatMinutes : getMinutes(ACTUAL_MINUTES);
  return step.startedAt + minutes * MINUTE_MS;
}

function tapStep(run: Project, step: Step, episode: number, context: ChangeContext) {
  if (step.startedAt === null) return startStep(run, step.id, context);
  const target = run.steps.find(({ title }) => title === REWORK.targetTitle);
  const requestsRework =
    episode === REWORK.episode &&
    step.title === REWORK.senderTitle &&
    run.runRecords.every(({ rework }) => rework === null);
  return requestsRework && target
    ? requestRework(run, { senderId: step.id, targetId: target.id, reason: REWORK.reason }, context)
    : finishStep(run, step.id, context);
}

/** Applies every tap of the episode up to `context.now`, through the app's own transitions. */
function replayRun(run: Project, episode: number, context: ChangeContext): Project {
  const [nextTap] = getSchedule(run, run.updatedAt)
    .steps.filter(({ status }) => status === 'ready' || status === 'in_progress')
    .map((entry) => ({ step: entry.step, now: getTapTime(run, entry, episode) }))
    .sort((first, second) => first.now - second.now);
  if (!nextTap || nextTap.now > context.now) return run;
  const tappedRun = getValue(tapStep(run, nextTap.step, episode, { ...context, now: nextTap.now }));
  return replayRun({ ...tappedRun, updatedAt: nextTap.now }, episode, context);
}

/**
 * Episodes 2 to 13, finished and archived, and Episode 14 (id `episode-14`), in which Rough cut
 * is 25 minutes late at `now`.
 */
export function createWeeklyVideoRuns(now: Instant): { pastRuns: Project[]; currentRun: Project } {
  let idCount = 0;
  const context = { now, createId: () => `video-${++idCount}` };
  const template = createExampleProject(WEEKLY_VIDEO, context, 'UTC');

  function createRun(episode: number, startAt: Instant): Project {
    const options = { name: `Episode ${episode}`, startAt };
    const emptyRun = duplicateProject(template, options, { ...context, now: startAt });
    const run = replayRun({ ...emptyRun, id: `episode-${episode}` }, episode, context);
    const runRecords = run.runRecords.map((record) => ({
      ...record,
      lateReason: LATE_REASONS[episode]?.[record.stepTitle] ?? null,
    }));
    return { ...run, runRecords, isArchived: episode < CURRENT_EPISODE };
  }

  const morning = set(now, { hours: 7, minutes: 0, seconds: 0, milliseconds: 0 });
  const pastRuns = Array.from({ length: CURRENT_EPISODE - FIRST_EPISODE }, (_, index) => {
    const episode = FIRST_EPISODE + index;
    return createRun(episode, subWeeks(morning, CURRENT_EPISODE - episode).getTime());
  });
  const currentRun = createRun(CURRENT_EPISODE, now - CURRENT_RUN_AGE_MS);
  return { pastRuns, currentRun: { ...currentRun, dueAt: now + 3 * HOUR_MS } };
}
