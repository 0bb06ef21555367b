import { memoizeByIdentity } from '../memoize';
import { findMember } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { getSchedule } from '../schedule/getSchedule';
import type { Instant } from '../time';
import type { PromptStep } from './prompt';

/** The last 10 digits of a UUID are 40 random bits, at about a quarter of its token count. */
const ALIAS_LENGTH = 10;

/**
 * The id under which the model sees each step, keyed by `Step.id`. It derives from `Step.id` and
 * never from a row number, so an old reply still refers to the same steps after the map is edited.
 */
export const getAliasesByStepId = memoizeByIdentity((steps: readonly Step[]) => {
  const countsBySuffix = new Map<string, number>();
  for (const { id } of steps) {
    const suffix = id.slice(-ALIAS_LENGTH);
    countsBySuffix.set(suffix, (countsBySuffix.get(suffix) ?? 0) + 1);
  }
  return new Map(
    steps.map(({ id }) => {
      const suffix = id.slice(-ALIAS_LENGTH);
      return [id, countsBySuffix.get(suffix) === 1 ? suffix : id];
    }),
  );
});

/** The only project data that leaves the device with a message. The consent sheet lists it. */
export function getPromptSteps(project: Project, now: Instant): PromptStep[] {
  const aliasesByStepId = getAliasesByStepId(project.steps);
  const getAlias = (stepId: string) => aliasesByStepId.get(stepId) ?? stepId;
  return getSchedule(project, now).steps.map(({ step, status }) => ({
    id: getAlias(step.id),
    title: step.title,
    assignee: findMember(project, step.assigneeId)?.name ?? null,
    estHours: step.estHours,
    isDelay: step.kind === 'delay',
    status,
    after: step.predecessorIds.map(getAlias),
  }));
}
