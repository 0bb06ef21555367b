import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useAppDispatch } from '../../store/hooks';
import { exportUnreadableProject } from '../../store/storage/backupThunks';
import type { UnreadableProject } from '../../store/storage/storageSlice';
import { deleteProject } from '../../store/storage/storageThunks';
import { Notice } from '../../ui/Notice';
import { useConfirm } from '../../ui/sheet/ConfirmProvider';
import { useToast } from '../../ui/toast/useToast';
import { useAppNavigation } from '../navigation/routes';
import { useArchiveExport } from './useArchiveExport';

const MESSAGES = {
  damaged: 'Its data is damaged. Restore it from a backup, or export what is left and its files.',
  newerVersion: 'A newer version of the app saved it. Update the app to open it.',
};

export function UnreadableProjectNotice({ project }: { project: UnreadableProject }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runExport, progressSheet } = useArchiveExport('Exporting the project');

  function startExport() {
    return runExport({ createThunk: (onProgress) => exportUnreadableProject(project, onProgress) });
  }

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: project.name ? `Delete “${project.name}”?` : 'Delete this project?',
      message: 'Its data and all of its files are deleted from this phone. This can’t be undone.',
      confirmLabel: 'Delete project',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch(deleteProject(project.id));
    if (!result.ok) showToast({ message: result.error, tone: 'error' });
  }

  const restoreAction = { label: 'Restore', onPress: () => navigation.navigate('Restore') };
  return (
    <>
      <Notice
        icon={FileWarning}
        tone="danger"
        title={`${project.name ? `“${project.name}”` : 'A project'} can’t be opened`}
        message={MESSAGES[project.cause]}
        actions={[
          ...(project.cause === 'damaged' ? [restoreAction] : []),
          { label: 'Export', onPress: startExport },
          { label: 'Delete', onPress: confirmDelete },
        ]}
      />
      {progressSheet}
    </>
  );
}
