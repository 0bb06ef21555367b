import type { Project } from '../model/project';
import { findStep } from '../model/lookups';
import { createFailure, createSuccess, type Result } from '../result';
import { sortTopologically, type GraphNode } from '../stepGraph';
import { quoteText } from './draftErrors';
import { createReferenceResolver } from './resolveReferences';
import type { ApplyMode, Draft, StepDraft } from './types';

/** A draft step with the id that it has in the plan: a stored id when it keeps a stored step. */
export interface DraftRow {
  id: string;
  label: string;
  stepDraft: StepDraft;
}

export type LinkedRow = DraftRow & { predecessorIds: string[] };

/** The stored predecessors that remain. A removed one passes on its own, as when it is deleted. */
function getRetainedPredecessorIds(project: Project, stepId: string, retainedIds: Set<string>) {
  const visitedIds = new Set(findStep(project, stepId)?.predecessorIds);
  for (const visitedId of visitedIds) {
    if (retainedIds.has(visitedId)) continue;
    for (const id of findStep(project, visitedId)?.predecessorIds ?? []) visitedIds.add(id);
  }
  return [...visitedIds].filter((id) => retainedIds.has(id));
}

function findCycleError(
  rows: LinkedRow[],
  externalNodes: readonly GraphNode[],
): string | undefined {
  const unsortedRowsById = new Map(rows.map((row) => [row.id, row]));
  for (const { id } of sortTopologically([...externalNodes, ...rows])) unsortedRowsById.delete(id);

  // Every unsorted row has an unsorted predecessor, so following them ends on a cycle.
  const visitedRows = new Set<LinkedRow>();
  let [row] = unsortedRowsById.values();
  while (row) {
    visitedRows.add(row);
    const predecessor = unsortedRowsById.get(
      row.predecessorIds.find((id) => unsortedRowsById.has(id)) ?? '',
    );
    if (predecessor === row) return `${row.label}: it can’t come after itself.`;
    if (predecessor && visitedRows.has(predecessor)) {
      return `${row.label}: it comes after ${quoteText(predecessor.stepDraft.title)}, which has to wait for it. That makes a loop.`;
    }
    row = predecessor;
  }
  return undefined;
}

/** Resolves and validates the links of the rows that `mode` writes: Append skips the kept ones. */
export function planLinks(
  project: Project,
  draft: Draft,
  rows: DraftRow[],
  mode: ApplyMode,
): Result<LinkedRow[]> {
  const externalSteps = mode === 'append' ? project.steps : [];
  const rowIds = rows.map((row) => row.id);
  const retainedIds = new Set(rowIds);
  const resolveReferences = createReferenceResolver(draft, rowIds, externalSteps);

  function getDefaultPredecessorIds(row: DraftRow, index: number): string[] {
    if (findStep(project, row.id)) return getRetainedPredecessorIds(project, row.id, retainedIds);
    const previousId = rowIds[index - 1] ?? externalSteps.at(-1)?.id;
    return previousId === undefined ? [] : [previousId];
  }

  const linkedRows: LinkedRow[] = [];
  for (const [index, row] of rows.entries()) {
    if (mode === 'append' && findStep(project, row.id)) continue;
    const { after } = row.stepDraft;
    const result = after
      ? resolveReferences(after)
      : createSuccess(getDefaultPredecessorIds(row, index));
    if (!result.ok) return createFailure(`${row.label}: ${result.error}`);
    linkedRows.push({ ...row, predecessorIds: result.value });
  }

  const error = findCycleError(linkedRows, externalSteps);
  return error ? createFailure(error) : createSuccess(linkedRows);
}
