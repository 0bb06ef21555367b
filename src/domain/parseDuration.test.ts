import fc from 'fast-check';
import { formatDuration } from './format/quantities';
import { parseDuration, parseEstimate } from './parseDuration';

const FUZZ_OPTIONS = { seed: 20270111, numRuns: 2000 };

test.each([
  ['2', 2],
  ['1.5', 1.5],
  ['0,5', 0.5],
  ['.5', 0.5],
  ['1:30', 1.5],
  ['01:30:00', 1.5],
  ['90m', 1.5],
  ['45 min', 0.75],
  ['1h 30m', 1.5],
  ['1h30', 1.5],
  ['2 hours', 2],
  ['  1,5 HRS ', 1.5],
  ['１．５', 1.5],
])('parses %j as %d hours', (text, expectedHours) => {
  expect(parseDuration(text)).toEqual({ ok: true, value: expectedHours });
});

test.each([
  '',
  'soon',
  '-1',
  '2 days',
  '1:75',
  '1 30',
  '1.2.3',
  '1e3',
  '0x10',
  '2-3',
  '1½',
  '2²',
  'h',
])('refuses %j with an example', (text) => {
  expect(parseDuration(text)).toEqual({ ok: false, error: expect.stringContaining('1h 30m') });
});

test('parses every formatted duration to the same minutes', () => {
  const property = fc.property(fc.nat(999 * 60), (minutes) => {
    expect(parseDuration(formatDuration(minutes / 60)).value * 60).toBeCloseTo(minutes);
  });

  fc.assert(property, FUZZ_OPTIONS);
});

test('returns an error or finite, non-negative hours for any text', () => {
  const token = fc.constantFrom(...'0159.,:- hm', 'hours', 'min', '9'.repeat(400));
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: token, maxLength: 6 }));
  const property = fc.property(text, (input) => {
    const result = parseDuration(input);
    return result.ok ? Number.isFinite(result.value) && result.value >= 0 : result.error !== '';
  });

  fc.assert(property, FUZZ_OPTIONS);
});

describe('parseEstimate', () => {
  test.each([
    ['90m', 1.5],
    ['3 days', 72],
    ['1,5d', 36],
    ['2 Weeks', 336],
  ])('parses %j as %d hours for a delay step', (text, expectedHours) => {
    expect(parseEstimate(text, 'delay').value).toBe(expectedHours);
  });

  test('refuses days for a work step', () => {
    expect(parseEstimate('3 days', 'work').ok).toBe(false);
  });

  test('gives days as an example for a delay step', () => {
    expect(parseEstimate('soon', 'delay').error).toContain('3 days');
  });
});
