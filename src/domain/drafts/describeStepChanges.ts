import { formatEstimate } from '../format/stepLabels';
import type { Step } from '../model/project';
import { getNameKey } from '../text';
import { quoteText } from './draftErrors';

interface AssignedStep {
  step: Step;
  assigneeName: string | null;
}

function haveSameIds(firstIds: string[], secondIds: string[]): boolean {
  const firstIdSet = new Set(firstIds);
  return firstIds.length === secondIds.length && secondIds.every((id) => firstIdSet.has(id));
}

/** Text for the user about each field that a revision changes in a kept step. */
export function describeStepChanges(previous: AssignedStep, current: AssignedStep): string[] {
  const { step: before, assigneeName: previousName } = previous;
  const { step: after, assigneeName: currentName } = current;
  const isReassigned = getNameKey(previousName ?? '') !== getNameKey(currentName ?? '');
  return [
    before.title !== after.title && `Was ${quoteText(before.title)}`,
    before.kind !== after.kind && (after.kind === 'delay' ? 'Now a wait' : 'No longer a wait'),
    isReassigned && (previousName === null ? 'Was unassigned' : `Was with ${previousName}`),
    before.estHours !== after.estHours && `Was ${formatEstimate(before)}`,
    !haveSameIds(before.predecessorIds, after.predecessorIds) && 'New links',
    before.notes !== after.notes && 'New notes',
  ].filter((change) => change !== false);
}
