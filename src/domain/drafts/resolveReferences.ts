import type { Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { getNameKey } from '../text';
import { quoteText } from './draftErrors';
import type { Draft } from './types';

/** Step ids by name key. A key with several ids is ambiguous. */
type ReferenceIndex = Map<string, string[]>;

/** Semicolons come first, so that a title with a comma can be one of several references. */
const SEPARATORS = [/[;\n]/, /,/];

/** A spreadsheet may save 4 as `4.0`, or curl an apostrophe, in one column and not in another. */
function getReferenceKey(text: string): string {
  return getNameKey(text)
    .replace(/^(\d+)\.0+$/, '$1')
    .replace(/[‘’]/g, "'");
}

function createIndex(entries: [name: string | undefined, stepId: string | undefined][]) {
  const index: ReferenceIndex = new Map();
  for (const [name, stepId] of entries) {
    if (name === undefined || stepId === undefined) continue;
    const key = getReferenceKey(name);
    const stepIds = index.get(key) ?? [];
    stepIds.push(stepId);
    index.set(key, stepIds);
  }
  return index;
}

/**
 * Returns a function from `after` entries to step ids. `stepIds` holds the id of each draft step,
 * and `externalSteps` the stored steps that the draft may also refer to.
 */
export function createReferenceResolver(draft: Draft, stepIds: string[], externalSteps: Step[]) {
  const hasIds = draft.steps.some((step) => step.id !== undefined);
  const externalStepIds = new Set(externalSteps.map((step) => step.id));
  const storedIdEntries = [...(draft.storedStepIdsByDraftId ?? [])];
  const indexesByPriority = [
    createIndex(draft.steps.map((step, index) => [step.id, stepIds[index]])),
    createIndex(storedIdEntries.filter(([, stepId]) => externalStepIds.has(stepId))),
    createIndex(draft.steps.map((step, index) => [step.title, stepIds[index]])),
    createIndex(externalSteps.map((step) => [step.title, step.id])),
    createIndex(hasIds ? [] : stepIds.map((stepId, index) => [String(index + 1), stepId])),
  ];

  function resolveEntry(entry: string, separators: RegExp[]): Result<string[]> {
    const key = getReferenceKey(entry);
    if (key === '') return createSuccess([]);

    const matchingIds = indexesByPriority.find((index) => index.has(key))?.get(key) ?? [];
    if (matchingIds.length === 1) return createSuccess(matchingIds);
    if (matchingIds.length > 1) {
      return createFailure(
        `it comes after ${quoteText(entry)}, but ${matchingIds.length} steps have that name. Rename one of them.`,
      );
    }

    const separator = separators.find((pattern) => pattern.test(entry));
    return separator
      ? resolveEntries(entry.split(separator), separators.slice(separators.indexOf(separator) + 1))
      : createFailure(`it comes after ${quoteText(entry)}, but there is no such step.`);
  }

  function resolveEntries(entries: string[], separators = SEPARATORS): Result<string[]> {
    const resolvedIds = new Set<string>();
    for (const entry of new Set(entries)) {
      const result = resolveEntry(entry, separators);
      if (!result.ok) return result;
      for (const stepId of result.value) resolvedIds.add(stepId);
    }
    return createSuccess([...resolvedIds]);
  }

  return (entries: string[]) => resolveEntries(entries);
}
