import type { PhonePage } from '../../browser/phonePage';
import type { ScreenState } from '../screenState';

const PRINTER_MESSAGE =
  'We need a new office printer. Jun gets quotes, Mina approves one, then Ravi orders it.';

function createChatState(
  name: string,
  projectName: string,
  fields: Partial<ScreenState> = {},
): ScreenState {
  return {
    name: `ai-chat-${name}`,
    scenario: 'ai-chat',
    taps: [projectName, 'Map', 'Draft with AI'],
    ...fields,
  };
}

async function sendMessage(phone: PhonePage, message: string, expectedText: string | RegExp) {
  await phone.typeText('Message', message);
  await phone.tapControl('Send');
  await phone.waitForText(expectedText);
}

function createReplyState(name: string, message: string, expectedText: string | RegExp) {
  return createChatState(name, 'Newsletter', {
    prepare: (phone) => sendMessage(phone, message, expectedText),
  });
}

function createKeyState(name: string, apiKey: string, expectedText: string | RegExp): ScreenState {
  return {
    name: `ai-settings-${name}`,
    scenario: 'ai-no-key',
    taps: ['Settings'],
    async prepare(phone) {
      await phone.page.getByLabel('Gemini API key').fill(apiKey);
      await phone.tapControl('Save and test');
      await phone.waitForText(expectedText);
    },
  };
}

export const STATES: ScreenState[] = [
  createChatState('no-key', 'Office printer', { scenario: 'ai-no-key' }),
  createChatState('no-key-with-thread', 'Long conversation', { scenario: 'ai-no-key' }),
  createChatState('empty', 'Office printer'),
  createChatState('long', 'Long conversation'),
  createChatState('menu', 'Long conversation', {
    prepare: (phone) => phone.tapControl('Conversation options'),
  }),
  createChatState('too-long', 'Newsletter', {
    prepare: (phone) => phone.typeText('Message', PRINTER_MESSAGE.repeat(50)),
  }),
  createChatState('consent', 'Office printer', {
    scenario: 'ai-first-use',
    prepare: (phone) => sendMessage(phone, PRINTER_MESSAGE, 'Never sent'),
  }),
  createChatState('draft', 'Office printer', {
    prepare: (phone) => sendMessage(phone, PRINTER_MESSAGE, 'Apply to map'),
  }),
  createChatState('sending', 'Long conversation', {
    prepare: (phone) => sendMessage(phone, 'Add a delivery #timeout', 'Drafting…'),
  }),
  createChatState('long-reply', 'Long conversation', {
    prepare: (phone) => sendMessage(phone, PRINTER_MESSAGE, 'Collect quotes'),
  }),
  createChatState('applied', 'Newsletter', {
    async prepare(phone) {
      await sendMessage(phone, 'Remove Lay out pages', 'Apply to map');
      await phone.tapControl('Apply to map');
      await phone.tapControl('Replace');
      await phone.waitForText('Applied to the map');
    },
  }),
  createReplyState('revision', 'Add a legal review before Publish', 'Apply to map'),
  createReplyState('unparsed', 'Plan the next issue #prose', /try rephrasing/),
  createReplyState('refused-draft', 'Plan the next issue #cycle', /can’t be applied/),
  createReplyState('error', 'Plan the next issue #forbidden', 'Key rejected'),
  { name: 'ai-settings-no-key', scenario: 'ai-no-key', taps: ['Settings'] },
  createKeyState('accepted', 'preview-key', 'Key accepted'),
  createKeyState('rejected', 'invalid-key', 'Key rejected'),
  createKeyState('malformed', 'two words', /no spaces/),
];
