import { setUpProvider } from '../../../test/ai/setUpProvider';

const NOT_FOUND = { status: 404, body: { error: { type: 'not_found_error', message: 'model' } } };

function createMessageResponse(stopReason, texts) {
  const content = texts.map((text) => ({ type: 'text', text }));
  return { status: 200, body: { stop_reason: stopReason, content } };
}

test.each([
  ['400 credit balance', 'no-credit', { kind: 'billing_required' }],
  ['400 anthropic-workspace-id', 'workspace', { kind: 'workspace_required' }],
  ['400 prompt is too long', 'too-long', { kind: 'request_too_large' }],
  ['413 request_too_large', 'too-large', { kind: 'request_too_large' }],
  [
    'any other 400',
    'bad-request',
    { kind: 'invalid_request', providerMessage: expect.any(String) },
  ],
  ['401 authentication_error', 'invalid-key', { kind: 'key_rejected' }],
  ['402 billing_error', 'billing', { kind: 'billing_required' }],
  ['403', 'forbidden', { kind: 'key_rejected', providerMessage: 'Request not allowed.' }],
  ['404 not_found_error', 'no-model', { kind: 'model_unavailable' }],
  ['429 with retry-after', 'rate-limit', { kind: 'rate_limited', retryAfterSeconds: 40 }],
  ['429 spend limit', 'quota', { kind: 'rate_limited', quota: 'spending' }],
  ['500 api_error', 'server-error', { kind: 'provider_unavailable' }],
  ['529 overloaded_error', 'overloaded', { kind: 'provider_unavailable' }],
  ['200 without content', 'empty', { kind: 'invalid_response' }],
])('classifies %s', async (_response, trigger, expectedError) => {
  const { sendMessage } = setUpProvider('claude');

  expect((await sendMessage(`#${trigger}`)).error).toEqual(expectedError);
});

test.each([
  ['max_tokens', 'truncated'],
  ['model_context_window_exceeded', 'truncated'],
  ['refusal', 'refused'],
  ['schema_enforcement_failed', 'invalid_response'],
  ['stop_sequence', 'invalid_response'],
  ['tool_use', 'invalid_response'],
  ['pause_turn', 'invalid_response'],
])('stop_reason %s is %s even when text is present', async (stopReason, kind) => {
  const { sendMessage, fetch } = setUpProvider('claude');
  fetch.queuedResponses.push(createMessageResponse(stopReason, ['{}']));

  expect((await sendMessage()).error).toEqual({ kind });
});

test('the reply is the last text block', async () => {
  const { sendMessage, fetch } = setUpProvider('claude');
  fetch.queuedResponses.push(createMessageResponse('end_turn', ['first', 'last']));

  expect((await sendMessage()).value).toBe('last');
});

test('the request asks the default model for low effort', async () => {
  const { sendMessage, fetch } = setUpProvider('claude');

  await sendMessage();

  expect(fetch.requests[0].body).toMatchObject({
    model: 'claude-haiku-5-5',
    output_config: { effort: 'low' },
  });
});

test.each([
  ['the newest active Haiku', 'active', 'haiku-new'],
  ['a Sonnet when no Haiku is active', 'deprecated', 'sonnet'],
])('a retired default model falls back to %s', async (_description, lifecycle, expectedModel) => {
  const { sendMessage, fetch } = setUpProvider('claude');
  const data = [
    { id: 'opus', line: 'opus', lifecycle: 'active' },
    { id: 'sonnet', line: 'sonnet', lifecycle: 'active' },
    { id: 'haiku-new', line: 'haiku', lifecycle },
    { id: 'haiku-old', line: 'haiku', lifecycle },
  ];
  const reply = createMessageResponse('end_turn', ['{}']);
  fetch.queuedResponses.push(NOT_FOUND, { status: 200, body: { data } }, reply);

  expect((await sendMessage()).ok).toBe(true);
  expect(fetch.requests.at(-1).body.model).toBe(expectedModel);
});

test('a 400 that names effort is retried without it', async () => {
  const { sendMessage, fetch } = setUpProvider('claude');
  const error = { message: 'This model does not support the effort parameter.' };
  fetch.queuedResponses.push({ status: 400, body: { error } });

  expect((await sendMessage()).ok).toBe(true);
  expect(fetch.requests[1].body.output_config).not.toHaveProperty('effort');
});
