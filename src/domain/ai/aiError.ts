export type AiErrorKind =
  | 'key_missing'
  | 'key_rejected'
  | 'workspace_required'
  | 'billing_required'
  | 'region_unsupported'
  | 'rate_limited'
  | 'model_unavailable'
  | 'request_too_large'
  | 'invalid_request'
  | 'provider_unavailable'
  | 'refused'
  | 'truncated'
  | 'invalid_response'
  | 'offline'
  | 'timeout'
  | 'cancelled';

export interface AiError {
  kind: AiErrorKind;
  /** The provider's own explanation, where it tells the user more than `kind` does. */
  providerMessage?: string;
  retryAfterSeconds?: number;
  /** Which limit a `rate_limited` request hit, when a short wait will not clear it. */
  quota?: 'daily' | 'spending';
}
