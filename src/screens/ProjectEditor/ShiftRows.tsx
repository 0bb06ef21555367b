import { StyleSheet, View } from 'react-native';
import { DateTimeRow } from '../../components/DateTimeRow';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { getWorkingDayHours } from '../../domain/calendar/shifts';
import { formatDuration } from '../../domain/format/quantities';
import type { WorkCalendar } from '../../domain/model/project';
import { getMinuteOfDay, setMinuteOfDay } from '../../domain/timeOfDay';
import { toggleItem } from '../../domain/toggleItem';
import { Separator } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { FieldError } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** The pickers need a date. This week starts on Sunday the 12th and has no daylight saving change. */
function getReferenceDay(weekday = 0): number {
  return new Date(2025, 0, 12 + weekday, 12).getTime();
}

function describeShift(calendar: WorkCalendar): string {
  const length = formatDuration(getWorkingDayHours(calendar));
  const endsNextDay = calendar.endMinute > 0 && calendar.endMinute <= calendar.startMinute;
  return endsNextDay
    ? `${length} a shift. It starts on each chosen day and ends the next day.`
    : `${length} a day.`;
}

interface ShiftRowsProps {
  calendar: WorkCalendar;
  error: string | undefined;
  onChange: (calendar: WorkCalendar) => void;
}

export function ShiftRows({ calendar, error, onChange }: ShiftRowsProps) {
  const { formatWithOptions } = useTimeFormatter();

  function renderTimeRow(label: string, field: 'startMinute' | 'endMinute') {
    return (
      <DateTimeRow
        label={label}
        modes={['time']}
        value={setMinuteOfDay(getReferenceDay(), calendar[field])}
        onChange={(instant) => onChange({ ...calendar, [field]: getMinuteOfDay(instant) })}
      />
    );
  }

  return (
    <>
      <View style={styles.weekdays}>
        <ChipGroup>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWithOptions(getReferenceDay(weekday), { weekday: 'short' })}
              isSelected={calendar.weekdays.includes(weekday)}
              onPress={() =>
                onChange({ ...calendar, weekdays: toggleItem(calendar.weekdays, weekday) })
              }
            />
          ))}
        </ChipGroup>
        {error ? <FieldError message={error} /> : null}
      </View>
      <Separator />
      {renderTimeRow('From', 'startMinute')}
      <Separator />
      {renderTimeRow('Until', 'endMinute')}
      <Text variant="caption" color="textSecondary" style={styles.summary}>
        {describeShift(calendar)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  summary: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
