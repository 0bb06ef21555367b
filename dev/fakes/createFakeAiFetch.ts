import type { HttpFetch, HttpResponse } from '../../src/adapters/ai/httpClient';
import type { PromptStep } from '../../src/domain/ai/prompt';
import { createCannedReply, REPLY_TEXTS_BY_TRIGGER } from './ai/cannedReplies';
import { fakeClaudeServer } from './ai/fakeClaudeServer';
import { fakeGeminiServer } from './ai/fakeGeminiServer';
import type { FakeRequest, FakeResponse, FakeServer } from './ai/fakeServer';

export interface FakeAiFetch extends HttpFetch {
  /** Every request so far, with its body parsed. */
  requests: FakeRequest[];
  /** Answers the next requests, in order, ahead of any trigger. */
  queuedResponses: FakeResponse[];
}

const SERVERS = [fakeGeminiServer, fakeClaudeServer];

function parseFinalTurn(turnText: string): { message: string; currentSteps: PromptStep[] } {
  return JSON.parse(turnText);
}

/** The `#name` in the user's message, or else the API key itself. */
function getTrigger(server: FakeServer, request: FakeRequest): string {
  const turnText = server.getFinalTurnText(request);
  const tag = turnText && /#([a-z-]+)/.exec(parseFinalTurn(turnText).message)?.[1];
  return tag || request.headers[server.apiKeyHeader] || 'invalid-key';
}

function createResponse(server: FakeServer, request: FakeRequest, trigger: string): FakeResponse {
  if (trigger === 'offline') throw new TypeError('Network request failed');
  return (
    server.responsesByTrigger[trigger] ??
    server.handleRequest(request, (turnText) => {
      const { message, currentSteps } = parseFinalTurn(turnText);
      return REPLY_TEXTS_BY_TRIGGER[trigger] ?? createCannedReply(message, currentSteps);
    })
  );
}

function serializeResponse({ status, body, headers }: FakeResponse): HttpResponse {
  return {
    status,
    headers: { get: (name) => headers?.[name] ?? null },
    text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
  };
}

/** Rejects on abort. With an infinite `delayMs`, it settles in no other way. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
    if (delayMs === 0) resolve();
    else if (delayMs !== Infinity) setTimeout(resolve, delayMs);
  });
}

/** A `fetch` that answers as Gemini and Claude do. docs/ai.md lists the triggers. */
export function createFakeAiFetch({ latencyMs = 0 } = {}): FakeAiFetch {
  const requests: FakeRequest[] = [];
  const queuedResponses: FakeResponse[] = [];

  const fakeFetch: HttpFetch = async (url, { method, headers, body, signal }) => {
    const request = { url, method, headers, body: body && JSON.parse(body) };
    requests.push(request);
    const server = SERVERS.find(({ origin }) => url.startsWith(`${origin}/`));
    if (!server) throw new TypeError(`No fake server handles url "${url}".`);

    const trigger = getTrigger(server, request);
    await waitForDelay(trigger === 'timeout' ? Infinity : latencyMs, signal);
    return serializeResponse(queuedResponses.shift() ?? createResponse(server, request, trigger));
  };

  return Object.assign(fakeFetch, { requests, queuedResponses });
}
