import { buildProject, buildSteps, unwrapResult } from '../../../test/support/builders';
import { buildMondayContext, runSteps } from '../../../test/support/stepActions';
import { findPendingRework } from './pendingRework';
import { requestRework } from './rework';

const inReview = runSteps(
  buildProject({ steps: buildSteps('a:1 b:1:a c:1:b') }),
  'a 09:00-10:00',
  'b 10:00-11:00',
  'c 11:00',
);
const request = { senderId: 'c', targetId: 'a', reason: 'Wrong logo' };
const project = unwrapResult(requestRework(inReview, request, buildMondayContext('12:00')));

test('the target of a rework request has its reason', () => {
  expect(findPendingRework(project, 'a').reason).toBe('Wrong logo');
});

test('a step that was reset along with the target has no pending rework', () => {
  expect(findPendingRework(project, 'b')).toBeUndefined();
});

test('finishing the target again ends the pending rework', () => {
  expect(findPendingRework(runSteps(project, 'a 12:00-13:00'), 'a')).toBeUndefined();
});
