import { getWorkingDayHours } from '../calendar/shifts';
import { addWorkingHours } from '../calendar/workingTime';
import type { Project } from '../model/project';
import type { Instant } from '../time';
import { getLeveledMemberId, type PlanNode } from './planNode';

/**
 * When each ready step becomes late: one working day after it could have started. Under leveling, a
 * step that is queued behind another of its member's steps has no entry.
 */
export function getStartDeadlines(project: Project, plannedNodes: readonly PlanNode[]) {
  const { calendar } = project;
  const deadlinesByNode = new Map<PlanNode, Instant>();
  const lastFinishByMemberId = new Map<string, Instant>();
  const busyMemberIds = new Set<string>();

  function addDeadline(node: PlanNode, since: Instant): void {
    deadlinesByNode.set(node, addWorkingHours(calendar, since, getWorkingDayHours(calendar)));
  }

  // Done and in-progress work steps precede the ready ones in `plannedNodes`.
  for (const node of plannedNodes) {
    const memberId = getLeveledMemberId(project, node.step);
    if (memberId === null) {
      if (node.status === 'ready') addDeadline(node, node.readyAt);
      continue;
    }
    const lastFinish = lastFinishByMemberId.get(memberId) ?? -Infinity;
    if (node.status === 'done') {
      lastFinishByMemberId.set(memberId, Math.max(lastFinish, node.end));
    } else if (node.status !== 'waiting' && !busyMemberIds.has(memberId)) {
      busyMemberIds.add(memberId);
      if (node.status === 'ready') addDeadline(node, Math.max(node.readyAt, lastFinish));
    }
  }
  return deadlinesByNode;
}
