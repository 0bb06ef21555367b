import { getJanuaryTime, getMondayTime, MONDAY_0900 } from '../../../test/support/builders';
import {
  formatBytes,
  formatDuration,
  formatDurationDifference,
  formatElapsedTime,
  formatNameList,
} from './quantities';
import { createTimeFormatter } from './timeFormatter';

const britishFormatter = createTimeFormatter({ languageTag: 'en-GB', uses24HourClock: true });

test.each([
  [2.4166, '2h 25m'],
  [0.5, '30m'],
  [1.9999, '2h'],
  [0, '0m'],
])('%d hours read as %s', (hours, expected) => {
  expect(formatDuration(hours)).toBe(expected);
});

test.each([
  [1.25, '+1h 15m'],
  [-1 / 3, '−20m'],
  [-0.001, '0m'],
])('a difference of %d hours reads as %s', (hours, expected) => {
  expect(formatDurationDifference(hours)).toBe(expected);
});

test('elapsed time of two days or more reads in days', () => {
  expect([47, 70].map(formatElapsedTime)).toEqual(['47h', '3 days']);
});

test('byte counts read in the largest unit that fits', () => {
  expect([1, 2_400_000, 500_000_000].map(formatBytes)).toEqual(['1 byte', '2.4 MB', '500 MB']);
});

test('a long list of names ends with the number left out', () => {
  expect(formatNameList(['Jun', 'Sora', 'Mina', 'Theo'])).toBe('Jun, Sora and 2 more');
});

test.each([
  [getMondayTime('00:05'), 'Today, 00:05'],
  [getJanuaryTime(12, '15:50'), 'Tomorrow, 15:50'],
  [getJanuaryTime(20, '15:50'), 'Wed 20 Jan, 15:50'],
  [getJanuaryTime(-10, '15:50'), '21 Dec 2026, 15:50'],
])('the instant %d reads as %s', (instant, expected) => {
  expect(britishFormatter.formatDateTime(instant, MONDAY_0900)).toBe(expected);
});

test('the 12-hour setting wins over the locale', () => {
  const formatter = createTimeFormatter({ languageTag: 'en-GB', uses24HourClock: false });

  expect(formatter.formatTime(getMondayTime('15:50'))).toMatch(/^3:50\spm$/);
});
