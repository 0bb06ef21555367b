import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { fakeClaudeServer } from '../../dev/fakes/ai/fakeClaudeServer';
import { fakeGeminiServer } from '../../dev/fakes/ai/fakeGeminiServer';
import { setUpProvider } from './setUpProvider';

let server;

/** A real adapter on Node's `fetch`, with every request redirected to `handleRequest`. */
async function setUpLocalProvider(providerId, handleRequest, dependencies = {}) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  function fetchLocally(url, request) {
    const { pathname, search } = new URL(url);
    return fetch(`http://127.0.0.1:${server.address().port}${pathname}${search}`, request);
  }
  return setUpProvider(providerId, { fetch: fetchLocally, ...dependencies });
}

function writePartialBody(response, onWritten?) {
  response.writeHead(200, { 'content-type': 'application/json' });
  response.write('{"content":', onWritten);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe.each([
  ['gemini', fakeGeminiServer],
  ['claude', fakeClaudeServer],
])('%s over HTTP', (providerId, fakeServer) => {
  test('Korean text and emoji survive a round trip in a chunked body', async () => {
    const { sendMessage } = await setUpLocalProvider(providerId, async (request, response) => {
      const { method, headers, url } = request;
      const { status, body } = fakeServer.handleRequest(
        { method, headers, url: fakeServer.origin + url, body: await json(request) },
        (turnText) => JSON.parse(turnText).message,
      );
      response.writeHead(status);
      for (const byte of Buffer.from(JSON.stringify(body))) response.write(Buffer.of(byte));
      response.end();
    });

    expect((await sendMessage('견적 받기 🖨️')).value).toBe('견적 받기 🖨️');
  });

  test('a server that sends no headers times out', async () => {
    const { sendMessage } = await setUpLocalProvider(providerId, () => {}, { timeoutMs: 100 });

    expect((await sendMessage()).error).toEqual({ kind: 'timeout' });
  });

  test('a body that stalls after the headers times out', async () => {
    const { sendMessage } = await setUpLocalProvider(
      providerId,
      (_request, response) => writePartialBody(response),
      { timeoutMs: 300 },
    );

    expect((await sendMessage()).error).toEqual({ kind: 'timeout' });
  });

  test('a connection dropped before the headers is offline', async () => {
    const { sendMessage } = await setUpLocalProvider(providerId, ({ socket }) => socket.destroy());

    expect((await sendMessage()).error).toEqual({ kind: 'offline' });
  });

  test('a connection dropped inside the body is offline', async () => {
    const { sendMessage } = await setUpLocalProvider(providerId, ({ socket }, response) =>
      writePartialBody(response, () => socket.destroy()),
    );

    expect((await sendMessage()).error).toEqual({ kind: 'offline' });
  });

  test('an HTML error page is classified by its status', async () => {
    const { sendMessage } = await setUpLocalProvider(providerId, (_request, response) =>
      response.writeHead(502, { 'content-type': 'text/html' }).end('<h1>Bad Gateway</h1>'),
    );

    expect((await sendMessage()).error).toEqual({ kind: 'provider_unavailable' });
  });

  test('cancelling closes the connection', async () => {
    const controller = new AbortController();
    let connectionClosed;
    const { sendMessage } = await setUpLocalProvider(providerId, (_request, response) => {
      connectionClosed = once(response, 'close');
      controller.abort();
    });

    const result = await sendMessage('Plan a launch', { signal: controller.signal });
    await connectionClosed;

    expect(result.error).toEqual({ kind: 'cancelled' });
  });
});
