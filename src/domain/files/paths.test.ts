import fc from 'fast-check';
import { createSafeFileName, getAttachmentPath } from './paths';

test.each([
  ['Launch plan', 'Launch plan.csv'],
  ['제품 출시 🚀', '제품 출시 🚀.csv'],
  ['Q1/Q2: 50% "done"?', 'Q1 Q2 50 done.csv'],
  ['../../settings', 'settings.csv'],
  ['line\nbreak...', 'line break.csv'],
  ['photo\u202egpj', 'photo gpj.csv'],
  ['///', 'Untitled.csv'],
])('createSafeFileName turns %j into %j', (text, expectedName) => {
  expect(createSafeFileName(text, 'csv')).toBe(expectedName);
});

test('any text becomes one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const name = createSafeFileName(text, 'abcdefghij');

      expect(name).toMatch(/^[^./\\][^/\\]*$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

test.each([
  ['IMG_0042.JPG', 'attachments/p/f.jpg'],
  ['archive.tar.gz', 'attachments/p/f.gz'],
  ['README', 'attachments/p/f'],
  ['.profile', 'attachments/p/f'],
  ['a.b/../../c', 'attachments/p/f'],
])('getAttachmentPath stores %j at %j', (fileName, expectedPath) => {
  expect(getAttachmentPath('p', 'f', fileName)).toBe(expectedPath);
});
