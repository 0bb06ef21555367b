import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAppNavigation } from '../../../components/navigation/routes';
import { formatCount, formatNameList } from '../../../domain/format/quantities';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { selectProjects, selectSettings } from '../../../store/selectors';
import { deleteAllData } from '../../../store/storage/storageThunks';
import type { RootState } from '../../../store/types';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { useConfirm } from '../../../ui/sheet/ConfirmProvider';
import { useToast } from '../../../ui/toast/useToast';

function describeLoss(state: RootState): string {
  const projects = selectProjects(state);
  const projectCount = projects.length + state.storage.unreadableProjects.length;
  const fileCount = projects.reduce((total, { files }) => total + files.length, 0);
  const items = [
    ...(projectCount > 0 ? [formatCount(projectCount, 'project'), 'all history'] : []),
    ...(fileCount > 0 ? [formatCount(fileCount, 'file')] : []),
    'your settings',
    'your API keys',
  ];
  const hasNoBackup = projectCount > 0 && selectSettings(state).lastBackupAt === null;
  const warning = hasNoBackup ? 'You have no backup, and this' : 'This';
  return `This deletes ${formatNameList(items, items.length)} from this phone. ${warning} can’t be undone.`;
}

export function DeleteAllDataRow() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message: describeLoss(store.getState()),
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    const result = await dispatch(deleteAllData());
    setIsDeleting(false);
    showToast(
      result.ok ? { message: 'All data deleted' } : { message: result.error, tone: 'error' },
    );
    if (result.ok && navigation.isFocused()) navigation.popToTop();
  }

  return (
    <ListRow
      title={isDeleting ? 'Deleting…' : 'Delete all data'}
      titleColor="danger"
      leading={<Icon glyph={Trash} color="danger" />}
      isDisabled={isDeleting}
      onPress={confirmDelete}
    />
  );
}
