import FileX from 'lucide-react-native/icons/file-x';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { FileItem } from '../../domain/model/project';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useServices } from '../hooks/useServices';
import { useAppNavigation } from '../navigation/routes';
import { FILE_ICONS, getFileTypeLabel } from './fileTypes';
import { useStoredFile, type StoredFile } from './useStoredFile';

interface FileTileProps {
  projectId: string;
  file: FileItem;
  hasCaption?: boolean;
}

/** A square thumbnail, as wide as its parent, that opens the viewer. */
export const FileTile = memo(function FileTile({ projectId, file, hasCaption }: FileTileProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const storedFile = useStoredFile(file);
  const isMissing = storedFile.status === 'missing';
  const typeLabel = isMissing ? 'Missing' : getFileTypeLabel(file);
  const hasIcon = isMissing || file.kind === 'document' || storedFile.status === 'undecodable';

  return (
    <Touchable
      aria-label={`${typeLabel} ${file.name}`}
      onPress={() => navigation.navigate('FileViewer', { projectId, fileId: file.id })}
    >
      <View style={styles.square}>
        {hasIcon ? (
          <>
            <Icon glyph={isMissing ? FileX : FILE_ICONS[file.kind]} size={26} strokeWidth={1.75} />
            <Text
              variant="captionStrong"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {typeLabel}
            </Text>
          </>
        ) : (
          <MediaThumbnail kind={file.kind} storedFile={storedFile} />
        )}
      </View>
      {hasCaption && (
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" style={styles.caption}>
          {file.name}
        </Text>
      )}
    </Touchable>
  );
});

function MediaThumbnail({ kind, storedFile }: { kind: FileItem['kind']; storedFile: StoredFile }) {
  const styles = useStyles();
  const { VideoPlayer } = useServices().components;
  const { uri, status, reportDecodeError } = storedFile;
  if (status === 'checking') return null;

  if (kind === 'photo') {
    // `resizeMethod` makes Android decode a camera photo at the tile's size.
    return (
      <Image
        source={{ uri }}
        resizeMethod="resize"
        accessibilityIgnoresInvertColors
        onError={reportDecodeError}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <>
      <VideoPlayer uri={uri} mode="thumbnail" onError={reportDecodeError} style={styles.video} />
      <View style={styles.playBadge}>
        <Icon glyph={Play} color="onToast" size={18} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  video: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  playBadge: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
  caption: { paddingHorizontal: SPACE.xs, paddingTop: 6 },
}));
