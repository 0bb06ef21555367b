import fc from 'fast-check';
import {
  buildContext,
  buildMember,
  buildProject,
  buildSteps,
  MONDAY_0900,
} from '../../../test/support/builders';
import { deleteMember } from '../members/members';
import { findCurrentRecord, findStep } from '../model/lookups';
import { projectSchema } from '../model/project';
import { findInvariantViolation } from '../projects/invariants';
import { applyProjectInput } from '../projects/projectInput';
import { getSchedule } from '../schedule/getSchedule';
import { HOUR_MS, MINUTE_MS } from '../time';
import { correctStepTimes } from './correctTimes';
import { getReworkTargets, requestRework } from './rework';
import { addStep, deleteStep, updateStep } from './stepEdits';
import { finishStep, reopenStep, startStep } from './transitions';

const initialProject = buildProject({
  members: [buildMember()],
  steps: buildSteps('a:1 b:1:a w:1:a c:1:b+w d:1:w v:1:b e:1:v f:1:c+d', {
    a: { assigneeId: 'mina' },
    w: { kind: 'delay' },
    v: { kind: 'delay' },
  }),
});

function selectItem(items, index) {
  return items[index % items.length];
}

/** A step in `status` if there is one, so that most transitions succeed. */
function selectStepId(project, index, now, status) {
  const { steps } = getSchedule(project, now);
  const matchingSteps = steps.filter((entry) => entry.status === status);
  return (selectItem(matchingSteps, index) ?? selectItem(steps, index))?.step.id;
}

function createTransitionAction(transition, status) {
  return (project, [index], context) =>
    transition(project, selectStepId(project, index, context.now, status), context);
}

function createUpdateAction(buildInput) {
  return (project, [index, value], context) =>
    updateStep(
      project,
      selectStepId(project, index, context.now),
      buildInput(project, value, context.now),
      context,
    );
}

const ACTIONS = {
  start: createTransitionAction(startStep, 'ready'),
  finish: createTransitionAction(finishStep, 'in_progress'),
  reopen: createTransitionAction(reopenStep, 'done'),
  delete: createTransitionAction(deleteStep),
  setEstimate: createUpdateAction((_project, value) => ({ estHours: 1 + value })),
  setNotBefore: createUpdateAction((_project, value, now) => ({
    earliestStartAt: now + (value - 4) * HOUR_MS,
  })),
  setKind: createUpdateAction((_project, value) => ({
    kind: selectItem(['work', 'delay'], value),
    assigneeId: null,
  })),
  link: createUpdateAction((project, value, now) => ({
    predecessorIds: [selectStepId(project, value, now)],
  })),
  add: (project, [index, value], context) => {
    const predecessorIds = project.steps.slice(index, index + 2).map(({ id }) => id);
    const kind = selectItem(['work', 'delay'], value);
    return addStep(project, { kind, title: 'New', estHours: 1, predecessorIds }, context);
  },
  sendBack: (project, [index, value], context) => {
    const senderId = selectStepId(project, index, context.now, 'in_progress');
    const targetId = selectItem(getReworkTargets(project, senderId), value)?.id;
    return requestRework(project, { senderId, targetId, reason: 'Typo' }, context);
  },
  correctTimes: (project, [index, value], context) => {
    const stepId = selectStepId(project, index, context.now);
    const startedAt = context.now - value * HOUR_MS;
    const finishedAt = findStep(project, stepId)?.finishedAt ? context.now : null;
    return correctStepTimes(project, stepId, { startedAt, finishedAt }, context);
  },
  moveStart: (project, [, value], context) =>
    applyProjectInput(project, { startAt: context.now + (value - 4) * HOUR_MS }, context),
  deleteMember: (project) => deleteMember(project, 'mina'),
};

const actionsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom('start', 'finish') },
      { weight: 1, arbitrary: fc.constantFrom('sendBack', 'reopen') },
      { weight: 1, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    ),
    parameters: fc.tuple(fc.nat(8), fc.nat(8)),
    // A negative value sets the clock backwards.
    elapsedMinutes: fc.integer({ min: -60, max: 180 }),
  }),
  { maxLength: 60, size: 'max' },
);

/** Calls `checkProject` after each accepted action of seeded random sequences. */
function expectAfterEveryAction(checkProject) {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      let project = initialProject;
      let now = MONDAY_0900;
      for (const { name, parameters, elapsedMinutes } of actions) {
        now += elapsedMinutes * MINUTE_MS;
        const result = ACTIONS[name](project, parameters, buildContext(now));
        if (!result.ok) continue;
        project = result.value;
        checkProject(project);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
}

test('no action breaks an invariant', () => {
  expectAfterEveryAction((project) => expect(findInvariantViolation(project)).toBeNull());
});

test('every project matches the stored format, which has no negative hours', () => {
  expectAfterEveryAction((project) =>
    expect(projectSchema.safeParse(project).error).toBeUndefined(),
  );
});

test('a work step has a current record with its times exactly when it is done', () => {
  expectAfterEveryAction((project) => {
    const workSteps = project.steps.filter(({ kind }) => kind === 'work');

    expect(workSteps.map(({ id }) => findCurrentRecord(project, id)?.finishedAt ?? null)).toEqual(
      workSteps.map(({ finishedAt }) => finishedAt),
    );
  });
});
