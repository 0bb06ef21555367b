import type { AiError } from '../../domain/ai/aiError';
import type { ChatTurn } from '../../domain/ai/prompt';
import type { Result } from '../../domain/result';
import type { JsonResponse, RequestJson } from './httpClient';

/** One provider's wire format. Keys, timeouts and retries are in `createAiProviders`. */
export interface ProviderApi {
  defaultModel: string;
  /** An authenticated GET that generates no tokens. */
  keyTestUrl: string;
  /** Matches the message of a 400 from a model that does not accept the low-effort parameter. */
  effortErrorPattern: RegExp;
  createHeaders(apiKey: string): Record<string, string>;
  createReplyRequest(
    model: string,
    turns: readonly ChatTurn[],
    useLowEffort: boolean,
  ): { url: string; body: object };
  /** The models to try, in order, once `defaultModel` is retired. */
  listFallbackModels(requestJson: RequestJson): Promise<string[]>;
  /** Reads the body of a 200 response. */
  parseReply(body: unknown): Result<string, AiError>;
  /** Classifies any other response. */
  parseError(response: JsonResponse): AiError;
}

/** The error for a status whose meaning both providers share. */
export function classifyStatus(status: number, providerMessage: string | undefined): AiError {
  if (status === 401) return { kind: 'key_rejected' };
  if (status === 402) return { kind: 'billing_required' };
  if (status === 403) return { kind: 'key_rejected', providerMessage };
  if (status === 404) return { kind: 'model_unavailable' };
  if (status === 413) return { kind: 'request_too_large' };
  if (status === 429) return { kind: 'rate_limited' };
  if (status >= 500) return { kind: 'provider_unavailable' };
  return { kind: 'invalid_request', providerMessage };
}

/** Reads "30" or "30s". Undefined for anything else, such as an HTTP date. */
export function parseRetryDelay(text: string | null | undefined): number | undefined {
  const seconds = Number.parseFloat(text ?? '');
  return seconds > 0 ? seconds : undefined;
}
