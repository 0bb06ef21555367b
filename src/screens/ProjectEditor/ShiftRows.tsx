import { StyleSheet, View } from 'react-native';
import { DateTimeRow } from '../../components/DateTimeRow';
import { FormSection } from '../../components/form/FormScreen';
import { getWorkingDayHours } from '../../domain/calendar/shifts';
import { formatDuration } from '../../domain/format/quantities';
import type { WorkCalendar } from '../../domain/model/project';
import { getReferenceDay } from '../../domain/projects/calendarInput';
import { getMinuteOfDay, setMinuteOfDay } from '../../domain/time';
import { Separator } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { WeekdayToggles } from './WeekdayToggles';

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
        <FormSection fieldName="calendar">
          <WeekdayToggles
            weekdays={calendar.weekdays}
            onChange={(weekdays) => onChange({ ...calendar, weekdays })}
          />
          {error ? <FieldError message={error} /> : null}
        </FormSection>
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
  weekdays: { padding: SPACE.md },
  summary: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
