import { getJanuaryTime, getMondayTime, MONDAY_0900 } from '../../../test/support/builders';
import { createTimeFormatter } from '../format/timeFormatter';
import { formatForecastInterval, formatProbability } from './formatForecast';

const formatter = createTimeFormatter({ languageTag: 'en-GB', uses24HourClock: true });

test.each([
  ['Likely 15:35 – 17:10', getMondayTime('15:31'), getMondayTime('17:08')],
  ['Likely today, 15:35', getMondayTime('15:31'), getMondayTime('15:34')],
  ['Likely tomorrow, 09:00 – 11:00', getJanuaryTime(12, '09:00'), getJanuaryTime(12, '11:00')],
  ['Likely Mon 22:00 – Tue 04:15', getMondayTime('22:00'), getJanuaryTime(12, '04:15')],
  ['Likely Sun 17 Jan – Mon 18 Jan', getJanuaryTime(17, '22:00'), getJanuaryTime(18, '04:15')],
  ['Likely tomorrow – Fri 15 Jan', getJanuaryTime(12, '10:00'), getJanuaryTime(15, '10:00')],
])('formats an interval as "%s"', (expected, start, end) => {
  expect(formatForecastInterval({ start, end }, MONDAY_0900, formatter)).toBe(expected);
});

test.each([
  [0, 'Under 5%'],
  [0.62, '60%'],
  [1, 'Over 95%'],
])('formats the probability %d as "%s"', (probability, expected) => {
  expect(formatProbability(probability)).toBe(expected);
});
