import {
  getNextWorkingInstant,
  getWorkingHoursBetween,
  subtractWorkingHours,
} from '../calendar/workingTime';
import type { Project, WorkCalendar } from '../model/project';
import type { Instant } from '../time';
import { getLatestEnd, runForwardPass } from './forwardPass';
import { memoizeByProject } from './memoizeByProject';
import { createPlanNodes, getLeveledMemberId, type PlanNode } from './planNode';

/** Slack below this displays as "0m". */
const MIN_SLACK_HOURS = 0.5 / 60;

function getStepCalendar(project: Project, node: PlanNode): WorkCalendar | null {
  return node.step.kind === 'delay' ? null : project.calendar;
}

/** Whether `dependent` starts at its first opportunity after `node` ends. */
function isDriving(project: Project, node: PlanNode, dependent: PlanNode): boolean {
  return getNextWorkingInstant(getStepCalendar(project, dependent), node.end) >= dependent.start;
}

/** The backward pass of the critical path method. A member's next step counts as a successor. */
const runBackwardPass = memoizeByProject((project, now) => {
  const plannedNodes = runForwardPass(project, createPlanNodes(project.steps), now);
  const finish = getLatestEnd(plannedNodes);
  const slackHoursById = new Map<string, number>();
  const criticalStepIds = new Set<string>();
  // Both hold unstarted steps only, since nothing moves the start of any other.
  const latestStarts = new Map<PlanNode, Instant>();
  const nextNodesByMemberId = new Map<string, PlanNode>();

  for (const node of plannedNodes.filter(({ status }) => status !== 'done').reverse()) {
    const { step } = node;
    const calendar = getStepCalendar(project, node);
    const memberId = getLeveledMemberId(project, step);
    const nextMemberNode = memberId === null ? undefined : nextNodesByMemberId.get(memberId);

    let latestEnd = finish;
    for (const dependent of node.successors.concat(nextMemberNode ?? [])) {
      const latestStart = latestStarts.get(dependent);
      if (latestStart === undefined) continue;
      latestEnd = Math.min(latestEnd, latestStart);
      if (criticalStepIds.has(dependent.step.id) && isDriving(project, node, dependent)) {
        criticalStepIds.add(step.id);
      }
    }

    const slackHours = getWorkingHoursBetween(calendar, node.end, latestEnd);
    slackHoursById.set(step.id, slackHours < MIN_SLACK_HOURS ? 0 : slackHours);
    if (slackHours < MIN_SLACK_HOURS) criticalStepIds.add(step.id);

    if (node.status === 'in_progress') continue;
    latestStarts.set(node, subtractWorkingHours(calendar, latestEnd, step.estHours));
    if (memberId !== null) nextNodesByMemberId.set(memberId, node);
  }
  return { slackHoursById, criticalStepIds };
});

/** How long each open step can slip without moving the finish; in working hours for a work step. */
export function getSlackHoursById(project: Project, now: Instant): ReadonlyMap<string, number> {
  return runBackwardPass(project, now).slackHoursById;
}

/**
 * The open steps that decide the finish: those without slack, and those that a critical step starts
 * directly after. The second rule keeps the path unbroken across a delay step that ends on a day off.
 */
export function getCriticalStepIds(project: Project, now: Instant): ReadonlySet<string> {
  return runBackwardPass(project, now).criticalStepIds;
}
