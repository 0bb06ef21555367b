import { createFakeAiFetch } from '../../dev/fakes/createFakeAiFetch';
import { createFakeSecretStore } from '../../dev/fakes/createFakeSecretStore';
import { createAiProviders } from '../../src/adapters/ai/createAiProviders';

export const API_KEY = 'secret-key-1234';

/** A real adapter with a stored key, on the fake `fetch` unless `dependencies` replaces it. */
export function setUpProvider(providerId, dependencies = {}) {
  const fetch = createFakeAiFetch();
  const secrets = createFakeSecretStore();
  secrets.apiKeys.set(providerId, API_KEY);
  const provider = createAiProviders({ fetch, secrets, ...dependencies })[providerId];

  function sendMessage(text = 'Plan a launch', options = {}) {
    return provider.send([{ role: 'user', text }], [], { model: null, ...options });
  }

  return { provider, fetch, secrets, sendMessage };
}
