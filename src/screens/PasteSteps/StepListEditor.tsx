import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../components/hooks/useServices';
import { previewDraft } from '../../domain/drafts/previewDraft';
import {
  parseStepList,
  STEP_LIST_ENCODING_ERROR,
} from '../../domain/drafts/stepList/parseStepList';
import type { Project } from '../../domain/model/project';
import { useAppDispatch } from '../../store/hooks';
import { pickStepListFile, type StepListFile } from '../../store/stepListThunks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Header } from '../../ui/Header';
import { Screen, SCREEN_STYLES } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { TYPOGRAPHY } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { FormatHelp } from './FormatHelp';
import type { PreviewedDraft } from './StepListPreview';

interface StepListEditorProps {
  project: Project;
  text: string;
  onChangeText: (text: string) => void;
  onPreview: (previewedDraft: PreviewedDraft) => void;
}

export function StepListEditor({ project, text, onChangeText, onPreview }: StepListEditorProps) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [error, setError] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const isEmpty = text.trim() === '';
  useDiscardGuard(!isEmpty);

  /** Opens the preview, or returns the reason that `listText` is refused. */
  function openPreview(listText: string): string | undefined {
    const draft = parseStepList(listText);
    if (!draft.ok) return draft.error;
    const preview = previewDraft(project, draft.value, clock.getNow());
    if (!preview.ok) return preview.error;
    onPreview({ draft: draft.value, preview: preview.value });
    return undefined;
  }

  function changeText(nextText: string) {
    // An error that names a row stays visible while that row is corrected.
    if (isEmpty || nextText === '') setError(undefined);
    onChangeText(nextText);
  }

  function previewText() {
    setError(isEmpty ? 'Type or paste at least one step.' : openPreview(text));
  }

  function previewFile(file: StepListFile) {
    const fileError = openPreview(file.text);
    if (fileError === undefined) return;
    setError(`${file.name}: ${fileError}`);
    // The user can then correct the row here. Typed text is never overwritten.
    if (isEmpty && fileError !== STEP_LIST_ENCODING_ERROR) onChangeText(file.text);
  }

  async function chooseFile() {
    setIsPicking(true);
    const file = await dispatch(pickStepListFile());
    setIsPicking(false);
    if (file?.ok) previewFile(file.value);
    else if (file) setError(file.error);
  }

  return (
    <Screen
      isScrollable
      contentStyle={SCREEN_STYLES.form}
      footer={
        <ButtonRow>
          <Button
            label="Choose a file"
            icon={FileUp}
            variant="secondary"
            isBusy={isPicking}
            onPress={chooseFile}
          />
          <Button label="Preview" onPress={previewText} />
        </ButtonRow>
      }
    >
      <Header title="Paste steps" />
      <TextField
        label="Step list"
        placeholder="Paste or type, one step on each line"
        multiline
        autoCorrect={false}
        spellCheck={false}
        editable={!isPicking}
        value={text}
        error={error}
        onChangeText={changeText}
        style={styles.input}
      />
      <FormatHelp onUseExample={isEmpty ? changeText : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The field scrolls, so that the error under a long list stays above the keyboard.
  input: { height: 180, fontSize: TYPOGRAPHY.subhead.fontSize },
});
