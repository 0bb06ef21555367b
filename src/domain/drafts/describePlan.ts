import { formatCount, formatNameList } from '../format/quantities';
import { findSteps } from '../model/lookups';
import type { Project } from '../model/project';
import { hasRecordedProgress } from '../steps/stepProgress';
import { quoteText } from './draftErrors';
import type { DraftPlan, PlannedStep } from './planDraft';

function countMarked(plan: DraftPlan, mark: PlannedStep['mark']): number {
  return plan.steps.filter((step) => step.mark === mark).length;
}

function joinSentence(clauses: string[]): string {
  const sentence = formatNameList(clauses, clauses.length);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

function listEffects(plan: DraftPlan, [addVerb, changeVerb, removeVerb]: string[]): string[] {
  const effects = [
    { verb: addVerb, count: countMarked(plan, 'added') },
    { verb: changeVerb, count: countMarked(plan, 'changed') },
    { verb: removeVerb, count: plan.removedSteps.length },
  ];
  return effects
    .filter(({ count }) => count > 0)
    .map(({ verb, count }, index) => `${verb} ${index === 0 ? formatCount(count, 'step') : count}`);
}

/** "Adds 3 steps and removes 7", or "Adds 3 steps after “Publish”". */
export function describePlanEffect(project: Project, plan: DraftPlan): string {
  const effect = joinSentence(listEffects(plan, ['adds', 'changes', 'removes']));
  if (plan.mode === 'replace') return effect || 'Keeps every step, in this order';

  const linkedIds = new Set(plan.steps.flatMap(({ step }) => step.predecessorIds));
  const titles = findSteps(project, [...linkedIds]).map(({ title }) => quoteText(title));
  return titles.length > 0
    ? `${effect} after ${formatNameList(titles)}`
    : `${effect} alongside the current ones`;
}

/** "Added 3 steps and removed 7". */
export function describeAppliedPlan(plan: DraftPlan): string {
  return joinSentence(listEffects(plan, ['added', 'changed', 'removed'])) || 'Map updated';
}

/** What the user must confirm before `plan` removes started work; null when it removes none. */
export function describeRemovedWork(project: Project, plan: DraftPlan): string | null {
  const startedCount = plan.removedSteps.filter((step) =>
    hasRecordedProgress(project, step),
  ).length;
  if (startedCount === 0) return null;

  const removedIds = new Set(plan.removedSteps.map(({ id }) => id));
  const commentCount = project.comments.filter(({ stepId }) => removedIds.has(stepId)).length;
  const comments = commentCount > 0 ? ` and ${formatCount(commentCount, 'comment')}` : '';
  const steps = formatCount(plan.removedSteps.length, 'step');
  return `This removes ${steps} (${startedCount} started or done)${comments}. Past times, late reasons and files are kept.`;
}
