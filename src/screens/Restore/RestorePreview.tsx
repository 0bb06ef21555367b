import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/navigation/routes';
import { TaskProgress } from '../../components/storage/TaskProgress';
import { formatCount } from '../../domain/format/quantities';
import type { OpenedBackup } from '../../store/storage/restoreThunks';
import { Button } from '../../ui/Button';
import { getRowPosition, RowGroupItem } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { HeaderTextButton } from '../../ui/HeaderTextButton';
import { Screen, SCREEN_STYLES } from '../../ui/Screen';
import { SectionFooter, SectionHeader } from '../../ui/SectionHeader';
import { SPACE } from '../../ui/theme';
import { BackupSummary } from './BackupSummary';
import { FailureNotice } from './FailureNotice';
import { RestoreItemRow } from './RestoreItemRow';
import { useRestore } from './useRestore';
import { useRestoreSelection, type RestoreItem } from './useRestoreSelection';

/** "2 projects", "3 files", or null when a restore would have no effect. */
function describeScope(projectCount: number, recoverableFileCount: number): string | null {
  if (projectCount > 0) return formatCount(projectCount, 'project');
  return recoverableFileCount > 0 ? formatCount(recoverableFileCount, 'file') : null;
}

export function RestorePreview({ backup }: { backup: OpenedBackup }) {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<RestoreItem>>(null);
  const { items, setSelected } = useRestoreSelection(backup.projects);
  const { fraction, error, startRestore } = useRestore(backup);

  useEffect(() => {
    if (error) listRef.current?.scrollToOffset({ offset: 0 });
  }, [error]);

  const isRestoring = fraction !== null;
  const selectableItems = items.filter(({ status }) => status !== 'identical');
  const selectedItems = items.filter(({ isSelected }) => isSelected);
  const isAllSelected = selectedItems.length === selectableItems.length;
  const scope = describeScope(selectedItems.length, backup.recoverableFileCount);
  const isUpToDate = selectableItems.length === 0 && scope === null && !isRestoring;

  function renderFooter() {
    if (isRestoring) return <TaskProgress label="Restoring" fraction={fraction} />;
    if (isUpToDate) return <Button label="Done" onPress={() => navigation.goBack()} />;
    return (
      <Button
        label={scope ? `Restore ${scope}` : 'Select projects to restore'}
        isDisabled={!scope}
        onPress={() => startRestore(selectedItems, `Restored ${scope}`)}
      />
    );
  }

  const selectAllButton = selectableItems.length > 1 && !isRestoring && (
    <HeaderTextButton
      label={isAllSelected ? 'Select none' : 'Select all'}
      onPress={() => setSelected(selectableItems, !isAllSelected)}
    />
  );

  return (
    <Screen footer={renderFooter()}>
      <Header>{selectAllButton}</Header>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ project }) => project.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_STYLES.scrollContent}
        ListHeaderComponent={
          <>
            <View style={styles.summary}>
              {error && <FailureNotice message={error} />}
              <BackupSummary backup={backup} isUpToDate={isUpToDate} />
            </View>
            <SectionHeader title="Projects" count={items.length} />
          </>
        }
        ListFooterComponent={
          <SectionFooter>Other projects on this phone stay as they are.</SectionFooter>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem {...getRowPosition(index, items.length)}>
            <RestoreItemRow
              item={item}
              isDisabled={isRestoring}
              onToggle={() => setSelected([item], !item.isSelected)}
            />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
});
