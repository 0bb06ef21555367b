import type { AiError } from '../../domain/ai/aiError';
import { buildPromptTurns } from '../../domain/ai/prompt';
import type { AiProviderId } from '../../domain/model/settings';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { AiProvider } from '../../services/aiProvider';
import type { SecretStore } from '../../services/secretStore';
import { claudeApi } from './claudeApi';
import { geminiApi } from './geminiApi';
import { createHttpClient, type HttpFetch, type RequestJson } from './httpClient';
import type { ProviderApi } from './providerApi';
import { requestReply } from './requestReply';

const DEFAULT_TIMEOUT_MS = 30_000;

interface AiDependencies {
  fetch: HttpFetch;
  secrets: SecretStore;
  /** Covers a whole operation: every request in it, and each response body. */
  timeoutMs?: number;
}

function redactApiKey(error: AiError, apiKey: string): AiError {
  return { ...error, providerMessage: error.providerMessage?.replaceAll(apiKey, '[your key]') };
}

function createAiProvider(
  providerId: AiProviderId,
  api: ProviderApi,
  { fetch, secrets, timeoutMs = DEFAULT_TIMEOUT_MS }: AiDependencies,
): AiProvider {
  /** Runs `operation` with the stored key, under the timeout and the caller's `signal`. */
  async function runOperation<Value>(
    operation: (requestJson: RequestJson) => Promise<Result<Value, AiError>>,
    signal?: AbortSignal,
  ): Promise<Result<Value, AiError>> {
    const apiKey = await secrets.getApiKey(providerId);
    if (apiKey === null) return createFailure({ kind: 'key_missing' });
    if (signal?.aborted) return createFailure({ kind: 'cancelled' });

    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    const result = await operation(
      createHttpClient(fetch, api.createHeaders(apiKey), controller.signal),
    );
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);

    // React Native's `fetch` ignores an abort's reason, so the two signals identify the cause.
    if (signal?.aborted) return createFailure({ kind: 'cancelled' });
    if (result.ok) return result;
    if (controller.signal.aborted) return createFailure({ kind: 'timeout' });
    return createFailure(redactApiKey(result.error, apiKey));
  }

  async function requestKeyTest(requestJson: RequestJson): Promise<Result<null, AiError>> {
    const response = await requestJson(api.keyTestUrl);
    if (!response.ok) return response;
    const { status, body } = response.value;
    if (status !== 200) return createFailure(api.parseError(response.value));
    return body === undefined ? createFailure({ kind: 'invalid_response' }) : createSuccess(null);
  }

  return {
    defaultModel: api.defaultModel,
    send(history, steps, { model, signal }) {
      const turns = buildPromptTurns(history, steps);
      return runOperation((requestJson) => requestReply(api, requestJson, turns, model), signal);
    },
    testApiKey: () => runOperation(requestKeyTest),
  };
}

export function createAiProviders(dependencies: AiDependencies): Record<AiProviderId, AiProvider> {
  return {
    gemini: createAiProvider('gemini', geminiApi, dependencies),
    claude: createAiProvider('claude', claudeApi, dependencies),
  };
}
