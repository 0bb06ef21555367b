import { addWorkingHours, getNextWorkingInstant } from '../calendar/workingTime';
import type { Project, Step } from '../model/project';
import type { Instant } from '../time';
import { getLeveledMemberId, getStartConstraint, hasActualTime, type PlanNode } from './planNode';
import { createResourceLeveler } from './resourceLeveler';
import { getActiveSince, getRunningHours } from './spentHours';
import type { StepStatus } from './types';

function resetNode(project: Project, node: PlanNode): void {
  const { step } = node;
  node.unplannedPredecessorCount = step.predecessorIds.length;
  node.hasOpenPredecessor = false;
  node.readyAt = Math.max(getStartConstraint(project, step), step.unblockedAt ?? -Infinity);
}

/**
 * The scheduler: sets the status and window of every node, from `now` on. Returns the nodes in the
 * order planned, in which an unstarted step follows its predecessors and its member's earlier steps.
 */
export function runForwardPass(
  project: Project,
  nodes: readonly PlanNode[],
  now: Instant,
  getRemainingHours = (step: Step) => step.estHours - getRunningHours(project.calendar, step, now),
): PlanNode[] {
  const { calendar } = project;
  const leveler = createResourceLeveler(calendar);
  const plannedNodes: PlanNode[] = [];
  const pendingNodes: PlanNode[] = [];

  function setWindow(node: PlanNode, status: StepStatus, start: Instant, end: Instant): void {
    node.status = status;
    node.start = start;
    node.end = end;
    plannedNodes.push(node);

    const memberId = getLeveledMemberId(project, node.step);
    if (memberId !== null && status !== 'done') leveler.reserveMember(memberId, end);

    for (const successor of node.successors) {
      if (end > successor.readyAt) successor.readyAt = end;
      if (status !== 'done') successor.hasOpenPredecessor = true;
      const isLastPredecessor = --successor.unplannedPredecessorCount === 0;
      if (isLastPredecessor && !hasActualTime(successor.step)) pendingNodes.push(successor);
    }
  }

  function planStartedWork(node: PlanNode, startedAt: Instant): void {
    const activeSince = getActiveSince(node.step) ?? startedAt;
    const from = Math.max(now, activeSince);
    const end = addWorkingHours(calendar, from, getRemainingHours(node.step), [activeSince]);
    setWindow(node, 'in_progress', startedAt, end);
  }

  function planUnstartedWork(node: PlanNode, start: Instant): void {
    const end = addWorkingHours(calendar, start, getRemainingHours(node.step));
    setWindow(node, node.hasOpenPredecessor ? 'waiting' : 'ready', start, end);
  }

  function planDelay(node: PlanNode): void {
    const end = addWorkingHours(null, node.readyAt, node.step.estHours);
    // `readyAt` is not compared with `now`, which can lag behind a predecessor's stored finish.
    const hasBegun = !node.hasOpenPredecessor && getStartConstraint(project, node.step) <= now;
    const begunStatus = end <= now ? 'done' : 'in_progress';
    setWindow(node, hasBegun ? begunStatus : 'waiting', node.readyAt, end);
  }

  function planPendingNodes(): void {
    for (let node = pendingNodes.pop(); node; node = pendingNodes.pop()) {
      if (node.step.kind === 'delay') {
        planDelay(node);
        continue;
      }
      const earliestStart = getNextWorkingInstant(calendar, Math.max(node.readyAt, now));
      const memberId = getLeveledMemberId(project, node.step);
      if (memberId === null) planUnstartedWork(node, earliestStart);
      else leveler.enqueueStep(memberId, node, earliestStart);
    }
  }

  for (const node of nodes) resetNode(project, node);
  for (const node of nodes) {
    const { startedAt, finishedAt, predecessorIds } = node.step;
    if (finishedAt !== null) setWindow(node, 'done', startedAt ?? finishedAt, finishedAt);
    else if (startedAt !== null) planStartedWork(node, startedAt);
    else if (predecessorIds.length === 0) pendingNodes.push(node);
  }
  planPendingNodes();
  for (let next = leveler.dequeueStep(); next; next = leveler.dequeueStep()) {
    planUnstartedWork(next.node, next.start);
    planPendingNodes();
  }
  return plannedNodes;
}

/** The latest end. `nodes` must not be empty. */
export function getLatestEnd(nodes: readonly PlanNode[]): Instant {
  return nodes.reduce((latestEnd, node) => Math.max(latestEnd, node.end), -Infinity);
}
