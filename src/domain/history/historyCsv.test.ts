import Papa from 'papaparse';
import { buildProject, buildRunRecord } from '../../../test/support/builders';
import { formatHistoryCsv } from './historyCsv';

function formatRecord(fields) {
  return formatHistoryCsv([{ project: buildProject(), record: buildRunRecord(fields) }]);
}

function getRow(fields) {
  return Papa.parse(formatRecord(fields), { header: true }).data[0];
}

test('a row holds local times and decimal hours', () => {
  expect(getRow({ assigneeName: 'Mina', actualHours: 4 / 3, lateReason: 'Rain.' })).toEqual({
    Project: 'Launch',
    Step: 'A',
    Member: 'Mina',
    Started: '2027-01-11 09:00',
    Finished: '2027-01-11 10:00',
    'Planned hours': '1',
    'Actual hours': '1.33',
    'Difference hours': '0.33',
    'Waited hours': '0',
    Late: 'Yes',
    'Late reason': 'Rain.',
    'Sent back': 'No',
    'Send-back reason': '',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('%j stays text', (text) => {
  expect(getRow({ stepTitle: text, lateReason: text })).toMatchObject({
    Step: `'${text}`,
    'Late reason': `'${text}`,
  });
});

test('a negative difference stays a number', () => {
  expect(getRow({ actualHours: 0.5 })['Difference hours']).toBe('-0.5');
});

test('Korean text, commas and quotes survive', () => {
  const stepTitle = '초안 "검토", 2차 🎬';
  expect(getRow({ stepTitle }).Step).toBe(stepTitle);
});

test('the file starts with a byte-order mark', () => {
  expect(formatRecord({})).toMatch(/^\uFEFFProject,/);
});
