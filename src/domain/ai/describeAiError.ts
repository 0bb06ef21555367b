import { formatCount, formatDuration } from '../format/quantities';
import type { AiProviderId } from '../model/settings';
import { truncateText } from '../text';
import type { AiError, AiErrorKind } from './aiError';
import { PROVIDER_PROFILES } from './providerProfiles';

export interface AiErrorDescription {
  title: string;
  /** What the user can do next. */
  advice: string;
  /** Whether that next action is on the Settings screen. */
  needsSettings: boolean;
}

const MAX_PROVIDER_MESSAGE_LENGTH = 240;

const KINDS_NEEDING_SETTINGS: readonly AiErrorKind[] = [
  'key_missing',
  'key_rejected',
  'workspace_required',
  'region_unsupported',
  'model_unavailable',
  'invalid_request',
];

const TITLES: Record<AiErrorKind, string> = {
  key_missing: 'No API key',
  key_rejected: 'Key rejected',
  workspace_required: 'Key needs a workspace',
  billing_required: 'Out of credit',
  region_unsupported: 'Not available in your region',
  rate_limited: 'Usage limit reached',
  model_unavailable: 'Model not available',
  request_too_large: 'Too much to send',
  invalid_request: 'Request not accepted',
  provider_unavailable: 'Service unavailable',
  refused: 'The AI declined to answer',
  truncated: 'The reply was cut off',
  invalid_response: 'No usable reply',
  offline: 'No connection',
  timeout: 'Timed out after 30 seconds',
  cancelled: 'Stopped',
};

function describeRateLimit({ quota, retryAfterSeconds }: AiError, company: string): string {
  if (quota === 'spending') return `Raise the spending limit of your ${company} account.`;
  const prefix = quota === 'daily' ? 'Today’s quota is used up. ' : '';
  if (retryAfterSeconds === undefined) return `${prefix}Try again later.`;
  const delay =
    retryAfterSeconds < 60
      ? formatCount(Math.ceil(retryAfterSeconds), 'second')
      : formatDuration(retryAfterSeconds / 3600);
  return `${prefix}Try again in ${delay}.`;
}

function getAdvice(error: AiError, providerId: AiProviderId): string {
  const { name, company, consoleHost } = PROVIDER_PROFILES[providerId];
  const adviceByKind: Record<AiErrorKind, string> = {
    key_missing: `Enter your ${name} key again.`,
    key_rejected: `Check your key, or create a new one at ${consoleHost}.`,
    workspace_required: `Create a key for a single workspace at ${consoleHost} and use that one.`,
    billing_required: `Add credit to your account at ${consoleHost}, then try again.`,
    region_unsupported: `Turn on billing at ${consoleHost}, or choose the other provider.`,
    rate_limited: describeRateLimit(error, company),
    model_unavailable: 'Enter a current model in Settings, or clear that field to use the default.',
    request_too_large: 'Clear the conversation or shorten your message.',
    invalid_request: `Check the model in Settings, and your ${company} account.`,
    provider_unavailable: `${name} is busy or having trouble. Try again in a moment.`,
    refused: 'Try describing the work in other words.',
    truncated: 'Ask for fewer steps at a time.',
    invalid_response: `${name} sent something the app can’t read. Try again.`,
    offline: 'Check your internet connection and try again.',
    timeout: `${name} didn’t answer in time. Try again, or ask for less at once.`,
    cancelled: 'Edit your message or send it again.',
  };
  return adviceByKind[error.kind];
}

export function describeAiError(error: AiError, providerId: AiProviderId): AiErrorDescription {
  const { company } = PROVIDER_PROFILES[providerId];
  const providerMessage = truncateText(error.providerMessage ?? '', MAX_PROVIDER_MESSAGE_LENGTH);
  const quotation = providerMessage && ` ${company} says: “${providerMessage}”`;
  return {
    title: TITLES[error.kind],
    advice: getAdvice(error, providerId) + quotation,
    needsSettings: KINDS_NEEDING_SETTINGS.includes(error.kind),
  };
}
