import { buildProject } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { openProject, tapControl, typeText } from '../support/userActions';
import { API_KEY } from './setUpProvider';

/** Launches the app with one project and opens its chat. A null `apiKey` stores no key. */
export async function renderChat({
  providerId = 'gemini',
  apiKey = API_KEY,
  hasConsent = true,
  project = buildProject(),
} = {}) {
  const defaults = { hasConsent: false, model: null };
  const aiProviders = {
    gemini: defaults,
    claude: defaults,
    [providerId]: { ...defaults, hasConsent },
  };
  const app = await renderApp({
    projects: [project],
    settings: { aiProviderId: providerId, aiProviders },
    setUp: ({ secrets }) => apiKey && secrets.setApiKey(providerId, apiKey),
  });
  await openChat();
  return app;
}

export async function openChat() {
  await openProject();
  await tapControl('Map');
  await tapControl('Draft with AI');
}

export async function sendMessage(text) {
  typeText('Message', text);
  await tapControl('Send');
}

export async function openAiSettings() {
  await tapControl('Conversation options');
  await tapControl('AI settings');
}
