import { formatNameList } from '../format/quantities';
import { formatEstimate, getAssigneeLabel } from '../format/stepLabels';
import { findStep } from '../model/lookups';
import type { Project } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import type { Instant } from '../time';
import { planDraft, type DraftPlan, type PlannedStep } from './planDraft';
import type { Draft } from './types';

const MAX_LISTED_LINK_COUNT = 12;

export interface PreviewRow {
  key: string;
  /** The number by which other rows refer to this one; null for a removed step. */
  rowNumber: number | null;
  title: string;
  details: string;
  /** Null unless the draft is a revision of the stored map. */
  mark: PlannedStep['mark'] | 'removed' | null;
  /** What changed, and what was defaulted or clamped. */
  remarks: string[];
}

export interface DraftPreviewData {
  rows: PreviewRow[];
  newMemberNames: string[];
  warnings: string[];
}

/** Whether `draft` keeps at least one stored step. */
export function isRevision(project: Project, { steps, storedStepIdsByDraftId }: Draft): boolean {
  return steps.some(({ id = '' }) => findStep(project, storedStepIdsByDraftId?.get(id) ?? ''));
}

function createStepRows(project: Project, plan: DraftPlan, hasMarks: boolean): PreviewRow[] {
  const rowNumbersById = new Map(plan.steps.map(({ step }, index) => [step.id, index + 1]));
  return plan.steps.map(({ step, assigneeName, mark, changes, adjustments }, index) => {
    const links = step.predecessorIds.map((id) =>
      String(rowNumbersById.get(id) ?? findStep(project, id)?.title),
    );
    const details = [
      assigneeName ?? getAssigneeLabel(project, { ...step, assigneeId: null }),
      formatEstimate(step),
      ...(links.length > 0 ? [`After ${formatNameList(links, MAX_LISTED_LINK_COUNT)}`] : []),
    ];
    return {
      key: step.id,
      rowNumber: index + 1,
      title: step.title,
      details: details.join(' · '),
      mark: hasMarks ? mark : null,
      remarks: [...changes, ...adjustments],
    };
  });
}

function createRemovedRows(project: Project, plan: DraftPlan): PreviewRow[] {
  return plan.removedSteps.map((step) => ({
    key: step.id,
    rowNumber: null,
    title: step.title,
    details: `${getAssigneeLabel(project, step)} · ${formatEstimate(step)}`,
    mark: 'removed',
    remarks: [],
  }));
}

/** The draft as Replace would write it or, when it links to stored steps, as Append would. */
export function previewDraft(
  project: Project,
  draft: Draft,
  now: Instant,
): Result<DraftPreviewData> {
  const hasMarks = isRevision(project, draft);
  const replacePlan = planDraft(project, draft, 'replace', now);
  const plan = replacePlan.ok ? replacePlan : planDraft(project, draft, 'append', now);
  const revisionError = hasMarks && !replacePlan.ok ? replacePlan.error : null;
  if (!plan.ok) return createFailure(revisionError ?? plan.error);

  return createSuccess({
    rows: [
      ...createStepRows(project, plan.value, hasMarks),
      ...(hasMarks ? createRemovedRows(project, plan.value) : []),
    ],
    newMemberNames: plan.value.newMemberNames,
    warnings: revisionError
      ? [`Only the new steps can be added. ${revisionError}`]
      : (draft.warnings ?? []),
  });
}
