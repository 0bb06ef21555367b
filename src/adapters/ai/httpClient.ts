import type { AiError } from '../../domain/ai/aiError';
import { parseJson } from '../../domain/ai/parseJson';
import { createFailure, createSuccess, type Result } from '../../domain/result';

export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** The part of `fetch` that the adapters use. */
export type HttpFetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;

export interface JsonResponse {
  status: number;
  headers: HttpResponse['headers'];
  /** Undefined when the body is not JSON, as on a proxy's error page. */
  body: unknown;
}

/** Sends a POST when `body` is given and a GET otherwise. Fails only when no response arrives. */
export type RequestJson = (url: string, body?: object) => Promise<Result<JsonResponse, AiError>>;

export function createHttpClient(
  fetch: HttpFetch,
  headers: Record<string, string>,
  signal: AbortSignal,
): RequestJson {
  return async (url, body) => {
    const request: HttpRequest = {
      method: body ? 'POST' : 'GET',
      // `no-store` keeps the request, whose headers hold the key, out of the system's HTTP cache.
      headers: { ...headers, 'content-type': 'application/json', 'cache-control': 'no-store' },
      body: JSON.stringify(body),
      signal,
    };
    try {
      const response = await fetch(url, request);
      const text = await response.text();
      return createSuccess({
        status: response.status,
        headers: response.headers,
        body: parseJson(text),
      });
    } catch {
      // The exception is dropped: its text can quote the request headers.
      return createFailure<AiError>({ kind: 'offline' });
    }
  };
}
