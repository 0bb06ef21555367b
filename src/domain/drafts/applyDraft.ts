import type { ChangeContext } from '../changeContext';
import { addMember } from '../members/members';
import { findStep } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { createSuccess, type Result } from '../result';
import { replaceSteps } from '../steps/replaceSteps';
import { planDraft, type PlannedStep } from './planDraft';
import type { ApplyMode, Draft } from './types';

interface ApplyOptions {
  mode: ApplyMode;
  /** When false, the steps of people who are not members yet are left unassigned. */
  shouldAddMembers: boolean;
}

function addMembers(project: Project, names: string[], context: ChangeContext): Result<Project> {
  return names.reduce<Result<Project>>(
    (result, name) => (result.ok ? addMember(result.value, name, context) : result),
    createSuccess(project),
  );
}

/** Replaces provisional ids with real ones, and assignee names with member ids. */
function createSteps(
  project: Project,
  plannedSteps: PlannedStep[],
  context: ChangeContext,
): Step[] {
  const memberIdsByName = new Map(project.members.map(({ id, name }) => [name, id]));
  const idsByProvisionalId = new Map(
    plannedSteps
      .filter(({ mark }) => mark === 'added')
      .map(({ step }) => [step.id, context.createId()]),
  );

  function getStoredId(id: string): string {
    return idsByProvisionalId.get(id) ?? id;
  }

  return plannedSteps.map(({ step, assigneeName, mark }) => {
    if (mark === 'unchanged') return findStep(project, step.id) ?? step;
    return {
      ...step,
      id: getStoredId(step.id),
      lineageId: getStoredId(step.lineageId),
      assigneeId: memberIdsByName.get(assigneeName ?? '') ?? null,
      predecessorIds: step.predecessorIds.map(getStoredId),
    };
  });
}

/** Plans `draft` again against the current `project`, so a stale preview is never written. */
export function applyDraft(
  project: Project,
  draft: Draft,
  { mode, shouldAddMembers }: ApplyOptions,
  context: ChangeContext,
): Result<Project> {
  const plan = planDraft(project, draft, mode, context.now);
  if (!plan.ok) return plan;

  const projectWithMembers = addMembers(
    project,
    shouldAddMembers ? plan.value.newMemberNames : [],
    context,
  );
  if (!projectWithMembers.ok) return projectWithMembers;

  const draftedSteps = createSteps(projectWithMembers.value, plan.value.steps, context);
  const steps = mode === 'append' ? [...project.steps, ...draftedSteps] : draftedSteps;
  return replaceSteps(projectWithMembers.value, steps, context);
}
