import * as z from 'zod/mini';
import type { AiError } from '../../domain/ai/aiError';
import { REPLY_JSON_SCHEMA, SYSTEM_PROMPT, type ChatTurn } from '../../domain/ai/prompt';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { JsonResponse } from './httpClient';
import { classifyStatus, parseRetryDelay, type ProviderApi } from './providerApi';

const MODELS_URL = 'https://generativelanguage.googleapis.com/v1beta/models';

const TRUNCATION_REASONS = ['MAX_TOKENS', 'CONTINUATION'];
const REFUSAL_REASONS = [
  'SAFETY',
  'RECITATION',
  'LANGUAGE',
  'BLOCKLIST',
  'PROHIBITED_CONTENT',
  'SPII',
  'ESCALATION',
  'PUP_LIMITED_DISABLED',
];

const optionalString = z.optional(z.string());

const partSchema = z.object({ text: optionalString, thought: z.optional(z.boolean()) });

const candidateSchema = z.object({
  finishReason: optionalString,
  content: z.optional(z.object({ parts: z.optional(z.array(partSchema)) })),
});

const replySchema = z.object({
  promptFeedback: z.optional(z.object({ blockReason: optionalString })),
  candidates: z.optional(z.array(candidateSchema)),
});

const errorDetailSchema = z.object({
  reason: optionalString,
  retryDelay: optionalString,
  violations: z.optional(z.array(z.object({ quotaId: optionalString }))),
});

const errorSchema = z.object({
  error: z.object({
    message: optionalString,
    status: optionalString,
    details: z.optional(z.array(errorDetailSchema)),
  }),
});

function createReplyRequest(model: string, turns: readonly ChatTurn[], useLowEffort: boolean) {
  // Google's model list prefixes each id, so a pasted id may carry the prefix.
  const modelId = encodeURIComponent(model.replace(/^models\//, ''));
  return {
    url: `${MODELS_URL}/${modelId}:generateContent`,
    body: {
      systemInstruction: { parts: [{ text: SYSTEM_PROMPT }] },
      contents: turns.map(({ role, text }) => ({
        role: role === 'assistant' ? 'model' : 'user',
        parts: [{ text }],
      })),
      generationConfig: {
        responseMimeType: 'application/json',
        responseJsonSchema: REPLY_JSON_SCHEMA,
        thinkingConfig: useLowEffort ? { thinkingLevel: 'LOW' } : undefined,
      },
      // Overrides request logging, which is on by default in paid projects.
      store: false,
    },
  };
}

function parseReply(body: unknown): Result<string, AiError> {
  const reply = replySchema.safeParse(body).data;
  const { finishReason = '', content } = reply?.candidates?.[0] ?? {};
  if (reply?.promptFeedback?.blockReason || REFUSAL_REASONS.includes(finishReason)) {
    return createFailure({ kind: 'refused' });
  }
  if (TRUNCATION_REASONS.includes(finishReason)) return createFailure({ kind: 'truncated' });

  const text = (content?.parts ?? []).map((part) => (part.thought ? '' : part.text)).join('');
  const isComplete = finishReason === 'STOP' && text.trim() !== '';
  return isComplete ? createSuccess(text) : createFailure({ kind: 'invalid_response' });
}

function parseError({ status, body }: JsonResponse): AiError {
  const error = errorSchema.safeParse(body).data?.error;
  const details = error?.details ?? [];
  // Gemini reports an invalid key with status 400.
  if (details.some(({ reason }) => reason === 'API_KEY_INVALID')) return { kind: 'key_rejected' };
  if (error?.status === 'FAILED_PRECONDITION') return { kind: 'region_unsupported' };
  if (status !== 429) return classifyStatus(status, error?.message);

  const violations = details.flatMap((detail) => detail.violations ?? []);
  return {
    kind: 'rate_limited',
    retryAfterSeconds: parseRetryDelay(details.find(({ retryDelay }) => retryDelay)?.retryDelay),
    quota: violations.some(({ quotaId }) => quotaId?.includes('PerDay')) ? 'daily' : undefined,
  };
}

export const geminiApi: ProviderApi = {
  defaultModel: 'gemini-3.5-flash-lite',
  keyTestUrl: `${MODELS_URL}?pageSize=1`,
  effortErrorPattern: /thinking/i,
  createHeaders: (apiKey) => ({ 'x-goog-api-key': apiKey }),
  createReplyRequest,
  listFallbackModels: async () => ['gemini-flash-lite-latest', 'gemini-helium'],
  parseReply,
  parseError,
};
