import { convertToInstant, convertToWallTime } from './timeZone';

afterEach(() => jest.restoreAllMocks());

test('a repeated wall time gives its first occurrence', () => {
  const instant = convertToInstant('Europe/Berlin', Date.parse('2027-10-31T02:30Z'));

  expect(instant).toBe(Date.parse('2027-10-31T02:30+02:00'));
});

test('the offset is right on an engine that formats midnight as hour 24', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );
  const instant = Date.parse('2027-01-11T12:00Z');

  expect(convertToWallTime('Europe/London', instant)).toBe(instant);
});
