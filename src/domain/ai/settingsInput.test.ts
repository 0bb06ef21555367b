import { parseApiKey, parseModelId } from './settingsInput';

test('a key is trimmed', () => {
  expect(parseApiKey(' AQ.abc_123-x\n').value).toBe('AQ.abc_123-x');
});

test.each(['', '  ', 'two words', 'line\nbreak', 'clé', 'key\u200B'])(
  'refuses the key %j',
  (text) => {
    expect(parseApiKey(text).ok).toBe(false);
  },
);

test('a blank model id selects the default', () => {
  expect(parseModelId('  ').value).toBeNull();
});

test('a model id is trimmed', () => {
  expect(parseModelId(' gemini-3.5-flash-lite ').value).toBe('gemini-3.5-flash-lite');
});

test.each(['Gemini Flash', 'model?key=1', 'x'.repeat(101)])('refuses the model id %j', (text) => {
  expect(parseModelId(text).ok).toBe(false);
});
