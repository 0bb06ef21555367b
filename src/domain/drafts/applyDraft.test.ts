import {
  buildContext,
  buildMember,
  buildProject,
  buildRunRecord,
  buildSteps,
  getMondayTime,
  MONDAY_0900,
  unwrapResult,
} from '../../../test/support/builders';
import { getSchedule } from '../schedule/getSchedule';
import { HOUR_MS } from '../time';
import { applyDraft } from './applyDraft';

const NOW = getMondayTime('12:00');

const project = buildProject({
  members: [buildMember()],
  steps: buildSteps('a:1 b:2:a', {
    a: { startedAt: MONDAY_0900, finishedAt: getMondayTime('10:00') },
    b: { startedAt: getMondayTime('10:00'), assigneeId: 'mina', notes: 'Keep me' },
  }),
  runRecords: [buildRunRecord({ lateReason: 'Rain' })],
});

function applyToProject(draft, options = {}) {
  return unwrapResult(
    applyDraft(
      project,
      draft,
      { mode: 'replace', shouldAddMembers: true, ...options },
      buildContext(NOW),
    ),
  );
}

test('Replace leaves exactly the steps and links of the draft', () => {
  const { steps } = applyToProject({ steps: [{ title: 'X' }, { title: 'Y' }] });

  expect(steps).toMatchObject([
    { title: 'X', predecessorIds: [] },
    { title: 'Y', predecessorIds: [steps[0].id] },
  ]);
});

test('Replace keeps the records of removed steps', () => {
  expect(applyToProject({ steps: [{ title: 'X' }] }).runRecords).toMatchObject([
    { stepId: null, lateReason: 'Rain' },
  ]);
});

test('an id in a pasted list never matches a stored step', () => {
  expect(applyToProject({ steps: [{ id: 'a', title: 'A' }] }).steps[0].startedAt).toBeNull();
});

test('a kept step retains its progress and every omitted field', () => {
  const { steps } = applyToProject({
    steps: [
      { id: 's1', title: 'A' },
      { id: 's2', title: 'Renamed' },
    ],
    storedStepIdsByDraftId: new Map([
      ['s1', 'a'],
      ['s2', 'b'],
    ]),
  });

  expect(steps).toEqual([project.steps[0], { ...project.steps[1], title: 'Renamed' }]);
});

test('an added step begins its own lineage', () => {
  const [step] = applyToProject({ steps: [{ title: 'X' }] }).steps;

  expect(step.lineageId).toBe(step.id);
});

test('Append chains a plain list after the last step', () => {
  const { steps } = applyToProject({ steps: [{ title: 'X' }] }, { mode: 'append' });

  expect(steps).toMatchObject([{ id: 'a' }, { id: 'b' }, { title: 'X', predecessorIds: ['b'] }]);
});

test('Append links to a stored step by its title', () => {
  const { steps } = applyToProject({ steps: [{ title: 'X', after: ['A'] }] }, { mode: 'append' });

  expect(steps[2].predecessorIds).toEqual(['a']);
});

test('a confirmed new member is created and assigned', () => {
  const { members, steps } = applyToProject({ steps: [{ title: 'X', assignee: 'Ravi' }] });

  expect(members[1]).toMatchObject({ name: 'Ravi', id: steps[0].assigneeId });
});

test('a new member whose name is cut at a space is still assigned', () => {
  const assignee = `${'x'.repeat(39)} y`;

  const { steps, members } = applyToProject({ steps: [{ title: 'X', assignee }] });

  expect(steps[0].assigneeId).toBe(members.at(-1).id);
});

test('a declined new member leaves only their own steps unassigned', () => {
  const draft = {
    steps: [
      { title: 'X', assignee: 'Ravi' },
      { title: 'Y', assignee: 'mina' },
    ],
  };

  expect(applyToProject(draft, { shouldAddMembers: false })).toMatchObject({
    members: [{ name: 'Mina' }],
    steps: [{ assigneeId: null }, { assigneeId: 'mina' }],
  });
});

test('a chain of 500 steps is scheduled end to end', () => {
  const appliedProject = applyToProject({ steps: Array(500).fill({ title: 'X' }) });

  expect(getSchedule(appliedProject, NOW).expectedFinish).toBe(NOW + 500 * HOUR_MS);
});
