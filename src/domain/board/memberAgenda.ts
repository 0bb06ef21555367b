import { memoizeByIdentity } from '../memoize';
import type { Member, Project } from '../model/project';
import { getSchedule } from '../schedule/getSchedule';
import type { ScheduledStep, StepStatus } from '../schedule/types';
import { getNameKey } from '../text';
import type { Instant } from '../time';

export interface AgendaItem {
  project: Project;
  entry: ScheduledStep;
}

const indexMembersByNameKey = memoizeByIdentity(
  (members: Member[]) => new Map(members.map((member) => [getNameKey(member.name), member])),
);

/** One member for each name in `projects`: the same name in two projects is one person. */
export function getDistinctMembers(projects: readonly Project[]): Member[] {
  const membersByNameKey = new Map<string, Member>();
  for (const project of projects) {
    indexMembersByNameKey(project.members).forEach((member, nameKey) => {
      if (!membersByNameKey.has(nameKey)) membersByNameKey.set(nameKey, member);
    });
  }
  return [...membersByNameKey.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

/** One person's open steps across `projects`, by status, earliest planned start first. */
export function getMemberAgenda(projects: readonly Project[], memberName: string, now: Instant) {
  const nameKey = getNameKey(memberName);
  const items = projects
    .flatMap((project) => {
      const memberId = indexMembersByNameKey(project.members).get(nameKey)?.id;
      const hasOpenStep = project.steps.some(
        (step) => step.assigneeId === memberId && step.finishedAt === null,
      );
      if (!hasOpenStep) return [];
      return getSchedule(project, now)
        .steps.filter(({ step, status }) => step.assigneeId === memberId && status !== 'done')
        .map((entry): AgendaItem => ({ project, entry }));
    })
    .sort((first, second) => first.entry.plannedStart - second.entry.plannedStart);
  const filterItems = (status: StepStatus) => items.filter(({ entry }) => entry.status === status);
  return {
    inProgressItems: filterItems('in_progress'),
    readyItems: filterItems('ready'),
    waitingItems: filterItems('waiting'),
  };
}
