import { screen } from '@testing-library/react-native';
import { openAiSettings, renderChat, sendMessage } from '../ai/chatActions';
import { API_KEY } from '../ai/setUpProvider';
import { goBack, tapControl, typeText } from '../support/userActions';

const MESSAGE = 'Plan a launch';

async function saveKey(label, apiKey) {
  typeText(label, apiKey);
  await tapControl('Save and test');
}

describe('consent', () => {
  test('nothing is sent when consent is declined', async () => {
    const { services } = await renderChat({ hasConsent: false });

    await sendMessage(MESSAGE);
    await tapControl('Not now');

    expect(services.aiFetch.requests).toEqual([]);
  });

  test('consent is asked before the first message only', async () => {
    const { services } = await renderChat({ hasConsent: false });

    await sendMessage(MESSAGE);
    await tapControl('Agree and send');
    await sendMessage('#question');

    expect(services.aiFetch.requests).toHaveLength(2);
  });

  test('consent for one provider does not cover the other', async () => {
    await renderChat();
    await openAiSettings();
    await tapControl('Claude');
    await saveKey('Claude API key', API_KEY);
    await goBack();

    await sendMessage(MESSAGE);

    expect(screen.getByText('Send to Anthropic Claude?')).toBeOnTheScreen();
  });

  test('consent that was withdrawn is asked again', async () => {
    await renderChat();
    await openAiSettings();
    await tapControl('Allow sending to Gemini');
    await goBack();

    await sendMessage(MESSAGE);

    expect(screen.getByText('Send to Google Gemini?')).toBeOnTheScreen();
  });
});

describe('key and model', () => {
  test('the chat is ready to use on return from adding a key', async () => {
    await renderChat({ apiKey: null });
    await tapControl('Open Settings');
    await saveKey('Gemini API key', API_KEY);
    await goBack();

    await sendMessage(MESSAGE);

    expect(screen.getByRole('button', { name: 'Apply to map' })).toBeOnTheScreen();
  });

  test.each([
    [API_KEY, 'Key accepted'],
    ['invalid-key', 'Key rejected'],
  ])('testing the stored key "%s" shows "%s"', async (apiKey, expectedText) => {
    await renderChat({ apiKey });
    await openAiSettings();

    await tapControl('Test');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Remove erases the key from the keychain', async () => {
    const { services } = await renderChat();
    await openAiSettings();

    await tapControl('Remove');
    await tapControl('Remove key');

    expect(services.secrets.apiKeys.size).toBe(0);
  });

  test('a keychain failure is reported and keeps the typed key', async () => {
    const { services } = await renderChat({ apiKey: null });
    await tapControl('Open Settings');
    services.secrets.isLocked = true;

    await saveKey('Gemini API key', API_KEY);

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Gemini API key')).toHaveDisplayValue(API_KEY);
  });

  test('the next message goes to the model that was entered', async () => {
    const { services } = await renderChat();
    await openAiSettings();
    typeText('Model', 'gemini-helium');
    await goBack();

    await sendMessage(MESSAGE);

    expect(services.aiFetch.requests[0].url).toContain('/gemini-helium:');
  });
});
