import { buildProject, buildRunRecord } from '../../../test/support/builders';
import { setLateReason } from './lateReason';

const project = buildProject({
  runRecords: [buildRunRecord({ id: 'record', lateReason: 'Rain' })],
});

test('stores the trimmed reason on the record', () => {
  expect(setLateReason(project, 'record', ' Power cut\n').value.runRecords[0].lateReason).toBe(
    'Power cut',
  );
});

test('blank text removes the reason', () => {
  expect(setLateReason(project, 'record', ' ').value.runRecords[0].lateReason).toBeNull();
});

test('refuses a reason over the length limit', () => {
  expect(setLateReason(project, 'record', 'x'.repeat(1001)).error).toMatch('1000 characters');
});

test('refuses a withdrawn record', () => {
  expect(setLateReason(project, 'missing', 'Rain').error).toMatch('no longer finished');
});
