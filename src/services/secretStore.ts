import type { AiProviderId } from '../domain/model/settings';

export interface SecretStore {
  /** Null when no key is stored or the stored key cannot be decrypted. */
  getApiKey(providerId: AiProviderId): Promise<string | null>;
  setApiKey(providerId: AiProviderId, apiKey: string): Promise<void>;
  removeApiKey(providerId: AiProviderId): Promise<void>;
}
