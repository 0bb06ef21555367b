import type { ChangeContext } from '../changeContext';
import { getNextMemberColor } from '../members/memberColors';
import { createProject, createStep } from '../model/factories';
import type { Member, Project, Step } from '../model/project';
import { BAKERY_NIGHT_SHIFT } from './bakeryNightShift';
import { KITCHEN_REFIT } from './kitchenRefit';
import type { ExampleProcess } from './types';
import { WEEKLY_VIDEO } from './weeklyVideo';

export const EXAMPLE_PROCESSES = [WEEKLY_VIDEO, KITCHEN_REFIT, BAKERY_NIGHT_SHIFT].map(
  (example) => ({ ...example, stepCount: example.steps.length }),
);

function createMembers(example: ExampleProcess, context: ChangeContext): Member[] {
  const members: Member[] = [];
  for (const name of example.memberNames) {
    members.push({ id: context.createId(), name, color: getNextMemberColor(members) });
  }
  return members;
}

function createSteps(example: ExampleProcess, members: Member[], context: ChangeContext): Step[] {
  const steps: Step[] = [];
  for (const { assignee, predecessorTitles, ...fields } of example.steps) {
    steps.push(
      createStep({
        ...fields,
        id: context.createId(),
        kind: assignee === null ? 'delay' : 'work',
        assigneeId: members.find(({ name }) => name === assignee)?.id ?? null,
        predecessorIds: predecessorTitles.flatMap(
          (title) => steps.find((step) => step.title === title)?.id ?? [],
        ),
      }),
    );
  }
  return steps;
}

/** An unstarted project that begins at `context.now`, with its working hours in `timeZone`. */
export function createExampleProject(
  example: ExampleProcess,
  context: ChangeContext,
  timeZone: string,
): Project {
  const members = createMembers(example, context);
  return createProject({
    id: context.createId(),
    name: example.name,
    description: example.summary,
    startAt: context.now,
    createdAt: context.now,
    calendar: example.workingHours && { ...example.workingHours, timeZone, daysOff: [] },
    resourceLeveling: example.resourceLeveling,
    members,
    steps: createSteps(example, members, context),
  });
}
