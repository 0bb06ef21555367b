import { API_KEY, setUpProvider } from '../../../test/ai/setUpProvider';
import { unwrapResult } from '../../../test/support/builders';
import { AI_PROVIDER_IDS } from '../../domain/model/settings';

afterEach(() => jest.useRealTimers());

describe.each(AI_PROVIDER_IDS)('%s', (providerId) => {
  test('send resolves to the reply text, without the thinking that precedes it', async () => {
    const { sendMessage } = setUpProvider(providerId);

    const replyText = unwrapResult(await sendMessage());

    expect(JSON.parse(replyText).steps).toHaveLength(3);
  });

  test('the key is sent in a header only', async () => {
    const { sendMessage, fetch } = setUpProvider(providerId);

    await sendMessage();

    const { headers, ...requestWithoutHeaders } = fetch.requests[0];
    expect(Object.values(headers)).toContain(API_KEY);
    expect(JSON.stringify(requestWithoutHeaders)).not.toContain(API_KEY);
  });

  test('a key that the provider echoes is redacted from the error', async () => {
    const { sendMessage, fetch } = setUpProvider(providerId);
    fetch.queuedResponses.push({ status: 403, body: { error: { message: `Bad: ${API_KEY}` } } });

    expect((await sendMessage()).error.providerMessage).toBe('Bad: [your key]');
  });

  test('no request is made without a key', async () => {
    const { sendMessage, fetch, secrets } = setUpProvider(providerId);
    secrets.apiKeys.clear();

    expect((await sendMessage()).error).toEqual({ kind: 'key_missing' });
    expect(fetch.requests).toEqual([]);
  });

  test('a network failure is offline', async () => {
    const { sendMessage } = setUpProvider(providerId);

    expect((await sendMessage('#offline')).error).toEqual({ kind: 'offline' });
  });

  test('a request times out at 30 s and not before', async () => {
    jest.useFakeTimers();
    const onSettled = jest.fn();
    setUpProvider(providerId).sendMessage('#timeout').then(onSettled);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onSettled).toHaveBeenCalledWith({ ok: false, error: { kind: 'timeout' } });
  });

  test('an abort by the caller is cancelled, not a timeout', async () => {
    jest.useFakeTimers();
    const controller = new AbortController();
    const result = setUpProvider(providerId).sendMessage('#timeout', { signal: controller.signal });

    await jest.advanceTimersByTimeAsync(1000);
    controller.abort();

    expect((await result).error).toEqual({ kind: 'cancelled' });
  });

  test('no request is made after an abort during the key lookup', async () => {
    const { sendMessage, fetch } = setUpProvider(providerId);
    const controller = new AbortController();

    const result = sendMessage('Plan a launch', { signal: controller.signal });
    controller.abort();
    await result;

    expect(fetch.requests).toEqual([]);
  });

  test('a model that the user chose is not substituted when it is unavailable', async () => {
    const { sendMessage, fetch } = setUpProvider(providerId);

    const result = await sendMessage('Plan a launch', { model: 'retired-model' });

    expect(result.error).toEqual({ kind: 'model_unavailable' });
    expect(fetch.requests).toHaveLength(1);
  });

  test.each(['rate-limit', 'billing', 'overloaded'])('%s is not retried', async (trigger) => {
    const { sendMessage, fetch } = setUpProvider(providerId);

    await sendMessage(`#${trigger}`);

    expect(fetch.requests).toHaveLength(1);
  });

  test.each([null, [], 'text', { candidates: 1, content: 1 }])(
    'a 200 with the body %j is an invalid response',
    async (body) => {
      const { sendMessage, fetch } = setUpProvider(providerId);
      fetch.queuedResponses.push({ status: 200, body });

      expect((await sendMessage()).error).toEqual({ kind: 'invalid_response' });
    },
  );

  test('testApiKey accepts a valid key with one GET that has no body', async () => {
    const { provider, fetch } = setUpProvider(providerId);

    expect((await provider.testApiKey()).ok).toBe(true);
    expect(fetch.requests).toMatchObject([{ method: 'GET', body: undefined }]);
  });

  test('testApiKey reports a rejected key', async () => {
    const { provider, secrets } = setUpProvider(providerId);
    secrets.apiKeys.set(providerId, 'invalid-key');

    expect((await provider.testApiKey()).error).toEqual({ kind: 'key_rejected' });
  });

  test('testApiKey does not accept a 200 with an HTML body', async () => {
    const { provider, fetch } = setUpProvider(providerId);
    fetch.queuedResponses.push({ status: 200, body: '<h1>Sign in to Wi-Fi</h1>' });

    expect((await provider.testApiKey()).error).toEqual({ kind: 'invalid_response' });
  });
});
