import {
  buildMember,
  buildProject,
  buildSteps,
  getMondayTime,
  MONDAY_0900,
  unwrapResult,
} from '../../../test/support/builders';
import { planDraft } from './planDraft';

const NOW = getMondayTime('12:00');

function planSteps(steps, project = buildProject(), mode = 'replace') {
  return planDraft(project, { steps }, mode, NOW);
}

/** Plans an AI revision in which each stored step's draft id is its own id. */
function planRevision(project, steps, mode = 'replace') {
  const storedStepIdsByDraftId = new Map(project.steps.map(({ id }) => [id, id]));
  return planDraft(project, { steps, storedStepIdsByDraftId }, mode, NOW);
}

function getLastPredecessorTitles(result) {
  const steps = unwrapResult(result).steps.map(({ step }) => step);
  return steps.at(-1).predecessorIds.map((id) => steps.find((step) => step.id === id).title);
}

describe('references', () => {
  test.each([
    [
      'an id before a title',
      [
        { id: 'x', title: 'A' },
        { id: 'y', title: 'x' },
      ],
      'x',
      ['A'],
    ],
    ['a title in another case', [{ title: 'Write' }], ' WRITE ', ['Write']],
    ['a title with another apostrophe', [{ title: 'Jun’s cut' }], "Jun's cut", ['Jun’s cut']],
    ['a title before a row number', [{ title: 'A' }, { title: '1' }], '1', ['1']],
    ['row numbers', [{ title: 'A' }, { title: 'B' }], '1, 2', ['A', 'B']],
    [
      'a whole cell before its parts',
      [{ title: 'A' }, { title: 'B' }, { title: 'A, B' }],
      'A, B',
      ['A, B'],
    ],
    [
      'a title with a comma among others',
      [{ title: 'A, B' }, { title: 'C' }],
      'A, B; C',
      ['A, B', 'C'],
    ],
    ['a repeated reference once', [{ title: 'A' }], 'A;a;1;', ['A']],
    ['an id saved as a decimal', [{ id: '4', title: 'A' }], '4.0', ['A']],
  ])('resolves %s', (_name, steps, reference, expectedTitles) => {
    const result = planSteps([...steps, { title: 'Last', after: [reference] }]);

    expect(getLastPredecessorTitles(result)).toEqual(expectedTitles);
  });

  test('chains a step that omits `after`', () => {
    expect(getLastPredecessorTitles(planSteps([{ title: 'A' }, { title: 'B' }]))).toEqual(['A']);
  });

  test('gives a step with an empty `after` no predecessor', () => {
    expect(
      getLastPredecessorTitles(planSteps([{ title: 'A' }, { title: 'B', after: [] }])),
    ).toEqual([]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty draft', [], /no steps/],
    ['a missing title', [{ title: ' ', sourceRow: 4 }], /^Row 4 has no title/],
    [
      'an unknown reference',
      [{ title: 'A', after: ['Z'], sourceRow: 2 }],
      /^Row 2, “A”.*“Z”.*no such step/,
    ],
    [
      'a row number when there are ids',
      [
        { id: 'a', title: 'A' },
        { id: 'b', title: 'B', after: ['1'] },
      ],
      /no such step/,
    ],
    [
      'an ambiguous title',
      [{ title: 'A' }, { title: 'a' }, { title: 'B', after: ['A'] }],
      /^Step 3, “B”.*2 steps/,
    ],
    [
      'a duplicate id',
      [
        { id: '1', title: 'A' },
        { id: '1', title: 'B' },
      ],
      /^Step 2, “B”.*id “1”/,
    ],
    ['a self reference', [{ title: 'A', after: ['A'] }], /after itself/],
    [
      'a cycle, naming a row on it',
      [
        { title: 'A', after: ['B'] },
        { title: 'B', after: ['C'] },
        { title: 'C', after: ['B'] },
      ],
      /^Step 3, “C”.*“B”.*loop/,
    ],
    [
      '101 members',
      Array.from({ length: 101 }, (_, index) => ({ title: 'A', assignee: `M${index}` })),
      /up to 100 members/,
    ],
  ])('refuses %s', (_name, steps, expectedError) => {
    expect(planSteps(steps).error).toMatch(expectedError);
  });

  test('counts the stored steps against the limit for Append', () => {
    const project = buildProject({ steps: buildSteps('a:1') });

    expect(planSteps(Array(500).fill({ title: 'A' }), project, 'append').error).toMatch(
      /500 steps.*501/,
    );
  });
});

describe('adjustments', () => {
  test.each([
    [{}, { estHours: 1 }, 'No estimate, so 1h'],
    [{ estHours: 0 }, { estHours: 0.25 }, 'Raised to the minimum, 15m'],
    [{ estHours: 5000 }, { estHours: 999 }, 'Lowered to the maximum, 999h'],
    [
      { estHours: 1, title: '👩‍🔬'.repeat(81) },
      { title: '👩‍🔬'.repeat(80) },
      'Title cut to 80 characters',
    ],
    [{ estHours: 1, kind: 'delay', assignee: 'Jun' }, { kind: 'delay' }, 'A wait has no assignee'],
  ])('reports adjustment %#', (fields, expectedStep, expectedAdjustment) => {
    const [plannedStep] = unwrapResult(planSteps([{ title: 'A', ...fields }])).steps;

    expect(plannedStep).toMatchObject({ step: expectedStep, adjustments: [expectedAdjustment] });
  });

  test('lists each new member once, ignoring case', () => {
    const steps = ['MINA', 'Ravi', 'ravi'].map((assignee) => ({ title: 'A', assignee }));

    const plan = unwrapResult(planSteps(steps, buildProject({ members: [buildMember()] })));

    expect(plan.newMemberNames).toEqual(['Ravi']);
  });
});

describe('revisions', () => {
  const project = buildProject({
    steps: buildSteps('a:1 b:2:a c:3:b', {
      a: { startedAt: MONDAY_0900, finishedAt: getMondayTime('10:00') },
      b: { startedAt: getMondayTime('10:00') },
    }),
  });
  const [keptA, keptB, keptC] = project.steps.map(({ id, title }) => ({ id, title }));

  test('marks unchanged, changed and added steps', () => {
    const plan = unwrapResult(
      planRevision(project, [keptA, { ...keptB, estHours: 4 }, { title: 'D' }]),
    );

    expect(plan.steps).toMatchObject([
      { mark: 'unchanged' },
      { mark: 'changed', changes: ['Was 2h'] },
      { mark: 'added' },
    ]);
  });

  test('lists the steps that it removes', () => {
    expect(unwrapResult(planRevision(project, [keptA, keptB])).removedSteps).toEqual([
      project.steps[2],
    ]);
  });

  test('links a kept step past a removed predecessor', () => {
    expect(getLastPredecessorTitles(planRevision(project, [keptA, keptC]))).toEqual(['A']);
  });

  test('keeps the estimate of a done step', () => {
    expect(
      unwrapResult(planRevision(project, [{ ...keptA, estHours: 9 }])).steps[0].step.estHours,
    ).toBe(1);
  });

  test('keeps the kind of a started step', () => {
    expect(
      unwrapResult(planRevision(project, [{ ...keptB, kind: 'delay' }])).steps[0].step.kind,
    ).toBe('work');
  });

  test('refuses to give a started step an open predecessor', () => {
    const result = planRevision(project, [{ title: 'Brief' }, { ...keptB, after: ['Brief'] }]);

    expect(result.error).toMatch(/B has started.*Brief/);
  });

  test('refuses to link a started step to an elapsed delay step that becomes work', () => {
    const steps = buildSteps('w:1 b:1', { w: { kind: 'delay' }, b: { startedAt: MONDAY_0900 } });

    const result = planRevision(buildProject({ steps }), [
      { id: 'w', title: 'W', kind: 'work' },
      { id: 'b', title: 'B', after: ['w'] },
    ]);

    expect(result.error).toMatch(/B has started.*W/);
  });

  test('appends only the steps that are not stored', () => {
    const plan = unwrapResult(
      planRevision(project, [keptA, { title: 'D', after: ['a', 'c'] }], 'append'),
    );

    expect(plan.steps).toMatchObject([{ step: { title: 'D', predecessorIds: ['a', 'c'] } }]);
  });

  test('refuses to append a revision that adds no step', () => {
    expect(planRevision(project, [keptA], 'append').error).toMatch(/already on the map/);
  });
});
