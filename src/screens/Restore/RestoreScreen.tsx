import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useEffect, useState } from 'react';
import { TaskProgress } from '../../components/storage/TaskProgress';
import { useAppDispatch } from '../../store/hooks';
import { closeBackup, openBackup, type OpenedBackup } from '../../store/storage/restoreThunks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { RestorePreview } from './RestorePreview';

function Refusal({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <EmptyState
      icon={FileWarning}
      title="Can’t restore this file"
      message={`${message} Nothing was changed.`}
    />
  );
}

export function RestoreScreen() {
  const dispatch = useAppDispatch();
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  const [error, setError] = useState<string | null>(null);
  /** Null while no file is being picked or read. */
  const [fraction, setFraction] = useState<number | null>(null);

  useEffect(() => {
    return () => {
      if (backup) void dispatch(closeBackup(backup));
    };
  }, [backup, dispatch]);

  async function chooseFile() {
    setError(null);
    setFraction(0);
    const result = await dispatch(openBackup(setFraction));
    setFraction(null);
    if (result.ok) setBackup(result.value);
    else setError(result.error);
  }

  if (backup) return <RestorePreview backup={backup} />;
  return (
    <Screen
      isScrollable
      footer={
        <>
          {fraction ? <TaskProgress label="Reading the file" fraction={fraction} /> : null}
          <Button
            label={error ? 'Choose another file' : 'Choose a file'}
            isBusy={fraction !== null}
            onPress={chooseFile}
          />
        </>
      }
    >
      {error ? (
        <Refusal message={error} />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring projects back"
          message="Choose a backup, or a project that a teammate exported. You’ll see what it holds before anything changes."
        />
      )}
    </Screen>
  );
}
