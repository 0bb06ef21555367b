import { describeAiError } from './describeAiError';

test.each([
  ['key_rejected', 'Key rejected'],
  ['rate_limited', 'Usage limit reached'],
  ['offline', 'No connection'],
  ['timeout', 'Timed out after 30 seconds'],
])('%s is titled "%s"', (kind, expectedTitle) => {
  expect(describeAiError({ kind }, 'gemini').title).toBe(expectedTitle);
});

test.each([
  [{}, 'Try again later.'],
  [{ retryAfterSeconds: 0.4 }, 'Try again in 1 second.'],
  [{ retryAfterSeconds: 65205, quota: 'daily' }, 'Today’s quota is used up. Try again in 18h 7m.'],
  [{ quota: 'spending' }, 'Raise the spending limit of your Anthropic account.'],
])('a rate limit with %j advises "%s"', (fields, expectedAdvice) => {
  expect(describeAiError({ kind: 'rate_limited', ...fields }, 'claude').advice).toBe(
    expectedAdvice,
  );
});

test('the advice quotes the provider message', () => {
  const error = { kind: 'invalid_request', providerMessage: 'Limit reached.' };

  expect(describeAiError(error, 'claude').advice).toContain('Anthropic says: “Limit reached.”');
});
