import { getNextWorkingInstant } from '../calendar/workingTime';
import type { WorkCalendar } from '../model/project';
import type { Instant } from '../time';
import type { PlanNode } from './planNode';
import { PriorityQueue } from './priorityQueue';

interface Resource {
  freeAt: Instant;
  /** The member's steps that could start, in map order. */
  backlog: PriorityQueue<PlanNode>;
}

interface ResourceEvent {
  time: Instant;
  resource: Resource;
  /** The step that can start from `time`, or null for an attempt to take one from the backlog. */
  arrival: PlanNode | null;
}

/** Arrivals come first, so that every step that can start at one instant competes in map order. */
function compareEvents(left: ResourceEvent, right: ResourceEvent): number {
  return left.time - right.time || Number(left.arrival === null) - Number(right.arrival === null);
}

/** Gives each member one step at a time, as a discrete-event simulation. */
export function createResourceLeveler(calendar: WorkCalendar | null) {
  const resourcesByMemberId = new Map<string, Resource>();
  const events = new PriorityQueue(compareEvents);

  function getResource(memberId: string): Resource {
    const resource = resourcesByMemberId.get(memberId) ?? {
      freeAt: -Infinity,
      backlog: new PriorityQueue<PlanNode>((left, right) => left.index - right.index),
    };
    resourcesByMemberId.set(memberId, resource);
    return resource;
  }

  function reserveMember(memberId: string, until: Instant): void {
    const resource = getResource(memberId);
    resource.freeAt = Math.max(resource.freeAt, getNextWorkingInstant(calendar, until));
    events.push({ time: resource.freeAt, resource, arrival: null });
  }

  /** `earliestStart` must be a working instant. */
  function enqueueStep(memberId: string, node: PlanNode, earliestStart: Instant): void {
    events.push({ time: earliestStart, resource: getResource(memberId), arrival: node });
  }

  /** The enqueued step that starts first. The caller reserves its member before the next call. */
  function dequeueStep(): { node: PlanNode; start: Instant } | undefined {
    for (let event = events.pop(); event; event = events.pop()) {
      const { time, resource, arrival } = event;
      if (arrival) resource.backlog.push(arrival);
      if (resource.freeAt > time) continue;
      if (arrival) {
        events.push({ time, resource, arrival: null });
        continue;
      }
      const node = resource.backlog.pop();
      if (node) return { node, start: time };
    }
    return undefined;
  }

  return { reserveMember, enqueueStep, dequeueStep };
}
