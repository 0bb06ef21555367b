import fc from 'fast-check';
import { parseReply } from './parseReply';

const STEP = { id: 'new-1', title: 'Collect quotes', assignee: 'Jun', estHours: 4, after: [] };
const REPLY = { message: 'Here is a draft.', steps: [STEP] };
const REPLY_JSON = JSON.stringify(REPLY);

function parseStep(step) {
  return parseReply(JSON.stringify({ steps: [step] })).steps[0];
}

test.each([
  ['bare', REPLY_JSON],
  ['in a code fence', `\`\`\`json\n${REPLY_JSON}\n\`\`\``],
  ['in an untagged fence after text with braces', `Use {this}:\n\`\`\`\n${REPLY_JSON}\n\`\`\``],
  ['between sentences', `Sure! ${REPLY_JSON} Anything else?`],
  ['after a byte-order mark', `\uFEFF${REPLY_JSON}`],
])('parses JSON that is %s', (_description, text) => {
  expect(parseReply(text)).toEqual(REPLY);
});

test('a code fence inside a JSON string is text', () => {
  expect(parseReply('{"message":"Use ```[]``` here"}').message).toBe('Use ```[]``` here');
});

test('a question has a message and no steps', () => {
  expect(parseReply('{"message":"Who?","steps":[]}')).toEqual({ message: 'Who?', steps: [] });
});

test('a top-level array is the step list', () => {
  expect(parseReply(JSON.stringify([STEP]))).toEqual({ message: '', steps: [STEP] });
});

test.each([
  ['an id alone', { id: 'a' }, { id: 'a' }],
  ['a title without an id', { title: 'A', after: ['B'] }, { title: 'A', after: ['B'] }],
  ['numeric ids', { id: 2, after: [1] }, { id: '2', after: ['1'] }],
  ['a duration in text', { id: 'a', estHours: '90m' }, { id: 'a', estHours: 1.5 }],
  ['an unreadable duration as omitted', { id: 'a', estHours: 'soon' }, { id: 'a' }],
  ['isDelay as the kind', { id: 'a', isDelay: true }, { id: 'a', kind: 'delay' }],
  ['a null assignee as unassigned', { id: 'a', assignee: null }, { id: 'a', assignee: null }],
  ['other nulls as omitted', { id: 'a', title: null, estHours: null, after: null }, { id: 'a' }],
  ['no unrequested field', { id: 'a', notes: 'Overwritten' }, { id: 'a' }],
])('reads %s', (_description, step, expectedStep) => {
  expect(parseStep(step)).toEqual(expectedStep);
});

test.each([
  '',
  'First collect quotes.',
  'null',
  '{}',
  '{"message":" ","steps":[]}',
  '{"message":"Here","steps":"none"}',
  '{"message":"Here","steps":[{}]}',
  '{"message":"Here","steps":[{"title":7}]}',
])('%j is unparseable', (text) => {
  expect(parseReply(text)).toBeNull();
});

test('a reply cut at any index is unparseable', () => {
  const prefixes = [...REPLY_JSON].map((_, index) => REPLY_JSON.slice(0, index));

  expect(prefixes.filter((prefix) => parseReply(prefix) !== null)).toEqual([]);
});

test('arbitrary text never throws', () => {
  const fragments = fc.constantFrom('{', '}', '[', ']', '"', '```', 'json', '"steps":', ',', '1');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: fragments }), fc.json()), (text) => {
      expect(() => parseReply(text)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
