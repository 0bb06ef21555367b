import { MAX_MEMBER_COUNT, MAX_STEP_COUNT, MEMBER_LIMIT_MESSAGE } from '../limits';
import { findMember, findStep } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { findNewLinkError } from '../steps/replaceSteps';
import { getLockedFields } from '../steps/stepInput';
import { getNameKey } from '../text';
import type { Instant } from '../time';
import { describeStepChanges } from './describeStepChanges';
import { formatRowLabel, formatStepLimitError, quoteText } from './draftErrors';
import { planLinks, type DraftRow, type LinkedRow } from './planLinks';
import { planStepFields } from './planStepFields';
import type { ApplyMode, Draft } from './types';

export interface PlannedStep {
  /** An added step's id is provisional, and `assigneeId` is set when the draft is applied. */
  step: Step;
  assigneeName: string | null;
  mark: 'added' | 'changed' | 'unchanged';
  /** Text for the user: how a kept step differs from the stored one. */
  changes: string[];
  /** Text for the user: each value that was defaulted or clamped. */
  adjustments: string[];
}

export interface DraftPlan {
  mode: ApplyMode;
  /** For Replace, the whole map; for Append, the steps to add. */
  steps: PlannedStep[];
  removedSteps: Step[];
  newMemberNames: string[];
}

function createRows(project: Project, draft: Draft): Result<DraftRow[]> {
  const rows: DraftRow[] = [];
  const usedIdKeys = new Set<string>();
  for (const [index, stepDraft] of draft.steps.entries()) {
    const label = formatRowLabel(stepDraft, index);
    if (stepDraft.title.trim() === '') return createFailure(`${label} has no title.`);

    if (stepDraft.id !== undefined) {
      const idKey = getNameKey(stepDraft.id);
      if (usedIdKeys.has(idKey)) {
        return createFailure(
          `${label}: an earlier step already has the id ${quoteText(stepDraft.id)}.`,
        );
      }
      usedIdKeys.add(idKey);
    }

    const keptStep = findStep(project, draft.storedStepIdsByDraftId?.get(stepDraft.id ?? '') ?? '');
    rows.push({ id: keptStep?.id ?? `provisional:${index}`, label, stepDraft });
  }
  return createSuccess(rows);
}

function planStep(project: Project, row: LinkedRow, now: Instant): PlannedStep {
  const storedStep = findStep(project, row.id);
  const kept = storedStep && {
    step: storedStep,
    assigneeName: findMember(project, storedStep.assigneeId)?.name ?? null,
    lockedFields: getLockedFields(project, storedStep, now),
  };
  const fields = planStepFields(row.stepDraft, row.id, kept);
  const planned = { ...fields, step: { ...fields.step, predecessorIds: row.predecessorIds } };
  if (!kept) return { ...planned, mark: 'added', changes: [] };

  const changes = describeStepChanges(kept, planned);
  return { ...planned, mark: changes.length > 0 ? 'changed' : 'unchanged', changes };
}

/** Gives each person one spelling: the member's, or else the first in the draft. */
function unifyAssigneeNames(project: Project, plannedSteps: PlannedStep[]) {
  const namesByKey = new Map(project.members.map(({ name }) => [getNameKey(name), name]));
  const newMemberNames: string[] = [];
  const steps = plannedSteps.map((planned) => {
    if (planned.assigneeName === null) return planned;
    const key = getNameKey(planned.assigneeName);
    const knownName = namesByKey.get(key);
    if (knownName !== undefined) return { ...planned, assigneeName: knownName };
    namesByKey.set(key, planned.assigneeName);
    newMemberNames.push(planned.assigneeName);
    return planned;
  });
  return { steps, newMemberNames };
}

/** Validates `draft` against `project` and describes what applying it in `mode` would do. */
export function planDraft(
  project: Project,
  draft: Draft,
  mode: ApplyMode,
  now: Instant,
): Result<DraftPlan> {
  if (draft.steps.length === 0) return createFailure('There are no steps to add.');
  if (draft.steps.length > MAX_STEP_COUNT)
    return createFailure(formatStepLimitError(draft.steps.length));

  const rows = createRows(project, draft);
  if (!rows.ok) return rows;

  if (mode === 'append') {
    const addedCount = rows.value.filter((row) => !findStep(project, row.id)).length;
    const stepCount = project.steps.length + addedCount;
    if (addedCount === 0) return createFailure('All of these steps are already on the map.');
    if (stepCount > MAX_STEP_COUNT) return createFailure(formatStepLimitError(stepCount));
  }

  const linkedRows = planLinks(project, draft, rows.value, mode);
  if (!linkedRows.ok) return linkedRows;

  const { steps, newMemberNames } = unifyAssigneeNames(
    project,
    linkedRows.value.map((row) => planStep(project, row, now)),
  );
  const linkError = findNewLinkError(
    project,
    { ...project, steps: steps.map(({ step }) => step) },
    now,
  );
  if (linkError) return createFailure(linkError);

  const memberCount = project.members.length + newMemberNames.length;
  if (memberCount > MAX_MEMBER_COUNT) {
    return createFailure(`${MEMBER_LIMIT_MESSAGE} This would make ${memberCount}.`);
  }

  const rowIds = new Set(rows.value.map((row) => row.id));
  const removedSteps = mode === 'replace' ? project.steps.filter(({ id }) => !rowIds.has(id)) : [];
  return createSuccess({ mode, steps, removedSteps, newMemberNames });
}
