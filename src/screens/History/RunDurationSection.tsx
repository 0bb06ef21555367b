import ChartColumn from 'lucide-react-native/icons/chart-column';
import { View } from 'react-native';
import { formatElapsedTime } from '../../domain/format/quantities';
import type { RunDuration } from '../../domain/history/insights';
import { getMedian } from '../../domain/statistics';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACE } from '../../ui/theme';

const PLOT_HEIGHT = 128;
const MAX_NAMED_RUN_COUNT = 4;

export function RunDurationSection({ runDurations }: { runDurations: readonly RunDuration[] }) {
  const styles = useStyles();
  const [first] = runDurations;
  const latest = runDurations.at(-1);
  if (!first || !latest || first === latest) {
    return (
      <Notice
        icon={ChartColumn}
        title={
          first
            ? `${first.run.name} took ${formatElapsedTime(first.elapsedHours)}`
            : 'No run is complete yet'
        }
        message="With two complete runs, a chart shows whether the process is getting faster. Use Run again to repeat it."
      />
    );
  }

  const medianHours = getMedian(runDurations.map(({ elapsedHours }) => elapsedHours));
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="caption" color="textSecondary">
          Start to finish
        </Text>
        <Text variant="title">Usually {formatElapsedTime(medianHours)}</Text>
        <Text variant="subhead" color="textSecondary">
          {latest.run.name} took {formatElapsedTime(latest.elapsedHours)}
        </Text>
      </View>
      <RunChart runDurations={runDurations} />
      <RunNames runDurations={runDurations} />
    </Card>
  );
}

/** A name under each bar while they fit, otherwise the first and the latest. */
function RunNames({ runDurations }: { runDurations: readonly RunDuration[] }) {
  const styles = useStyles();
  const namesEachRun = runDurations.length <= MAX_NAMED_RUN_COUNT;
  const namedRuns = runDurations.filter(
    (_runDuration, index) => namesEachRun || index === 0 || index === runDurations.length - 1,
  );
  return (
    <View aria-hidden style={namesEachRun ? styles.columns : styles.axis}>
      {namedRuns.map(({ run }) => (
        <Text
          key={run.id}
          variant="caption"
          color="textSecondary"
          numberOfLines={namesEachRun ? 2 : 1}
          style={namesEachRun ? styles.columnName : styles.runName}
        >
          {run.name}
        </Text>
      ))}
    </View>
  );
}

function RunChart({ runDurations }: { runDurations: readonly RunDuration[] }) {
  const styles = useStyles();
  const maxHours = Math.max(
    ...runDurations.flatMap(({ elapsedHours, plannedHours }) => [elapsedHours, plannedHours ?? 0]),
  );
  const getHeight = (hours: number) => (maxHours > 0 ? (PLOT_HEIGHT * hours) / maxHours : 0);
  const description = runDurations
    .map(({ run, elapsedHours }) => `${run.name}, ${formatElapsedTime(elapsedHours)}`)
    .join('; ');

  return (
    <View accessible role="img" aria-label={`Duration of each run: ${description}`}>
      <View style={styles.axis}>
        <Text variant="caption" color="textSecondary">
          {formatElapsedTime(maxHours)}
        </Text>
        <View style={styles.legend}>
          <View style={styles.legendMark} />
          <Text variant="caption" color="textSecondary">
            Planned
          </Text>
        </View>
      </View>
      <View style={styles.plot}>
        {runDurations.map(({ run, elapsedHours, plannedHours }, index) => (
          <View key={run.id} style={styles.column}>
            <View
              style={[
                styles.bar,
                index < runDurations.length - 1 && styles.earlierBar,
                { height: getHeight(elapsedHours) },
              ]}
            />
            {plannedHours !== null && (
              <View style={[styles.plannedMark, { bottom: getHeight(plannedHours) - 1 }]} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACE.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.lg },
  runName: { flexShrink: 1 },
  columns: { flexDirection: 'row', gap: 6 },
  columnName: { flex: 1, textAlign: 'center' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendMark: { width: 14, height: 2, borderRadius: 1, backgroundColor: colors.text },
  plot: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: 6,
    height: PLOT_HEIGHT + 2,
    marginTop: SPACE.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  column: { flex: 1, maxWidth: 48, justifyContent: 'flex-end' },
  bar: {
    minHeight: 2,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.accent,
  },
  earlierBar: { opacity: 0.6 },
  plannedMark: {
    position: 'absolute',
    left: -1,
    right: -1,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
