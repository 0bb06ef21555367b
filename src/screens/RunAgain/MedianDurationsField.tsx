import { StyleSheet, View } from 'react-native';
import { formatCount, formatDuration, formatElapsedTime } from '../../domain/format/quantities';
import type { Project } from '../../domain/model/project';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const MAX_LISTED_CHANGE_COUNT = 4;

interface MedianDurationsFieldProps {
  source: Project;
  medianHoursByStepId: ReadonlyMap<string, number>;
  /** Positive when the median durations give a later finish than the estimates. */
  finishShiftMs: number;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function describeFinishShift(shiftMs: number): string {
  if (Math.abs(shiftMs) < MINUTE_MS) return 'The finish stays the same';
  return `Finishes ${formatElapsedTime(shiftMs / HOUR_MS)} ${shiftMs > 0 ? 'later' : 'earlier'}`;
}

/** The largest change first. */
function getEstimateChanges({ steps }: Project, medianHoursByStepId: ReadonlyMap<string, number>) {
  return steps
    .flatMap((step) => {
      const medianHours = medianHoursByStepId.get(step.id);
      if (medianHours === undefined) return [];
      return { step, medianHours, differenceHours: Math.abs(medianHours - step.estHours) };
    })
    .sort((first, second) => second.differenceHours - first.differenceHours);
}

export function MedianDurationsField({
  source,
  medianHoursByStepId,
  finishShiftMs,
  isOn,
  onChange,
}: MedianDurationsFieldProps) {
  const changes = getEstimateChanges(source, medianHoursByStepId);
  const unlistedCount = changes.length - MAX_LISTED_CHANGE_COUNT;
  return (
    <RowGroup>
      <SwitchRow
        title="Use the usual durations"
        subtitle={`${describeFinishShift(finishShiftMs)} · ${formatCount(changes.length, 'step')}`}
        isOn={isOn}
        onChange={onChange}
      />
      {isOn && (
        <View style={styles.changes}>
          {changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ step, medianHours }) => (
            <View key={step.id} accessible style={styles.change}>
              <Text variant="subhead" style={styles.title}>
                {step.title}
              </Text>
              <Text variant="subhead" color="textSecondary">
                {`${formatDuration(step.estHours)} → `}
                <Text variant="subheadStrong">{formatDuration(medianHours)}</Text>
              </Text>
            </View>
          ))}
          {unlistedCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {`and ${formatCount(unlistedCount, 'more step')}`}
            </Text>
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  changes: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  title: { flexShrink: 1 },
});
