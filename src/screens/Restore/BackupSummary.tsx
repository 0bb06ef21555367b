import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { formatBytes, formatCount } from '../../domain/format/quantities';
import type { OpenedBackup } from '../../store/storage/restoreThunks';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

function describeContents({ projects, entriesByRelativePath, fileBytes }: OpenedBackup): string {
  const fileCount = entriesByRelativePath.size;
  const files =
    fileCount === 0 ? 'no files' : `${formatCount(fileCount, 'file')} (${formatBytes(fileBytes)})`;
  return `${formatCount(projects.length, 'project')} · ${files}`;
}

export function BackupSummary({
  backup,
  isUpToDate,
}: {
  backup: OpenedBackup;
  isUpToDate: boolean;
}) {
  const now = useNow();
  const { formatDateTime } = useTimeFormatter();
  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <Text variant="caption" color="textSecondary">
          Backup made
        </Text>
        <Text variant="title">{formatDateTime(backup.createdAt, now)}</Text>
        <Text variant="subhead" color="textSecondary">
          {describeContents(backup)}
        </Text>
      </Card>
      {backup.recoverableFileCount > 0 && (
        <Notice
          icon={Images}
          message={`Restoring brings back ${formatCount(backup.recoverableFileCount, 'file')} missing from this phone.`}
        />
      )}
      {isUpToDate && (
        <Notice icon={CircleCheck} message="Everything in this backup is already on this phone." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  card: { gap: 2 },
});
