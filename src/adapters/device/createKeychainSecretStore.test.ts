import * as Keychain from 'react-native-keychain';
import { createKeychainSecretStore } from './createKeychainSecretStore';

const mockPasswordsByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(async (_username, password, { service, storage }) => {
    mockPasswordsByService.set(service, password);
    return { service, storage };
  }),
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockPasswordsByService.has(service) && { password: mockPasswordsByService.get(service) },
  ),
  resetGenericPassword: jest.fn(async ({ service }) => mockPasswordsByService.delete(service)),
}));

const secrets = createKeychainSecretStore();

beforeEach(() => mockPasswordsByService.clear());

test('each provider has its own key', async () => {
  await secrets.setApiKey('gemini', 'gemini-key');
  await secrets.setApiKey('claude', 'claude-key');

  expect(await secrets.getApiKey('gemini')).toBe('gemini-key');
  expect(await secrets.getApiKey('claude')).toBe('claude-key');
});

test('a removed key reads as null', async () => {
  await secrets.setApiKey('gemini', 'gemini-key');

  await secrets.removeApiKey('gemini');

  expect(await secrets.getApiKey('gemini')).toBeNull();
});

test('a key is bound to this device and needs no biometric prompt', async () => {
  await secrets.setApiKey('gemini', 'gemini-key');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a key that cannot be decrypted reads as null', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await secrets.getApiKey('gemini')).toBeNull();
});

test('setApiKey rejects when the keychain returns false', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secrets.setApiKey('gemini', 'gemini-key')).rejects.toThrow('returned false');
});
