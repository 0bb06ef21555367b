import * as z from 'zod/mini';
import type { FakeResponse, FakeServer } from './fakeServer';

const ORIGIN = 'https://generativelanguage.googleapis.com';
const MODELS = ['gemini-3.5-flash-lite', 'gemini-flash-lite-latest', 'gemini-helium'];

const partsSchema = z.array(z.strictObject({ text: z.string().check(z.minLength(1)) }));

const requestSchema = z.strictObject({
  systemInstruction: z.strictObject({ parts: partsSchema }),
  contents: z
    .array(z.strictObject({ role: z.enum(['user', 'model']), parts: partsSchema }))
    .check(z.refine((turns) => turns.at(-1)?.role === 'user', 'The final role must be "user".')),
  generationConfig: z.strictObject({
    responseMimeType: z.literal('application/json'),
    responseJsonSchema: z.looseObject({ type: z.literal('object') }),
    thinkingConfig: z.optional(z.strictObject({ thinkingLevel: z.enum(['LOW', 'HIGH']) })),
  }),
  store: z.optional(z.boolean()),
});

function createError(code: number, status: string, message: string, details?: object[]) {
  return { status: code, body: { error: { code, message, status, details } } };
}

function createDetail(type: string, fields: object) {
  return { '@type': `type.googleapis.com/google.rpc.${type}`, ...fields };
}

function createQuotaError(quotaId: string, retryDelay: string) {
  return createError(429, 'RESOURCE_EXHAUSTED', 'You exceeded your current quota.', [
    createDetail('QuotaFailure', { violations: [{ quotaId }] }),
    createDetail('RetryInfo', { retryDelay }),
  ]);
}

/** Splits `text` over two parts that follow a thought, so that reading only `parts[0]` fails. */
function createReply(finishReason: string, text: string): FakeResponse {
  const parts = [
    { text: 'Planning the steps.', thought: true },
    { text: text.slice(0, 8) },
    { text: text.slice(8), thoughtSignature: 'c2lnbmF0dXJl' },
  ];
  return {
    status: 200,
    body: { candidates: [{ content: { role: 'model', parts }, finishReason }] },
  };
}

const MODEL_NOT_FOUND = createError(404, 'NOT_FOUND', 'This model is no longer available.');

export const fakeGeminiServer: FakeServer = {
  origin: ORIGIN,
  apiKeyHeader: 'x-goog-api-key',

  responsesByTrigger: {
    'invalid-key': createError(400, 'INVALID_ARGUMENT', 'API key not valid.', [
      createDetail('ErrorInfo', { reason: 'API_KEY_INVALID', domain: 'googleapis.com' }),
    ]),
    'old-key': createError(401, 'UNAUTHENTICATED', 'Expected OAuth 2 access token.', [
      createDetail('ErrorInfo', { reason: 'ACCESS_TOKEN_TYPE_UNSUPPORTED' }),
    ]),
    forbidden: createError(403, 'PERMISSION_DENIED', 'The caller does not have permission.'),
    region: createError(400, 'FAILED_PRECONDITION', 'User location is not supported.'),
    'bad-request': createError(400, 'INVALID_ARGUMENT', 'Request contains an invalid argument.'),
    billing: createError(402, 'RESOURCE_EXHAUSTED', 'Your prepayment credits are depleted.'),
    'no-model': MODEL_NOT_FOUND,
    'rate-limit': createQuotaError('GenerateRequestsPerMinutePerProjectPerModel-FreeTier', '40s'),
    quota: createQuotaError('GenerateRequestsPerDayPerProjectPerModel-FreeTier', '65205s'),
    'server-error': createError(500, 'INTERNAL', 'An internal error has occurred.'),
    overloaded: createError(503, 'UNAVAILABLE', 'The model is overloaded.'),
    deadline: createError(504, 'DEADLINE_EXCEEDED', 'The deadline expired.'),
    blocked: { status: 200, body: { promptFeedback: { blockReason: 'PROHIBITED_CONTENT' } } },
    refused: { status: 200, body: { candidates: [{ finishReason: 'SAFETY' }] } },
    truncated: createReply('MAX_TOKENS', '{"message":"Here is'),
    empty: { status: 200, body: { candidates: [{ content: {}, finishReason: 'STOP' }] } },
  },

  getFinalTurnText: ({ body }) =>
    requestSchema.safeParse(body).data?.contents.at(-1)?.parts[0]?.text,

  handleRequest(request, createReplyText) {
    const route = `${request.method} ${request.url.slice(ORIGIN.length)}`;
    if (/^GET \/v1beta\/models(\?pageSize=\d+)?$/.test(route)) {
      return { status: 200, body: { models: MODELS.map((id) => ({ name: `models/${id}` })) } };
    }
    const model = /^POST \/v1beta\/models\/([^/:]+):generateContent$/.exec(route)?.[1];
    if (!model || !MODELS.includes(model)) return MODEL_NOT_FOUND;

    const { error } = requestSchema.safeParse(request.body);
    if (error) return createError(400, 'INVALID_ARGUMENT', z.prettifyError(error));
    return createReply('STOP', createReplyText(this.getFinalTurnText(request) ?? ''));
  },
};
