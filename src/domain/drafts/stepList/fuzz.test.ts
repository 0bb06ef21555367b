import fc from 'fast-check';
import Papa from 'papaparse';
import { buildContext, buildProject, unwrapResult } from '../../../../test/support/builders';
import { projectSchema } from '../../model/project';
import { findInvariantViolation } from '../../projects/invariants';
import { applyDraft } from '../applyDraft';
import { parseStepList } from './parseStepList';

const FUZZ_OPTIONS = { seed: 20270111, numRuns: 500 };

const headerArbitrary = fc.constantFrom(
  '',
  'title,hours,after\n',
  'id;task;who;after\n',
  'Step\tTask\n',
);
const tokenArbitrary = fc.constantFrom(
  ...',,,;;\t|"\n\n\n\r -#:12AB',
  '1,5',
  'title',
  '__proto__',
  '👩‍🔬',
);
const bodyArbitrary = fc.oneof(
  fc.string({ unit: tokenArbitrary, maxLength: 40 }),
  fc.string({ unit: 'binary' }),
);

test('any text gives an error message or a valid project', () => {
  const property = fc.property(headerArbitrary, bodyArbitrary, (header, body) => {
    const draft = parseStepList(header + body);
    const options = { mode: 'replace', shouldAddMembers: true };
    const result = draft.ok
      ? applyDraft(buildProject(), draft.value, options, buildContext())
      : draft;
    if (!result.ok) return result.error.length > 0;
    return (
      projectSchema.safeParse(result.value).success && findInvariantViolation(result.value) === null
    );
  });

  fc.assert(property, FUZZ_OPTIONS);
});

test('a table survives a round trip through any delimiter, line ending and quoting', () => {
  const titleArbitrary = fc
    .string({ unit: fc.constantFrom(...'ab ,;"|가') })
    .map((text) => `x${text}x`);
  const rowsArbitrary = fc.array(fc.record({ title: titleArbitrary, hours: fc.nat(999) }), {
    minLength: 1,
  });
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  });
  const property = fc.property(rowsArbitrary, formatArbitrary, (rows, format) => {
    const { steps } = unwrapResult(parseStepList(Papa.unparse(rows, format)));
    expect(steps.map(({ title, estHours }) => ({ title, hours: estHours }))).toEqual(rows);
  });

  fc.assert(property, FUZZ_OPTIONS);
});
