import {
  buildMember,
  buildProject,
  buildSteps,
  getMondayTime,
  unwrapResult,
} from '../../../test/support/builders';
import { buildMondayContext, getScheduledStep, runSteps } from '../../../test/support/stepActions';
import { getSchedule } from '../schedule/getSchedule';
import { requestRework } from '../steps/rework';
import { getRecentHandoffs, getStepsToAnnounce, isRecentHandoff } from './recentHandoffs';

const project = buildProject({ steps: buildSteps('a:1 b:1 c:1:a+b d:1:c') });

function getHandoffs(source, time: string) {
  const now = getMondayTime(time);
  return getRecentHandoffs(source, getSchedule(source, now).steps, now);
}

test.each([
  ['10:14', true],
  ['10:15', false],
])('at %s, a hand-off made at 10:00 counts as recent: %s', (time, expected) => {
  const updatedProject = runSteps(project, 'a 09:00-10:00', 'b 09:00-10:00');

  expect(isRecentHandoff(getScheduledStep(updatedProject, 'c', time), getMondayTime(time))).toBe(
    expected,
  );
});

test('a first step is no hand-off', () => {
  expect(isRecentHandoff(getScheduledStep(project, 'a', '09:00'), getMondayTime('09:00'))).toBe(
    false,
  );
});

test('a step that was just sent back is a hand-off', () => {
  const inReview = runSteps(project, 'a 09:00-10:00', 'b 09:00-10:00', 'c 10:00');
  const request = { senderId: 'c', targetId: 'a', reason: 'Typo' };

  const sentBack = unwrapResult(requestRework(inReview, request, buildMondayContext('11:00')));

  expect(getHandoffs(sentBack, '11:00').map(({ step }) => step.id)).toEqual(['a']);
});

test('each assignee is told once, except the one who handed over', () => {
  const [jun, mina, sora] = ['jun', 'mina', 'sora'].map((assigneeId) => ({ assigneeId }));
  const fanOut = buildProject({
    members: ['Jun', 'Mina', 'Sora'].map((name) => buildMember({ name })),
    steps: buildSteps('a:1 b:1:a c:1:a d:1:a e:1:a', { a: jun, b: jun, c: mina, d: mina, e: sora }),
  });
  const handedOver = runSteps(fanOut, 'a 09:00-10:00');

  const entries = getStepsToAnnounce(handedOver, getHandoffs(handedOver, '10:00'));

  expect(entries.map(({ step }) => step.id)).toEqual(['c', 'e']);
});
