import { addDays } from 'date-fns/addDays';
import { formatDuration } from '../format/quantities';
import { formatEstimate } from '../format/stepLabels';
import { groupBy } from '../collections';
import { MAX_EST_HOURS, MAX_LENGTH, MIN_EST_HOURS } from '../limits';
import { findMember, findStep } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { parseEstimate } from '../parseDuration';
import { createFailure, createSuccess, type FieldErrors, type Result } from '../result';
import { getSchedule } from '../schedule/getSchedule';
import { getDescendantIds } from '../stepGraph';
import { collapseWhitespace, getNameKey } from '../text';
import { getMinuteOfDay, setMinuteOfDay, type Instant } from '../time';
import { combineFieldResults, validateOptionalText, validateRequiredText } from '../validation';
import { hasRecordedProgress, hasSuccessorProgress, isStepDone } from './stepProgress';

/** The fields of a step that the user edits, after validation. */
export type StepInput = Pick<
  Step,
  'kind' | 'title' | 'assigneeId' | 'estHours' | 'predecessorIds' | 'earliestStartAt' | 'notes'
>;

/** The raw values of the step form. `estHours` is text such as "1h 30m". */
type StepFormValues = Omit<StepInput, 'estHours'> & { estHours: string };

export interface PredecessorOption {
  step: Step;
  /** The title, followed by the row number when another step has the same title. */
  label: string;
  /** Text for the user; null when the step can be chosen. */
  disabledReason: string | null;
}

export const DEFAULT_EST_HOURS = 1;

/** A null `step` gives the values for a new step, which follows the last one. */
export function getStepFormValues(project: Project, step: Step | null): StepFormValues {
  return {
    kind: step?.kind ?? 'work',
    title: step?.title ?? '',
    assigneeId: step?.assigneeId ?? null,
    estHours: step ? formatEstimate(step) : formatDuration(DEFAULT_EST_HOURS),
    predecessorIds: step?.predecessorIds ?? project.steps.slice(-1).map(({ id }) => id),
    earliestStartAt: step?.earliestStartAt ?? null,
    notes: step?.notes ?? '',
  };
}

/** The day after the project's start or after today, whichever is later, at the start's time of day. */
export function getDefaultEarliestStart({ startAt }: Project, now: Instant): Instant {
  const day = addDays(Math.max(startAt, now), 1).getTime();
  return setMinuteOfDay(day, getMinuteOfDay(startAt));
}

/** The reason, for the user, that each read-only field of `step` cannot change. */
export function getLockedFields(
  project: Project,
  step: Step | null,
  now: Instant,
): FieldErrors<'kind' | 'estHours'> {
  if (!step) return {};
  if (!hasRecordedProgress(project, step)) {
    // As a delay step, it would pass its open predecessors on to the successor that has started.
    return hasSuccessorProgress(project, step.id)
      ? { kind: 'Later work has started, so this step’s type can’t change.' }
      : {};
  }
  const kind = 'This step has started, so its type can’t change.';
  return isStepDone(getSchedule(project, now), step.id)
    ? { kind, estHours: 'This step is done, so its estimate can’t change.' }
    : { kind };
}

/** Every other step in map order. A null `step` is one that is being created. */
export function getPredecessorOptions(
  project: Project,
  step: Step | null,
  now: Instant,
): PredecessorOption[] {
  const schedule = getSchedule(project, now);
  const descendantIds = step ? getDescendantIds(project.steps, step.id) : new Set<string>();
  const stepsByTitleKey = groupBy(project.steps, ({ title }) => getNameKey(title));
  const isStarted = step !== null && hasRecordedProgress(project, step);

  function getDisabledReason(candidateId: string): string | null {
    if (descendantIds.has(candidateId)) return 'Comes after this step';
    if (!isStarted || step.predecessorIds.includes(candidateId)) return null;
    return isStepDone(schedule, candidateId) ? null : 'Not done, and this step has started';
  }

  function getLabel({ title }: Step, rowNumber: number): string {
    const isUnique = stepsByTitleKey.get(getNameKey(title))?.length === 1;
    return isUnique ? title : `${title} (row ${rowNumber})`;
  }

  return project.steps
    .map((candidate, index) => ({
      step: candidate,
      label: getLabel(candidate, index + 1),
      disabledReason: getDisabledReason(candidate.id),
    }))
    .filter((option) => option.step.id !== step?.id);
}

export function validateEstimateRange(hours: number): Result<number> {
  if (hours >= MIN_EST_HOURS && hours <= MAX_EST_HOURS) return createSuccess(hours);
  return createFailure(
    `Use a duration from ${formatDuration(MIN_EST_HOURS)} to ${formatDuration(MAX_EST_HOURS)}.`,
  );
}

function validateEstimate(
  { kind, estHours: text }: StepFormValues,
  step: Step | null,
): Result<number> {
  // The form shows whole minutes, so parsing untouched text could alter the stored estimate.
  if (step && text === formatEstimate({ ...step, kind })) return createSuccess(step.estHours);
  const hours = parseEstimate(text, kind);
  return hours.ok ? validateEstimateRange(hours.value) : hours;
}

function validatePredecessors(
  project: Project,
  step: Step | null,
  predecessorIds: string[],
  now: Instant,
): Result<string[]> {
  const selectedIds = new Set(predecessorIds.filter((id) => findStep(project, id)));
  if (step && selectedIds.has(step.id)) return createFailure('A step can’t come after itself.');
  const disabledOption = getPredecessorOptions(project, step, now).find(
    (option) => option.disabledReason !== null && selectedIds.has(option.step.id),
  );
  return disabledOption
    ? createFailure(`Remove ${disabledOption.label}. ${disabledOption.disabledReason}.`)
    : createSuccess([...selectedIds]);
}

function rejectLockedChange<Value>(
  result: Result<Value>,
  storedValue: Value | undefined,
  lockReason: string | undefined,
): Result<Value> {
  const isUnchanged = result.ok && result.value === storedValue;
  return lockReason && !isUnchanged ? createFailure(lockReason) : result;
}

/** A null `step` is one that is being created. */
export function validateStepForm(
  project: Project,
  step: Step | null,
  values: StepFormValues,
  now: Instant,
): Result<StepInput, FieldErrors<keyof StepFormValues>> {
  const lockedFields = getLockedFields(project, step, now);
  const assignee = values.kind === 'work' ? findMember(project, values.assigneeId) : undefined;
  const title = collapseWhitespace(values.title);
  const estHours = validateEstimate(values, step);
  return combineFieldResults<StepInput>({
    kind: rejectLockedChange(createSuccess(values.kind), step?.kind, lockedFields.kind),
    title: validateRequiredText(title, MAX_LENGTH.stepTitle, 'Give the step a title.'),
    assigneeId: createSuccess(assignee?.id ?? null),
    estHours: rejectLockedChange(estHours, step?.estHours, lockedFields.estHours),
    predecessorIds: validatePredecessors(project, step, values.predecessorIds, now),
    earliestStartAt: createSuccess(values.earliestStartAt),
    notes: validateOptionalText(values.notes.trim(), MAX_LENGTH.stepNotes),
  });
}
