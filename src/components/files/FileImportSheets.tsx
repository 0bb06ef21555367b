import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../domain/format/quantities';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { Button } from '../../ui/Button';
import { ActionSheet } from '../../ui/sheet/ActionSheet';
import { Sheet } from '../../ui/sheet/Sheet';
import { SPACE } from '../../ui/theme';
import { useServices } from '../hooks/useServices';
import type { FileImport } from './useFileImport';

const SOURCE_ACTIONS = [
  { source: 'photoCapture', label: 'Take photo', icon: Camera },
  { source: 'videoCapture', label: 'Record video', icon: Video },
  { source: 'library', label: 'Pick from library', icon: Images },
  { source: 'document', label: 'Pick a document', icon: FileText },
] as const;

export function FileImportSheets({ fileImport }: { fileImport: FileImport }) {
  const { state, importFile, closeSheet } = fileImport;
  if (state.phase === 'cameraDenied') return <CameraDeniedSheet fileImport={fileImport} />;
  if (state.phase !== 'choosingSource') return null;
  return (
    <ActionSheet
      title="Add a file"
      message={`Up to ${formatBytes(MAX_FILE_BYTES)}. A copy is kept on this phone.`}
      actions={SOURCE_ACTIONS.map(({ source, ...action }) => ({
        ...action,
        onPress: () => void importFile(source),
      }))}
      onClose={closeSheet}
    />
  );
}

function CameraDeniedSheet({ fileImport }: { fileImport: FileImport }) {
  const { importFile, openSourceMenu, closeSheet } = fileImport;
  const { lifecycle, permissions } = useServices();

  useEffect(
    () =>
      lifecycle.subscribeToState(async (state) => {
        if (state !== 'foreground') return;
        if ((await permissions.getStatus('camera')) === 'granted') openSourceMenu();
      }),
    [lifecycle, openSourceMenu, permissions],
  );

  return (
    <Sheet
      title="Camera access is off"
      message="To take photos and videos here, allow the camera in your phone’s settings. You can still pick from your library."
      onClose={closeSheet}
    >
      <View style={styles.buttons}>
        <Button
          label="Open system settings"
          onPress={() => void permissions.openSystemSettings()}
        />
        <Button
          label="Pick from library"
          variant="secondary"
          onPress={() => void importFile('library')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.sm },
});
