import {
  buildProject,
  buildSteps,
  MONDAY_0900,
  unwrapResult,
} from '../../../test/support/builders';
import { describePlanEffect, describeRemovedWork } from './describePlan';
import { planDraft } from './planDraft';

const project = buildProject({
  steps: buildSteps('a:1 b:2:a', { a: { startedAt: MONDAY_0900 } }),
  comments: [
    { id: 'c', stepId: 'a', authorId: null, authorName: null, text: 'Hi', createdAt: MONDAY_0900 },
  ],
});

function createPlan(steps, mode) {
  const storedStepIdsByDraftId = new Map([['s1', 'a']]);
  return unwrapResult(planDraft(project, { steps, storedStepIdsByDraftId }, mode, MONDAY_0900));
}

test.each([
  ['Adds 1 step after “B”', 'append', [{ title: 'C' }]],
  ['Adds 1 step alongside the current ones', 'append', [{ title: 'C', after: [] }]],
  ['Adds 1 step and removes 2', 'replace', [{ title: 'C' }]],
  ['Changes 1 step and removes 1', 'replace', [{ id: 's1', title: 'Renamed' }]],
])('describes the effect "%s"', (expectedText, mode, steps) => {
  expect(describePlanEffect(project, createPlan(steps, mode))).toBe(expectedText);
});

test('counts the removed steps, the started ones and their comments', () => {
  expect(describeRemovedWork(project, createPlan([{ title: 'C' }], 'replace'))).toMatch(
    /2 steps \(1 started or done\) and 1 comment/,
  );
});

test('needs no confirmation when only unstarted steps are removed', () => {
  expect(
    describeRemovedWork(project, createPlan([{ id: 's1', title: 'A' }], 'replace')),
  ).toBeNull();
});
