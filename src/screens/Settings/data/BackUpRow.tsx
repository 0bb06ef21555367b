import Upload from 'lucide-react-native/icons/upload';
import { useNow } from '../../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../../components/hooks/useTimeFormatter';
import { useArchiveExport } from '../../../components/storage/useArchiveExport';
import { useAppSelector } from '../../../store/hooks';
import { selectProjects, selectSettings } from '../../../store/selectors';
import { backUpProjects } from '../../../store/storage/backupThunks';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';

export function BackUpRow() {
  const now = useNow();
  const { formatInlineDateTime } = useTimeFormatter();
  const { runExport, progressSheet } = useArchiveExport('Backing up');
  const { lastBackupAt } = useAppSelector(selectSettings);
  const hasProjects = useAppSelector((state) => selectProjects(state).length > 0);
  const unreadableProjectCount = useAppSelector((state) => state.storage.unreadableProjects.length);

  if (!hasProjects) {
    return (
      <ListRow
        title="Back up"
        titleColor="textSecondary"
        subtitle="No projects to back up yet"
        leading={<Icon glyph={Upload} />}
      />
    );
  }
  const subtitle =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last backup: ${formatInlineDateTime(lastBackupAt, now)}`;
  return (
    <>
      <ListRow
        title="Back up"
        titleColor="accent"
        subtitle={subtitle}
        leading={<Icon glyph={Upload} color="accent" />}
        onPress={() => runExport({ createThunk: backUpProjects, unreadableProjectCount })}
      />
      {progressSheet}
    </>
  );
}
