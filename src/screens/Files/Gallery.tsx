import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FileTile } from '../../components/files/FileTile';
import { groupFilesByStep } from '../../domain/files/fileGroups';
import { formatBytes, formatCount } from '../../domain/format/quantities';
import type { Project } from '../../domain/model/project';
import { SCREEN_STYLES } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { createGalleryRows, type GalleryRow } from './galleryRows';

const MIN_COLUMN_WIDTH = 104;

export const Gallery = memo(function Gallery({ project }: { project: Project }) {
  const { steps, files } = project;
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))));
  const rows = useMemo(
    () => createGalleryRows(groupFilesByStep({ steps, files }), columnCount),
    [steps, files, columnCount],
  );
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);

  function renderRow(row: GalleryRow) {
    if (row.type === 'header') return <SectionHeader title={row.title} count={row.fileCount} />;
    // Keys are indexes, so that a recycled row keeps its tiles mounted.
    return (
      <View style={styles.row}>
        {row.files.map((file, index) => (
          <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <FileTile projectId={project.id} file={file} hasCaption />
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={SCREEN_STYLES.scrollContent}
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {formatCount(files.length, 'file')} · {formatBytes(totalBytes)}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.xs, marginBottom: -SPACE.sm },
  row: { flexDirection: 'row', marginHorizontal: -SPACE.xs, paddingBottom: SPACE.sm },
  cell: { paddingHorizontal: SPACE.xs },
});
