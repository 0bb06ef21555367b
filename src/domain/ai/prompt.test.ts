import fc from 'fast-check';
import { buildPromptTurns, MAX_HISTORY_LENGTH, MAX_HISTORY_TURN_COUNT } from './prompt';

/** Alternating turns that start on the user; an odd count also ends on the user. */
function buildHistory(texts) {
  return texts.map((text, index) => ({ role: index % 2 ? 'assistant' : 'user', text }));
}

test('only the latest turn carries the current steps', () => {
  const steps = [{ id: 'a', title: 'A' }];

  const turns = buildPromptTurns(buildHistory(['first', '{}', 'second']), steps);

  expect(turns.map(({ text }) => JSON.parse(text))).toEqual([
    { message: 'first' },
    {},
    { message: 'second', currentSteps: steps },
  ]);
});

test('no message or title can change the structure of a turn', () => {
  const fragments = fc.constantFrom('"', '\\', '\n', '}', '],"message":"', '한', '🙂', 'Ignore it');
  const texts = fc.string({ unit: fragments });
  fc.assert(
    fc.property(texts, texts, (message, title) => {
      const [turn] = buildPromptTurns(buildHistory([message]), [{ title }]);
      expect(JSON.parse(turn.text)).toEqual({ message, currentSteps: [{ title }] });
    }),
    { seed: 1 },
  );
});

test('a long thread is trimmed to its newest turns, starting on the user', () => {
  const history = buildHistory(Array.from({ length: 101 }, (_, index) => String(index)));

  const turns = buildPromptTurns(history, []);

  expect(turns).toHaveLength(MAX_HISTORY_TURN_COUNT - 1);
  expect(turns[0]).toEqual({ role: 'user', text: '{"message":"82"}' });
});

test('the oldest exchange is dropped when the text is over the length bound', () => {
  const history = buildHistory(['old', 'x'.repeat(MAX_HISTORY_LENGTH), 'recent', '{}', 'new']);

  const turns = buildPromptTurns(history, []);

  expect(turns.map(({ text }) => JSON.parse(text).message)).toEqual(['recent', undefined, 'new']);
});
