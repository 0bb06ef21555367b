import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '../domain/time';
import { Text } from '../ui/Text';
import { SPACE } from '../ui/theme';
import { useNow } from './hooks/useSchedule';
import { useServices } from './hooks/useServices';
import { useTimeFormatter } from './hooks/useTimeFormatter';

interface DateTimeRowProps {
  /** The inputs are labelled "<label> date" and "<label> time" for screen readers. */
  label: string;
  value: Instant;
  modes?: readonly ('date' | 'time')[];
  onChange: (value: Instant) => void;
  trailing?: ReactNode;
}

/** A row of a `RowGroup` with the system's date and time pickers. */
export function DateTimeRow({
  label,
  value,
  modes = ['date', 'time'],
  onChange,
  trailing,
}: DateTimeRowProps) {
  const { DateTimeInput } = useServices().components;
  const { formatDate, formatTime } = useTimeFormatter();
  const now = useNow();
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.inputs}>
        {modes.map((mode) => (
          <DateTimeInput
            key={mode}
            mode={mode}
            value={value}
            displayText={mode === 'date' ? formatDate(value, now) : formatTime(value)}
            accessibilityLabel={`${label} ${mode}`}
            onChange={onChange}
          />
        ))}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: 52,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1, paddingVertical: SPACE.sm },
  inputs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
  },
});
