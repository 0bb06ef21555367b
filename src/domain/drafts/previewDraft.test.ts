import {
  buildProject,
  buildSteps,
  MONDAY_0900,
  unwrapResult,
} from '../../../test/support/builders';
import { previewDraft } from './previewDraft';

const project = buildProject({ steps: buildSteps('a:1 b:2:a', { a: { startedAt: MONDAY_0900 } }) });
const storedStepIdsByDraftId = new Map([
  ['s1', 'a'],
  ['s2', 'b'],
]);

function previewSteps(steps) {
  return previewDraft(project, { steps, storedStepIdsByDraftId }, MONDAY_0900);
}

test('a revision marks its rows and lists removed steps last', () => {
  const { rows } = unwrapResult(previewSteps([{ id: 's1', title: 'A' }, { title: 'C' }]));

  expect(rows.map(({ title, mark }) => `${title} ${mark}`)).toEqual([
    'A unchanged',
    'C added',
    'B removed',
  ]);
});

test('a draft that keeps no stored step has no marks', () => {
  expect(unwrapResult(previewSteps([{ title: 'C' }])).rows).toMatchObject([{ mark: null }]);
});

test('a link to a stored step shows its title', () => {
  const { rows } = unwrapResult(previewSteps([{ title: 'C', after: ['s2'] }]));

  expect(rows[0].details).toBe('Unassigned · 1h · After B');
});

test('an error skips the rows that link to stored steps', () => {
  expect(
    previewSteps([
      { title: 'C', after: ['B'] },
      { title: 'D', after: ['Z'] },
    ]).error,
  ).toMatch(/^Step 2, “D”/);
});

test('a revision that only Append accepts says why', () => {
  const { warnings } = unwrapResult(
    previewSteps([{ title: 'C' }, { id: 's1', title: 'A', after: ['C'] }]),
  );

  expect(warnings).toEqual([expect.stringMatching(/^Only the new steps.*A has started/)]);
});
