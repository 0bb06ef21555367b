import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiErrorNotice } from '../../../components/ai/AiErrorNotice';
import { useHasApiKey } from '../../../components/ai/useHasApiKey';
import { describeAiError } from '../../../domain/ai/describeAiError';
import { PROVIDER_PROFILES } from '../../../domain/ai/providerProfiles';
import type { AiProviderId } from '../../../domain/model/settings';
import { removeApiKey, saveApiKey } from '../../../store/apiKeyThunks';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Notice } from '../../../ui/Notice';
import { useConfirm } from '../../../ui/sheet/ConfirmProvider';
import { TextField } from '../../../ui/TextField';
import { SPACE } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useDiscardGuard } from '../../../ui/useDiscardGuard';
import { useApiKeyTest } from './useApiKeyTest';

/** Stands for a stored key, which is never read back into the field. */
const KEY_MASK = '•'.repeat(16);

export function ApiKeyForm({ providerId }: { providerId: AiProviderId }) {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const hasApiKey = useHasApiKey(providerId);
  const { isTesting, testResult, runTest } = useApiKeyTest(providerId);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  useDiscardGuard(text !== '');

  const { name, consoleHost } = PROVIDER_PROFILES[providerId];
  const isShowingStoredKey = hasApiKey && text === '';

  async function saveAndTestKey() {
    const result = await dispatch(saveApiKey(providerId, text));
    if (!result.ok) return setError(result.error);
    setText('');
    setError(undefined);
    await runTest();
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove your ${name} key?`,
      message: 'It will be erased from this phone. Your conversations and maps stay.',
      confirmLabel: 'Remove key',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch(removeApiKey(providerId));
    setError(result.ok ? undefined : result.error);
  }

  return (
    <View style={styles.form}>
      <TextField
        label={`${name} API key`}
        placeholder={hasApiKey ? KEY_MASK : 'Paste your key'}
        hint={
          hasApiKey ? 'Saved on this phone. Paste to replace it.' : `Create one at ${consoleHost}.`
        }
        error={error}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={isShowingStoredKey ? undefined : saveAndTestKey}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isShowingStoredKey ? (
        <ButtonRow>
          <Button
            label="Test"
            accessibilityLabel="Test key"
            size="small"
            variant="secondary"
            isBusy={isTesting}
            onPress={runTest}
          />
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${name} key`}
            size="small"
            variant="destructive"
            onPress={confirmRemoval}
          />
        </ButtonRow>
      ) : (
        <Button
          label="Save and test"
          size="small"
          variant={text === '' ? 'secondary' : 'primary'}
          onPress={saveAndTestKey}
        />
      )}
      {isShowingStoredKey && testResult?.ok === true && <KeyAcceptedNotice />}
      {isShowingStoredKey && testResult?.ok === false && (
        <AiErrorNotice description={describeAiError(testResult.error, providerId)} />
      )}
    </View>
  );
}

function KeyAcceptedNotice() {
  const title = 'Key accepted';
  useAnnouncement(title);
  return <Notice icon={CircleCheck} title={title} message="Credit and quota aren’t checked." />;
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
});
