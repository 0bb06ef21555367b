import * as z from 'zod/mini';
import type { AiError } from '../../domain/ai/aiError';
import { REPLY_JSON_SCHEMA, SYSTEM_PROMPT, type ChatTurn } from '../../domain/ai/prompt';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { JsonResponse, RequestJson } from './httpClient';
import { classifyStatus, parseRetryDelay, type ProviderApi } from './providerApi';

const BASE_URL = 'https://api.anthropic.com/v1';
const MAX_OUTPUT_TOKENS = 8192;
const TRUNCATION_REASONS = ['max_tokens', 'model_context_window_exceeded'];
/** Cheapest first. */
const FALLBACK_MODEL_LINES = ['haiku', 'sonnet'];

const nullishString = z.nullish(z.string());

const replySchema = z.object({
  stop_reason: z.string(),
  content: z.array(z.object({ type: z.string(), text: nullishString })),
});

const errorSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.nullish(z.object({ error_code: nullishString })),
  }),
});

const modelListSchema = z.object({
  data: z.array(z.object({ id: z.string(), line: nullishString, lifecycle: nullishString })),
});

function createReplyRequest(model: string, turns: readonly ChatTurn[], useLowEffort: boolean) {
  return {
    url: `${BASE_URL}/messages`,
    body: {
      model,
      max_tokens: MAX_OUTPUT_TOKENS,
      system: SYSTEM_PROMPT,
      messages: turns.map(({ role, text }) => ({ role, content: text })),
      output_config: {
        format: { type: 'json_schema', schema: REPLY_JSON_SCHEMA },
        effort: useLowEffort ? 'low' : undefined,
      },
    },
  };
}

/** The newest active model of each fallback line; the API lists newest first. */
async function listFallbackModels(requestJson: RequestJson): Promise<string[]> {
  const response = await requestJson(`${BASE_URL}/models?limit=100`);
  if (!response.ok) return [];
  const models = modelListSchema.safeParse(response.value.body).data?.data ?? [];
  const activeModels = models.filter(({ lifecycle }) => lifecycle === 'active');
  return FALLBACK_MODEL_LINES.flatMap(
    (line) => activeModels.find((model) => model.line === line)?.id ?? [],
  );
}

function parseReply(body: unknown): Result<string, AiError> {
  const { stop_reason: stopReason = '', content = [] } = replySchema.safeParse(body).data ?? {};
  if (stopReason === 'refusal') return createFailure({ kind: 'refused' });
  if (TRUNCATION_REASONS.includes(stopReason)) return createFailure({ kind: 'truncated' });

  // Thinking blocks come first and hold no text.
  const text = content.filter(({ type }) => type === 'text').at(-1)?.text ?? '';
  const isComplete = stopReason === 'end_turn' && text.trim() !== '';
  return isComplete ? createSuccess(text) : createFailure({ kind: 'invalid_response' });
}

function parseError({ status, headers, body }: JsonResponse): AiError {
  const { message, details } = errorSchema.safeParse(body).data?.error ?? {};
  if (status === 400) {
    // Only the message tells these apart: all three are `invalid_request_error`.
    if (message?.includes('credit balance')) return { kind: 'billing_required' };
    if (message?.includes('anthropic-workspace-id')) return { kind: 'workspace_required' };
    if (message?.includes('prompt is too long')) return { kind: 'request_too_large' };
  }
  if (status !== 429) return classifyStatus(status, message);
  return {
    kind: 'rate_limited',
    retryAfterSeconds: parseRetryDelay(headers.get('retry-after')),
    quota: details?.error_code === 'enforced_spend_limit_reached' ? 'spending' : undefined,
  };
}

export const claudeApi: ProviderApi = {
  defaultModel: 'claude-haiku-5-5',
  keyTestUrl: `${BASE_URL}/models?limit=1`,
  effortErrorPattern: /effort/i,
  createHeaders: (apiKey) => ({ 'x-api-key': apiKey, 'anthropic-version': '2023-06-01' }),
  createReplyRequest,
  listFallbackModels,
  parseReply,
  parseError,
};
