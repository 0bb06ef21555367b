import { StyleSheet } from 'react-native';
import { useNow } from '../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { formatCount } from '../../domain/format/quantities';
import type { Project } from '../../domain/model/project';
import { getRunDueAt } from '../../domain/projects/duplicateProject';
import type { Instant } from '../../domain/time';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

interface RunSummaryCardProps {
  source: Project;
  startAt: Instant;
  expectedFinish: Instant | null;
}

export function RunSummaryCard({ source, startAt, expectedFinish }: RunSummaryCardProps) {
  const now = useNow();
  const { formatDateTime, formatInlineDateTime } = useTimeFormatter();
  const dueAt = getRunDueAt(source, startAt);
  const missesDueDate = dueAt !== null && expectedFinish !== null && expectedFinish > dueAt;
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        Expected finish
      </Text>
      <Text variant="title">
        {expectedFinish === null ? '—' : formatDateTime(expectedFinish, now)}
      </Text>
      {dueAt !== null && (
        <Text variant="caption" color={missesDueDate ? 'danger' : 'textSecondary'}>
          {`${missesDueDate ? 'After the due date,' : 'Due'} ${formatInlineDateTime(dueAt, now)}`}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {`${formatCount(source.steps.length, 'step')} and ${formatCount(source.members.length, 'member')}, as in ${source.name}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
