import { useState } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import { parseModelId } from '../../../domain/ai/settingsInput';
import type { AiProviderId } from '../../../domain/model/settings';
import { updateProviderSettings } from '../../../store/aiThunks';
import { useAppDispatch } from '../../../store/hooks';
import { TextField } from '../../../ui/TextField';

interface ModelFieldProps {
  providerId: AiProviderId;
  model: string | null;
}

/** Saves every valid edit at once. Invalid text stays in the field, beside its error. */
export function ModelField({ providerId, model }: ModelFieldProps) {
  const dispatch = useAppDispatch();
  const { defaultModel } = useServices().aiProviders[providerId];
  const [invalidInput, setInvalidInput] = useState<{ text: string; error: string }>();

  function changeModel(text: string) {
    const result = parseModelId(text);
    setInvalidInput(result.ok ? undefined : { text, error: result.error });
    if (result.ok) dispatch(updateProviderSettings(providerId, { model: result.value }));
  }

  return (
    <TextField
      label="Model"
      placeholder={defaultModel}
      hint="Leave empty to use the default."
      error={invalidInput?.error}
      value={invalidInput?.text ?? model ?? ''}
      onChangeText={changeModel}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
