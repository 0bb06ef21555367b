import { addDays } from 'date-fns/addDays';
import type { ChangeContext } from '../changeContext';
import { MAX_LENGTH } from '../limits';
import { createProject } from '../model/factories';
import type { Project, WorkCalendar } from '../model/project';
import { createFailure, createSuccess, type FieldErrors, type Result } from '../result';
import { preserveElapsedDelays } from '../steps/elapsedDelays';
import { collapseWhitespace } from '../text';
import type { Instant } from '../time';
import { combineFieldResults, validateOptionalText, validateRequiredText } from '../validation';
import { duplicateProject, getRunDueAt } from './duplicateProject';
import { suggestRunName } from './suggestRunName';

/** The fields of the project form, both as typed and after validation. */
export type ProjectInput = Pick<
  Project,
  'name' | 'description' | 'startAt' | 'dueAt' | 'calendar' | 'resourceLeveling'
>;

const DEFAULT_START_HOUR = 9;
const DEFAULT_DUE_HOUR = 17;

/** A null `project` gives the values for a new one, which starts today at 09:00. */
export function getProjectFormValues(project: Project | null, now: Instant): ProjectInput {
  return {
    name: project?.name ?? '',
    description: project?.description ?? '',
    startAt: project?.startAt ?? new Date(now).setHours(DEFAULT_START_HOUR, 0, 0, 0),
    dueAt: project?.dueAt ?? null,
    calendar: project?.calendar ?? null,
    resourceLeveling: project?.resourceLeveling ?? false,
  };
}

/** A week after the start or after today, whichever is later, at 17:00. */
export function getDefaultDueAt(startAt: Instant, now: Instant): Instant {
  return addDays(Math.max(startAt, now), 7).setHours(DEFAULT_DUE_HOUR, 0, 0, 0);
}

/** The form values for a copy of `source` that starts at `startAt`. */
export function getCopyFormValues(
  source: Project,
  startAt: Instant,
  namesInUse: readonly string[],
): ProjectInput {
  return {
    ...getProjectFormValues(source, startAt),
    name: suggestRunName(source.name, namesInUse),
    startAt,
    dueAt: getRunDueAt(source, startAt),
  };
}

export function validateProjectName(name: string): Result<string> {
  const emptyError = 'Give the project a name.';
  return validateRequiredText(collapseWhitespace(name), MAX_LENGTH.projectName, emptyError);
}

function validateDueDate({ startAt, dueAt }: ProjectInput): Result<Instant | null> {
  return dueAt !== null && dueAt <= startAt
    ? createFailure('Choose a due date after the start.')
    : createSuccess(dueAt);
}

function validateCalendar(calendar: WorkCalendar | null): Result<WorkCalendar | null> {
  if (calendar === null) return createSuccess(null);
  if (calendar.weekdays.length === 0) return createFailure('Choose at least one working day.');
  return createSuccess({
    ...calendar,
    weekdays: [...new Set(calendar.weekdays)].sort((left, right) => left - right),
    daysOff: [...new Set(calendar.daysOff)].sort(),
  });
}

export function validateProjectForm(
  values: ProjectInput,
): Result<ProjectInput, FieldErrors<keyof ProjectInput>> {
  return combineFieldResults<ProjectInput>({
    name: validateProjectName(values.name),
    description: validateOptionalText(values.description.trim(), MAX_LENGTH.projectDescription),
    startAt: createSuccess(values.startAt),
    dueAt: validateDueDate(values),
    calendar: validateCalendar(values.calendar),
    resourceLeveling: createSuccess(values.resourceLeveling),
  });
}

/** With a `source`, the project is a new run of that process, with its steps and members. */
export function createProjectFromInput(
  input: ProjectInput,
  context: ChangeContext,
  source?: Project,
): Project {
  if (source) return { ...duplicateProject(source, input, context), ...input };
  return createProject({ ...input, id: context.createId(), createdAt: context.now });
}

export function applyProjectInput(
  project: Project,
  input: Partial<ProjectInput>,
  { now }: ChangeContext,
): Result<Project> {
  return createSuccess(preserveElapsedDelays(project, { ...project, ...input }, now));
}
