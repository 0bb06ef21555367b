import { findMember } from '../model/lookups';
import type { Member, Project, Step } from '../model/project';
import type { Instant } from '../time';
import { getSchedule } from './getSchedule';
import type { ScheduledStep } from './types';

interface MemberOverlap {
  member: Member;
  /** In the order of their planned starts. */
  steps: [Step, Step];
}

/** The earliest pair of one member's open steps that overlap and that leveling would separate. */
export function findMemberOverlap(project: Project, now: Instant): MemberOverlap | null {
  if (project.resourceLeveling) return null;
  const openSteps = getSchedule(project, now)
    .steps.filter(({ status }) => status !== 'done')
    .sort((left, right) => left.plannedStart - right.plannedStart);
  const lastEndingByMemberId = new Map<string, ScheduledStep>();

  for (const current of openSteps) {
    const member = findMember(project, current.step.assigneeId);
    if (!member) continue;
    const previous = lastEndingByMemberId.get(member.id);
    if (previous && current.plannedStart < previous.expectedEnd) {
      const areBothStarted = previous.status === 'in_progress' && current.status === 'in_progress';
      if (!areBothStarted) return { member, steps: [previous.step, current.step] };
    }
    if (!previous || current.expectedEnd > previous.expectedEnd) {
      lastEndingByMemberId.set(member.id, current);
    }
  }
  return null;
}
