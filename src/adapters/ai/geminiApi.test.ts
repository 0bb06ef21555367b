import { setUpProvider } from '../../../test/ai/setUpProvider';

const NOT_FOUND = { status: 404, body: { error: { status: 'NOT_FOUND' } } };

function getRequestedModels(fetch) {
  return fetch.requests.map(({ url }) => /models\/(.+):generateContent$/.exec(url)[1]);
}

test.each([
  ['400 API_KEY_INVALID', 'invalid-key', { kind: 'key_rejected' }],
  ['401 UNAUTHENTICATED', 'old-key', { kind: 'key_rejected' }],
  ['403', 'forbidden', { kind: 'key_rejected', providerMessage: expect.any(String) }],
  ['400 FAILED_PRECONDITION', 'region', { kind: 'region_unsupported' }],
  [
    'any other 400',
    'bad-request',
    { kind: 'invalid_request', providerMessage: expect.any(String) },
  ],
  ['402 RESOURCE_EXHAUSTED', 'billing', { kind: 'billing_required' }],
  ['404 NOT_FOUND', 'no-model', { kind: 'model_unavailable' }],
  ['429 per minute', 'rate-limit', { kind: 'rate_limited', retryAfterSeconds: 40 }],
  ['429 per day', 'quota', { kind: 'rate_limited', retryAfterSeconds: 65205, quota: 'daily' }],
  ['500 INTERNAL', 'server-error', { kind: 'provider_unavailable' }],
  ['503 UNAVAILABLE', 'overloaded', { kind: 'provider_unavailable' }],
  ['504 DEADLINE_EXCEEDED', 'deadline', { kind: 'provider_unavailable' }],
  ['200 with a blockReason', 'blocked', { kind: 'refused' }],
  ['200 without parts', 'empty', { kind: 'invalid_response' }],
])('classifies %s', async (_response, trigger, expectedError) => {
  const { sendMessage } = setUpProvider('gemini');

  expect((await sendMessage(`#${trigger}`)).error).toEqual(expectedError);
});

test.each([
  ['MAX_TOKENS', 'truncated'],
  ['CONTINUATION', 'truncated'],
  ['SAFETY', 'refused'],
  ['RECITATION', 'refused'],
  ['LANGUAGE', 'refused'],
  ['BLOCKLIST', 'refused'],
  ['PROHIBITED_CONTENT', 'refused'],
  ['SPII', 'refused'],
  ['ESCALATION', 'refused'],
  ['PUP_LIMITED_DISABLED', 'refused'],
  ['MALFORMED_RESPONSE', 'invalid_response'],
  ['UNKNOWN_FUTURE_REASON', 'invalid_response'],
])('finishReason %s is %s even when text is present', async (finishReason, kind) => {
  const { sendMessage, fetch } = setUpProvider('gemini');
  const candidate = { finishReason, content: { parts: [{ text: '{}' }] } };
  fetch.queuedResponses.push({ status: 200, body: { candidates: [candidate] } });

  expect((await sendMessage()).error).toEqual({ kind });
});

test('the request asks for low thinking and no logging', async () => {
  const { sendMessage, fetch } = setUpProvider('gemini');

  await sendMessage();

  expect(fetch.requests[0].body).toMatchObject({
    store: false,
    generationConfig: { thinkingConfig: { thinkingLevel: 'LOW' } },
  });
});

test('the assistant role is sent as "model"', async () => {
  const { provider, fetch } = setUpProvider('gemini');
  const history = ['user', 'assistant', 'user'].map((role) => ({ role, text: 'text' }));

  await provider.send(history, [], { model: null });

  expect(fetch.requests[0].body.contents.map(({ role }) => role)).toEqual([
    'user',
    'model',
    'user',
  ]);
});

test('a retired default model falls back to the alias, then to gemini-helium', async () => {
  const { sendMessage, fetch } = setUpProvider('gemini');
  fetch.queuedResponses.push(NOT_FOUND, NOT_FOUND);

  expect((await sendMessage()).ok).toBe(true);
  expect(getRequestedModels(fetch)).toEqual([
    'gemini-3.5-flash-lite',
    'gemini-flash-lite-latest',
    'gemini-helium',
  ]);
});

test('a model id may have the "models/" prefix', async () => {
  const { sendMessage, fetch } = setUpProvider('gemini');

  await sendMessage('Plan a launch', { model: 'models/gemini-helium' });

  expect(getRequestedModels(fetch)).toEqual(['gemini-helium']);
});

test('a 400 that names the thinking level is retried without thinkingConfig', async () => {
  const { sendMessage, fetch } = setUpProvider('gemini');
  const error = { status: 'INVALID_ARGUMENT', message: 'Thinking level LOW is not supported.' };
  fetch.queuedResponses.push({ status: 400, body: { error } });

  expect((await sendMessage()).ok).toBe(true);
  expect(fetch.requests[1].body.generationConfig).not.toHaveProperty('thinkingConfig');
});
