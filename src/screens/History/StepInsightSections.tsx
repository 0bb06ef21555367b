import { StyleSheet, View } from 'react-native';
import { formatCount, formatDuration } from '../../domain/format/quantities';
import type { StepInsight } from '../../domain/history/insights';
import { Card, RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionFooter, SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { DurationComparison } from './DurationComparison';

function EmptyCard({ message }: { message: string }) {
  return (
    <Card>
      <Text variant="subhead" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

export function OverrunSection({ steps }: { steps: readonly StepInsight[] }) {
  return (
    <>
      <SectionHeader title="Steps that overrun most" />
      {steps.length === 0 ? (
        <EmptyCard message="No step usually takes longer than planned." />
      ) : (
        <RowGroup>
          {steps.map(({ lineageId, title, estHours, actualHours, lateCount, runCount }) => (
            <View key={lineageId} accessible style={styles.row}>
              <DurationComparison
                title={title}
                captions={[
                  `Planned ${formatDuration(estHours)} · ${runCount === 1 ? 'took' : 'usually takes'} ${formatDuration(actualHours)}`,
                  `Late in ${lateCount} of ${formatCount(runCount, 'run')}`,
                ]}
                estHours={estHours}
                actualHours={actualHours}
              />
            </View>
          ))}
        </RowGroup>
      )}
    </>
  );
}

interface QueueSectionProps {
  steps: readonly StepInsight[];
  queueHoursPerRun: number;
}

export function QueueSection({ steps, queueHoursPerRun }: QueueSectionProps) {
  return (
    <>
      <SectionHeader title="Waiting between steps" />
      {steps.length === 0 ? (
        <EmptyCard message="Steps usually start as soon as they are ready." />
      ) : (
        <>
          <RowGroup>
            <View accessible style={styles.row}>
              <Text variant="title">{formatDuration(queueHoursPerRun)}</Text>
              <Text variant="caption" color="textSecondary">
                In a typical run, all steps together
              </Text>
            </View>
            {steps.map(({ lineageId, title, queueHours }) => (
              <ListRow
                key={lineageId}
                title={`Before ${title}`}
                value={formatDuration(queueHours)}
              />
            ))}
          </RowGroup>
          <SectionFooter>From a step becoming ready until someone starts it.</SectionFooter>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.lg },
});
