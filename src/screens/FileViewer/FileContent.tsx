import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import { ScrollView, StyleSheet } from 'react-native';
import { FILE_ICONS } from '../../components/files/fileTypes';
import type { StoredFile } from '../../components/files/useStoredFile';
import { useServices } from '../../components/hooks/useServices';
import type { FileItem } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { DARK_THEME } from '../../ui/theme';
import { ZoomablePhoto } from './ZoomablePhoto';

/** For a file that the app does not display itself. */
const EXTERNAL_FILE_TITLES = {
  photo: 'Can’t show this photo',
  video: 'Can’t play this video',
  document: 'Document',
};

interface FileContentProps {
  file: FileItem;
  storedFile: StoredFile;
  onOpen: () => void;
}

export function FileContent({ file, storedFile, onOpen }: FileContentProps) {
  const { VideoPlayer } = useServices().components;
  const { uri, status, reportDecodeError } = storedFile;

  if (status === 'checking') return null;
  if (status === 'available' && file.kind === 'photo') {
    return <ZoomablePhoto uri={uri} label={file.name} onError={reportDecodeError} />;
  }
  if (status === 'available' && file.kind === 'video') {
    return (
      <VideoPlayer uri={uri} mode="playback" onError={reportDecodeError} style={styles.player} />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      {status === 'missing' ? (
        <EmptyState
          icon={FileX}
          title="This file is missing"
          message="A phone backup may have left it out. Restore a backup made in Settings, or add the file again."
        />
      ) : (
        <EmptyState
          icon={FILE_ICONS[file.kind]}
          title={EXTERNAL_FILE_TITLES[file.kind]}
          message="Open it in your phone’s viewer, or share it with another app."
        >
          <Button label="Open" icon={ExternalLink} onPress={onOpen} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The system's playback controls are white in both themes.
  player: { flex: 1, backgroundColor: DARK_THEME.colors.background },
  scrollContent: { flexGrow: 1 },
});
