import { useState, type ReactNode } from 'react';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField } from '../TextField';
import { Sheet } from './Sheet';
import { useSheetLock } from './SheetFrame';

interface TextPromptProps {
  label: string;
  hint?: string;
  placeholder?: string;
  initialText?: string;
  isMultiline?: boolean;
  /** Opens the keyboard at once. */
  isAutoFocused?: boolean;
  /** Shown between the field and the buttons. */
  children?: ReactNode;
  submitLabel: string;
  cancelLabel?: string;
  /** Returns the error to show beside the field, or nothing to close the sheet. */
  onSubmit: (text: string) => string | undefined;
  onClose: () => void;
}

export function TextPromptSheet({
  title,
  message,
  ...promptProps
}: TextPromptProps & { title: string; message?: string }) {
  return (
    <Sheet title={title} message={message} onClose={promptProps.onClose}>
      <TextPrompt {...promptProps} />
    </Sheet>
  );
}

function TextPrompt({
  initialText = '',
  isMultiline,
  isAutoFocused = true,
  children,
  submitLabel,
  cancelLabel = 'Cancel',
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptProps) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  useSheetLock(text !== initialText);

  function submitText() {
    const submitError = onSubmit(text);
    setError(submitError);
    if (!submitError) onClose();
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus={isAutoFocused}
        multiline={isMultiline}
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={isMultiline ? undefined : submitText}
      />
      {children}
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        <Button label={submitLabel} onPress={submitText} />
      </ButtonRow>
    </>
  );
}
