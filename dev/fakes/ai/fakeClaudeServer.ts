import * as z from 'zod/mini';
import type { FakeResponse, FakeServer } from './fakeServer';

const ORIGIN = 'https://api.anthropic.com';
const MODELS = [
  { id: 'claude-sonnet-5-6', line: 'sonnet', lifecycle: 'active' },
  { id: 'claude-haiku-5-5', line: 'haiku', lifecycle: 'active' },
];

const UNSUPPORTED_SCHEMA_KEYWORD = /"(minimum|maximum|minLength|maxLength|nullable)":/;

function isSupportedSchema(schema: object): boolean {
  const json = JSON.stringify(schema);
  const objectCount = json.split('"type":"object"').length;
  const closedObjectCount = json.split('"additionalProperties":false').length;
  return objectCount === closedObjectCount && !UNSUPPORTED_SCHEMA_KEYWORD.test(json);
}

const messageSchema = z.strictObject({
  role: z.enum(['user', 'assistant']),
  content: z.string().check(z.minLength(1)),
});

const requestSchema = z.strictObject({
  model: z.string(),
  max_tokens: z.int(),
  system: z.string(),
  messages: z
    .array(messageSchema)
    .check(z.refine((turns) => turns.at(-1)?.role === 'user', 'The final role must be "user".')),
  output_config: z.strictObject({
    format: z.strictObject({
      type: z.literal('json_schema'),
      schema: z.looseObject({}).check(z.refine(isSupportedSchema, 'Unsupported JSON schema.')),
    }),
    effort: z.optional(z.enum(['low', 'medium', 'high'])),
  }),
});

function createError(status: number, type: string, message: string, details?: object) {
  return {
    status,
    body: { type: 'error', error: { type, message, details }, request_id: 'req_1' },
  };
}

function createInvalidRequestError(message: string) {
  return createError(400, 'invalid_request_error', message);
}

/** A thinking block comes first, so that reading only `content[0]` fails. */
function createReply(stopReason: string, text: string): FakeResponse {
  const content = [
    { type: 'thinking', thinking: '', signature: 'c2lnbmF0dXJl' },
    { type: 'text', text },
  ];
  return { status: 200, body: { type: 'message', content, stop_reason: stopReason } };
}

const NOT_FOUND = createError(404, 'not_found_error', 'The requested resource was not found.');

export const fakeClaudeServer: FakeServer = {
  origin: ORIGIN,
  apiKeyHeader: 'x-api-key',

  responsesByTrigger: {
    'invalid-key': createError(401, 'authentication_error', 'invalid x-api-key'),
    forbidden: createError(403, 'permission_error', 'Request not allowed.'),
    'no-credit': createInvalidRequestError('Your credit balance is too low to access the API.'),
    workspace: createInvalidRequestError('The anthropic-workspace-id header is required.'),
    'too-long': createInvalidRequestError('prompt is too long: 210000 tokens > 200000 maximum'),
    'too-large': createError(413, 'request_too_large', 'Request exceeds the maximum size.'),
    'bad-request': createInvalidRequestError('You have reached your specified API usage limits.'),
    billing: createError(402, 'billing_error', 'There is a problem with your payment method.'),
    'no-model': NOT_FOUND,
    'rate-limit': {
      ...createError(429, 'rate_limit_error', 'This request would exceed your rate limit.'),
      headers: { 'retry-after': '40' },
    },
    quota: createError(429, 'rate_limit_error', 'The spend limit has been reached.', {
      error_code: 'enforced_spend_limit_reached',
    }),
    'server-error': createError(500, 'api_error', 'Internal server error.'),
    overloaded: createError(529, 'overloaded_error', 'Overloaded.'),
    refused: createReply('refusal', ''),
    truncated: createReply('max_tokens', '{"message":"Here is'),
    empty: { status: 200, body: { type: 'message', content: [], stop_reason: 'end_turn' } },
  },

  getFinalTurnText: ({ body }) => requestSchema.safeParse(body).data?.messages.at(-1)?.content,

  handleRequest(request, createReplyText) {
    if (request.headers['anthropic-version'] !== '2023-06-01') {
      return createInvalidRequestError('anthropic-version: header is required');
    }
    const route = `${request.method} ${request.url.slice(ORIGIN.length)}`;
    if (/^GET \/v1\/models(\?limit=\d+)?$/.test(route)) {
      return { status: 200, body: { data: MODELS, has_more: false } };
    }
    if (route !== 'POST /v1/messages') return NOT_FOUND;

    const { data, error } = requestSchema.safeParse(request.body);
    if (error) return createInvalidRequestError(z.prettifyError(error));
    if (!MODELS.some(({ id }) => id === data.model)) return NOT_FOUND;
    return createReply('end_turn', createReplyText(this.getFinalTurnText(request) ?? ''));
  },
};
