import type { AiProviderId } from '../model/settings';

/** What the user is told about a provider. */
interface ProviderProfile {
  name: string;
  fullName: string;
  company: string;
  /** Where the user creates a key. */
  consoleHost: string;
  /** The points of the provider's terms that the consent sheet states. */
  dataUseNotice: string;
  billingNotice: string;
}

export const PROVIDER_PROFILES: Record<AiProviderId, ProviderProfile> = {
  gemini: {
    name: 'Gemini',
    fullName: 'Google Gemini',
    company: 'Google',
    consoleHost: 'aistudio.google.com',
    dataUseNotice:
      'On the free tier, Google uses what you send to improve its products, and people may read it. Send nothing personal or confidential. Paid use is only logged to detect abuse.',
    billingNotice:
      'You pay Google for any usage. Its terms are for work use by people 18 or older, and require the paid tier in the EEA, Switzerland and the UK.',
  },
  claude: {
    name: 'Claude',
    fullName: 'Anthropic Claude',
    company: 'Anthropic',
    consoleHost: 'console.anthropic.com',
    dataUseNotice:
      'Anthropic handles what you send under the terms of your API account. Use nicknames, and leave out anything confidential.',
    billingNotice: 'You pay Anthropic for the usage. A Claude subscription includes no API credit.',
  },
};
