import { useState } from 'react';
import { useAppNavigation } from '../../components/navigation/routes';
import { formatNameList } from '../../domain/format/quantities';
import { useAppDispatch } from '../../store/hooks';
import { restoreBackup, type OpenedBackup } from '../../store/storage/restoreThunks';
import { useConfirm } from '../../ui/sheet/ConfirmProvider';
import { useToast } from '../../ui/toast/useToast';
import { isOverwriteLossy, type RestoreItem } from './useRestoreSelection';

/** `fraction` is null unless a restore is running. */
export function useRestore(backup: OpenedBackup) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function confirmOverwrites(items: readonly RestoreItem[]): Promise<boolean> {
    const lossyItems = items.filter(({ status }) => isOverwriteLossy(status));
    if (lossyItems.length === 0) return true;
    const names = formatNameList(lossyItems.map(({ project }) => `“${project.name}”`));
    return requestConfirmation({
      title: 'Replace with the backup?',
      message: `Changes and files in ${names} that aren’t in this backup will be lost. This can’t be undone.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function startRestore(items: readonly RestoreItem[], successMessage: string) {
    if (!(await confirmOverwrites(items))) return;
    setError(null);
    setFraction(0);
    const projects = items.map(({ project }) => project);
    const result = await dispatch(restoreBackup(backup, projects, setFraction));

    // The restore continues when the user leaves this screen.
    const isFocused = navigation.isFocused();
    if (result.ok) {
      showToast({ message: successMessage });
      if (isFocused) navigation.popToTop();
    } else {
      setError(result.error);
      if (!isFocused) showToast({ message: result.error, tone: 'error' });
    }
    setFraction(null);
  }

  return { fraction, error, startRestore };
}
