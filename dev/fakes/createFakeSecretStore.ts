import type { AiProviderId } from '../../src/domain/model/settings';
import type { SecretStore } from '../../src/services/secretStore';

interface FakeSecretStore extends SecretStore {
  apiKeys: Map<AiProviderId, string>;
  /** While true, writes reject and reads find nothing, as with an inaccessible keychain. */
  isLocked: boolean;
}

export function createFakeSecretStore(): FakeSecretStore {
  function assertUnlocked(): void {
    if (store.isLocked) throw new Error('The keychain is inaccessible while isLocked is true.');
  }

  const store: FakeSecretStore = {
    apiKeys: new Map(),
    isLocked: false,
    async getApiKey(providerId) {
      return store.isLocked ? null : (store.apiKeys.get(providerId) ?? null);
    },
    async setApiKey(providerId, apiKey) {
      assertUnlocked();
      store.apiKeys.set(providerId, apiKey);
    },
    async removeApiKey(providerId) {
      assertUnlocked();
      store.apiKeys.delete(providerId);
    },
  };
  return store;
}
