import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import { ScrollView, StyleSheet } from 'react-native';
import { FILE_ICONS } from '../../components/files/fileTypes';
import type { StoredFile } from '../../components/files/useStoredFile';
import { useServices } from '../../components/hooks/useServices';
import type { FileItem } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ZoomablePhoto } from './ZoomablePhoto';

const UNDECODABLE_MESSAGES = {
  photo: 'This photo can’t be shown here. Another app may open it.',
  video: 'This video can’t be played here. Another app may open it.',
  document: undefined,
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
          message="It isn’t on this phone. A phone backup may have left it out. Restore one of this app’s backups, or delete this entry and add the file again."
        />
      ) : (
        <EmptyState
          icon={FILE_ICONS[file.kind]}
          title={file.name}
          message={UNDECODABLE_MESSAGES[file.kind]}
        >
          <Button label="Open" icon={ExternalLink} onPress={onOpen} style={styles.openButton} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  openButton: { alignSelf: 'center', minWidth: 180 },
});
