import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { nextDay } from 'date-fns/nextDay';
import { formatDuration } from '../format/quantities';
import type { PastStepStatistics } from '../history/pastRuns';
import type { Project } from '../model/project';
import { createSuccess, type FieldErrors, type Result } from '../result';
import { getSchedule } from '../schedule/getSchedule';
import { getMinuteOfDay, MINUTE_MS, setMinuteOfDay, type Instant } from '../time';
import { combineFieldResults } from '../validation';
import { duplicateProject } from './duplicateProject';
import { validateProjectName } from './projectInput';
import { suggestRunName } from './suggestRunName';

/** The fields of the form that repeats a project. */
interface RunInput {
  name: string;
  startAt: Instant;
  usesMedianDurations: boolean;
  archivesSource: boolean;
}

/** The current minute; then tomorrow and the source's next weekday, both at its time of day. */
export function getRunStartPresets(source: Project, now: Instant) {
  const minuteOfDay = getMinuteOfDay(source.startAt);
  const tomorrow = addDays(now, 1);
  const sameWeekday = nextDay(tomorrow, new Date(source.startAt).getDay() as Day);
  return {
    now: Math.floor(now / MINUTE_MS) * MINUTE_MS,
    tomorrow: setMinuteOfDay(tomorrow.getTime(), minuteOfDay),
    sameWeekday: setMinuteOfDay(sameWeekday.getTime(), minuteOfDay),
  };
}

/** A source that still has open steps is not archived by default. */
export function getRunFormValues(
  source: Project,
  namesInUse: readonly string[],
  now: Instant,
): RunInput {
  return {
    name: suggestRunName(source.name, namesInUse),
    startAt: getRunStartPresets(source, now).now,
    usesMedianDurations: false,
    archivesSource: !source.isArchived && getSchedule(source, now).isComplete,
  };
}

export function validateRunForm(values: RunInput): Result<RunInput, FieldErrors<keyof RunInput>> {
  return combineFieldResults<RunInput>({
    name: validateProjectName(values.name),
    startAt: createSuccess(values.startAt),
    usesMedianDurations: createSuccess(values.usesMedianDurations),
    archivesSource: createSuccess(values.archivesSource),
  });
}

/** The median duration of each work step whose estimate differs from it, by step id. */
export function getMedianHoursByStepId(
  source: Project,
  statisticsByLineageId: ReadonlyMap<string, PastStepStatistics>,
): Map<string, number> {
  const medianHoursByStepId = new Map<string, number>();
  for (const { id, lineageId, kind, estHours } of source.steps) {
    const medianHours = statisticsByLineageId.get(lineageId)?.suggestedEstHours ?? estHours;
    if (kind === 'work' && formatDuration(medianHours) !== formatDuration(estHours)) {
      medianHoursByStepId.set(id, medianHours);
    }
  }
  return medianHoursByStepId;
}

/** The expected finish of a new run of `source`; null when it has no steps. */
export function getRunFinish(
  source: Project,
  startAt: Instant,
  now: Instant,
  estHoursByStepId?: ReadonlyMap<string, number>,
): Instant | null {
  let idCount = 0;
  const context = { now, createId: () => String(++idCount) };
  const run = duplicateProject(source, { name: source.name, startAt, estHoursByStepId }, context);
  return getSchedule(run, now).expectedFinish;
}
