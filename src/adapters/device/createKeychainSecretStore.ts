import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { AiProviderId } from '../../domain/model/settings';
import type { SecretStore } from '../../services/secretStore';

function getServiceName(providerId: AiProviderId): string {
  return `api-key.${providerId}`;
}

export function createKeychainSecretStore(): SecretStore {
  return {
    async getApiKey(providerId) {
      try {
        const credentials = await getGenericPassword({ service: getServiceName(providerId) });
        return credentials ? credentials.password : null;
      } catch {
        // Android rejects when it holds ciphertext whose Keystore key is gone.
        return null;
      }
    },

    async setApiKey(providerId, apiKey) {
      const service = getServiceName(providerId);
      const result = await setGenericPassword(providerId, apiKey, {
        service,
        // Only the THIS_DEVICE_ONLY classes are excluded from migration to another iPhone.
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`setGenericPassword returned false for service "${service}".`);
    },

    async removeApiKey(providerId) {
      await resetGenericPassword({ service: getServiceName(providerId) });
    },
  };
}
