import fc from 'fast-check';
import { validateProjectName } from './projectInput';
import { suggestRunName } from './suggestRunName';

test.each([
  ['Episode 14', 'Episode 15'],
  ['Episode 009', 'Episode 010'],
  ['Batch 99', 'Batch 100'],
  ['Season 2, episode 3', 'Season 2, episode 4'],
  ['14화 편집', '15화 편집'],
  ['Kitchen', 'Kitchen 2'],
  ['Order 12345678901234567890', 'Order 12345678901234567890 2'],
])('"%s" is followed by "%s"', (name, expectedName) => {
  expect(suggestRunName(name, [name])).toBe(expectedName);
});

test('names in use are skipped, ignoring case', () => {
  expect(suggestRunName('Episode 14', ['episode 15', 'Episode 16'])).toBe('Episode 17');
});

test('a name at the length limit is shortened before the number, between emoji', () => {
  expect(suggestRunName('👩‍👩‍👧'.repeat(60), [])).toBe(`${'👩‍👩‍👧'.repeat(58)} 2`);
});

test('any valid name gives a valid name that is not in use', () => {
  const nameArbitrary = fc
    .string({
      unit: fc.constantFrom('a', '9', '0', ' ', '🎬'),
      minLength: 1,
      maxLength: 60,
      size: 'max',
    })
    .map((text) => text.trim().replace(/ +/g, ' '))
    .filter((name) => name !== '');

  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const namesInUse = [name, suggestRunName(name, [])];

      const suggestedName = suggestRunName(name, namesInUse);

      expect(namesInUse).not.toContain(suggestedName);
      expect(validateProjectName(suggestedName).value).toBe(suggestedName);
    }),
    { seed: 1, numRuns: 300 },
  );
});
