import {
  buildMember,
  buildProject,
  buildSteps,
  getMondayTime,
  unwrapResult,
} from '../../../test/support/builders';
import { buildMondayContext, runSteps } from '../../../test/support/stepActions';
import { describeHandoff } from './handoff';
import { finishStep } from './transitions';

const members = [buildMember({ name: 'Mina' }), buildMember({ name: 'Jun' })];
const MINA = { assigneeId: 'mina' };
const JUN = { assigneeId: 'jun' };
const DELAY = { kind: 'delay' };

function describeFinishOfA(notation, fieldsById, now = getMondayTime('10:00')) {
  const steps = buildSteps(notation, fieldsById);
  const previous = runSteps(buildProject({ members, steps }), 'a 09:00');
  const current = unwrapResult(finishStep(previous, 'a', buildMondayContext('10:00')));
  return describeHandoff(previous, current, 'a', now);
}

test.each([
  ['Handed to Mina: Review draft', 'a:1 b:1:a', { b: { ...MINA, title: 'Review draft' } }],
  ['Handed to Mina and Jun: B and C', 'a:1 b:1:a c:1:a', { b: MINA, c: JUN }],
  ['Handed to Mina: B and C', 'a:1 b:1:a c:1:a', { b: MINA, c: MINA }],
  ['B is ready but unassigned', 'a:1 b:1:a', {}],
  ['B, C and 2 more are ready but unassigned', 'a:1 b:1:a c:1:a d:1:a e:1:a', {}],
  ['Handed to Mina: B. C is ready but unassigned', 'a:1 b:1:a c:1:a', { b: MINA }],
  ['C still waits for B', 'a:1 b:1 c:1:a+b', { c: MINA }],
  ['Wait started: W (2 days)', 'a:1 w:48:a b:1:w', { w: DELAY, b: MINA }],
  ['Handed to Jun: B. Wait started: W (2h)', 'a:1 w:2:a b:1:a', { w: DELAY, b: JUN }],
  ['Step finished. 1 step to go', 'a:1 b:1', { b: MINA }],
  ['Project complete', 'a:1', {}],
])('says "%s"', (expectedMessage, notation, fieldsById) => {
  expect(describeFinishOfA(notation, fieldsById).message).toBe(expectedMessage);
});

test('lists only the work steps that became ready', () => {
  const { unblockedSteps } = describeFinishOfA('a:1 b:1 c:1:a d:1:a+b w:1:a', { w: DELAY });

  expect(unblockedSteps.map(({ id }) => id)).toEqual(['c']);
});

test('gives the same message when `now` precedes the Finish', () => {
  const { message } = describeFinishOfA('a:1 w:2:a', { w: DELAY }, getMondayTime('09:59'));

  expect(message).toBe('Wait started: W (2h)');
});

test('hands the work on when a delay step is ended early', () => {
  const steps = buildSteps('w:8 b:1:w', { w: DELAY, b: MINA });
  const previous = buildProject({ members, steps });
  const context = buildMondayContext('10:00');
  const current = unwrapResult(finishStep(previous, 'w', context));

  expect(describeHandoff(previous, current, 'w', context.now).message).toBe('Handed to Mina: B');
});
