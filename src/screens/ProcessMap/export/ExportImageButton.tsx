import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../../components/hooks/useServices';
import type { Project } from '../../../domain/model/project';
import type { Instant } from '../../../domain/time';
import { useAppDispatch } from '../../../store/hooks';
import { saveMapImage, shareMapImage } from '../../../store/mapImageThunks';
import { IconButton } from '../../../ui/IconButton';
import { MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme';
import { useToast } from '../../../ui/toast/useToast';
import { FlowCapture } from './FlowCapture';

/** The header button that saves the whole Flow view to Photos. */
export function ExportImageButton({ project }: { project: Project }) {
  const { colors } = useTheme();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [snapshot, setSnapshot] = useState<{ project: Project; now: Instant } | null>(null);

  async function shareImage(pngBase64: string) {
    const result = await dispatch(shareMapImage(project.name, pngBase64));
    if (!result.ok) showToast({ message: result.error, tone: 'error' });
  }

  async function saveImage(pngBase64: string) {
    const result = await dispatch(saveMapImage(project.name, pngBase64));
    showToast({
      message: result.ok ? 'Image saved to Photos' : result.error,
      tone: result.ok ? 'neutral' : 'error',
      action: { label: 'Share', onPress: () => void shareImage(pngBase64) },
    });
  }

  async function handleCapture(pngBase64: string | null) {
    if (pngBase64) await saveImage(pngBase64);
    else showToast({ message: 'Couldn’t draw the image. Try again.', tone: 'error' });
    setSnapshot(null);
  }

  if (!snapshot) {
    return (
      <IconButton
        icon={Share}
        label="Export image"
        isDisabled={project.steps.length === 0}
        onPress={() => setSnapshot({ project, now: clock.getNow() })}
      />
    );
  }
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-label="Exporting image" color={colors.accent} />
      <FlowCapture {...snapshot} onCapture={handleCapture} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
