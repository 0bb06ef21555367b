import type { AiError, AiErrorKind } from '../../domain/ai/aiError';
import type { ChatTurn } from '../../domain/ai/prompt';
import { createFailure, type Result } from '../../domain/result';
import type { RequestJson } from './httpClient';
import type { ProviderApi } from './providerApi';

type ReplyResult = Result<string, AiError>;

function getError(result: ReplyResult, kind: AiErrorKind): AiError | undefined {
  return !result.ok && result.error.kind === kind ? result.error : undefined;
}

/** Requests one reply. A `model` that the user chose is never substituted, since prices differ. */
export async function requestReply(
  api: ProviderApi,
  requestJson: RequestJson,
  turns: readonly ChatTurn[],
  model: string | null,
): Promise<ReplyResult> {
  async function postTurns(modelId: string, useLowEffort: boolean): Promise<ReplyResult> {
    const { url, body } = api.createReplyRequest(modelId, turns, useLowEffort);
    const response = await requestJson(url, body);
    if (!response.ok) return response;
    if (response.value.status !== 200) return createFailure(api.parseError(response.value));
    return api.parseReply(response.value.body);
  }

  async function tryModel(modelId: string): Promise<ReplyResult> {
    const result = await postTurns(modelId, true);
    const providerMessage = getError(result, 'invalid_request')?.providerMessage ?? '';
    return api.effortErrorPattern.test(providerMessage) ? postTurns(modelId, false) : result;
  }

  const result = await tryModel(model ?? api.defaultModel);
  if (model !== null || !getError(result, 'model_unavailable')) return result;

  for (const fallbackModel of await api.listFallbackModels(requestJson)) {
    const fallbackResult = await tryModel(fallbackModel);
    if (!getError(fallbackResult, 'model_unavailable')) return fallbackResult;
  }
  return result;
}
