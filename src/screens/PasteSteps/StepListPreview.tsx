import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApplyDraftButton } from '../../components/drafts/ApplyDraftButton';
import { DraftNotes } from '../../components/drafts/DraftNotes';
import { DraftRowList } from '../../components/drafts/DraftRowList';
import { useAppNavigation } from '../../components/navigation/routes';
import type { DraftPreviewData } from '../../domain/drafts/previewDraft';
import type { Draft } from '../../domain/drafts/types';
import { formatCount } from '../../domain/format/quantities';
import type { Project } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Header } from '../../ui/Header';
import { Screen, SCREEN_STYLES } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

export interface PreviewedDraft {
  draft: Draft;
  preview: DraftPreviewData;
}

interface StepListPreviewProps extends PreviewedDraft {
  project: Project;
  onClose: () => void;
}

export function StepListPreview({ project, draft, preview, onClose }: StepListPreviewProps) {
  const navigation = useAppNavigation();
  const isApplied = useRef(false);
  const stepCountLabel = formatCount(preview.rows.length, 'step');
  useAnnouncement(`Preview of ${stepCountLabel}`);

  // Back returns to the text, until the draft is applied.
  usePreventRemove(true, ({ data }) =>
    isApplied.current ? navigation.dispatch(data.action) : onClose(),
  );

  function returnToMap() {
    isApplied.current = true;
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button label="Edit list" variant="secondary" onPress={onClose} />
          <ApplyDraftButton project={project} draft={draft} onApplied={returnToMap} />
        </ButtonRow>
      }
    >
      <Header title="Preview" />
      <DraftRowList
        rows={preview.rows}
        contentContainerStyle={SCREEN_STYLES.scrollContent}
        ListHeaderComponent={
          <View style={styles.summary}>
            <Text role="heading" variant="title">
              {stepCountLabel}
            </Text>
            <DraftNotes preview={preview} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
