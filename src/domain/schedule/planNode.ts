import type { Project, Step } from '../model/project';
import type { Instant } from '../time';
import type { StepStatus } from './types';

/** The mutable state of one step during a scheduling pass. */
export interface PlanNode {
  readonly step: Step;
  /** The position in map order. */
  readonly index: number;
  readonly successors: PlanNode[];
  unplannedPredecessorCount: number;
  hasOpenPredecessor: boolean;
  readyAt: Instant;
  status: StepStatus;
  start: Instant;
  /** The end that successors wait for. */
  end: Instant;
}

/** One node per step, in map order, linked to its successors. */
export function createPlanNodes(steps: readonly Step[]): PlanNode[] {
  const nodes = steps.map((step, index): PlanNode => ({
    step,
    index,
    successors: [],
    unplannedPredecessorCount: 0,
    hasOpenPredecessor: false,
    readyAt: 0,
    status: 'waiting',
    start: 0,
    end: 0,
  }));
  const nodesById = new Map(nodes.map((node) => [node.step.id, node]));
  for (const node of nodes) {
    for (const id of node.step.predecessorIds) nodesById.get(id)?.successors.push(node);
  }
  return nodes;
}

/** The bound that the project start and "Not before" put on the start of `step`. */
export function getStartConstraint(project: Project, step: Step): Instant {
  // A delay step runs from the finish of its predecessors, even if that precedes the project start.
  const followsPredecessors = step.kind === 'delay' && step.predecessorIds.length > 0;
  const projectStart = followsPredecessors ? -Infinity : project.startAt;
  return Math.max(projectStart, step.earliestStartAt ?? -Infinity);
}

/** Whether `step` has a stored time, which its predecessors cannot move. */
export function hasActualTime(step: Step): boolean {
  return step.startedAt !== null || step.finishedAt !== null;
}

/** The member whose other steps `step` must not overlap, or null if leveling does not apply. */
export function getLeveledMemberId(project: Project, step: Step): string | null {
  return project.resourceLeveling && step.kind === 'work' ? step.assigneeId : null;
}
