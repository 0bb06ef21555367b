import fc from 'fast-check';
import { buildProject, buildRunRecord, getJanuaryTime } from '../../../test/support/builders';
import { createTimeFormatter } from '../format/timeFormatter';
import { filterHistory, getHistoryTotals, getLatestEntries } from './historyEntries';
import { groupEntriesByPeriod } from './historyPeriods';
import { listRecordAssignees } from './recordAssignees';

const NO_FILTER = { projectId: null, assigneeNameKey: null };

function buildRun(id, recordFields) {
  return buildProject({ id, runRecords: recordFields.map((fields) => buildRunRecord(fields)) });
}

const PROJECTS = [
  buildRun('first', [
    { assigneeName: 'Mina', estHours: 2, actualHours: 3 },
    { assigneeName: 'Jun', estHours: 4, actualHours: 4 },
  ]),
  buildRun('second', [{ assigneeName: 'MINA', estHours: 1, actualHours: 0.5 }, {}]),
];

test.each([
  [{}, { recordCount: 4, lateCount: 1, estHours: 8, actualHours: 8.5 }],
  [{ projectId: 'first' }, { recordCount: 2, lateCount: 1, estHours: 6, actualHours: 7 }],
  [{ assigneeNameKey: 'mina' }, { recordCount: 2, lateCount: 1, estHours: 3, actualHours: 3.5 }],
  [
    { projectId: 'second', assigneeNameKey: 'jun' },
    { recordCount: 0, lateCount: 0, estHours: 0, actualHours: 0 },
  ],
])('totals follow the filter %j', (filter, expected) => {
  expect(getHistoryTotals(filterHistory(PROJECTS, { ...NO_FILTER, ...filter }))).toMatchObject(
    expected,
  );
});

test('a step done again after a rework request is planned once', () => {
  const rework = { requestedAt: 0, reason: 'No captions.' };
  const run = buildRun('run', [
    { estHours: 2, actualHours: 2, rework },
    { estHours: 2, actualHours: 0.5 },
  ]);
  expect(getHistoryTotals(filterHistory([run], NO_FILTER))).toMatchObject({
    repeatCount: 1,
    estHours: 2,
    actualHours: 2.5,
  });
});

test('the same name in two projects is one person', () => {
  expect(listRecordAssignees(PROJECTS).map(({ name }) => name)).toEqual(['Jun', 'Mina']);
});

test('a page equals the start of all records sorted latest first', () => {
  const instantsByProject = fc.array(fc.array(fc.nat(50), { maxLength: 6 }), { maxLength: 8 });
  fc.assert(
    fc.property(instantsByProject, fc.integer({ min: 1, max: 30 }), (instantLists, maxCount) => {
      const projects = instantLists.map((instants, index) =>
        buildRun(
          `run-${index}`,
          instants.map((finishedAt) => ({ finishedAt })),
        ),
      );
      const entries = getLatestEntries(filterHistory(projects, NO_FILTER), maxCount);
      const sortedInstants = instantLists.flat().sort((first, second) => second - first);
      expect(entries.map(({ record }) => record.finishedAt)).toEqual(
        sortedInstants.slice(0, maxCount),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [14, ['Today', 'Yesterday', 'Earlier this week', 'Last week', 'January 2027', 'December 2026']],
  [18, ['Last week', 'January 2027', 'December 2026']],
])('periods as seen on January %i', (today, expectedTitles) => {
  const formatter = createTimeFormatter({ languageTag: 'en-GB', uses24HourClock: true });
  const records = [14, 13, 12, 11, 4, 3, 0].map((day) => ({
    finishedAt: getJanuaryTime(day, '10:00'),
  }));
  const entries = getLatestEntries(filterHistory([buildRun('run', records)], NO_FILTER), 100);

  const periods = groupEntriesByPeriod(entries, getJanuaryTime(today, '12:00'), formatter);

  expect(periods.map(({ title }) => title)).toEqual(expectedTitles);
});
