import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useServices } from '../../components/hooks/useServices';
import type { WorkCalendar } from '../../domain/model/project';
import {
  getCalendarPreset,
  OFFICE_HOURS,
  type CalendarPreset,
} from '../../domain/projects/calendarInput';
import type { Instant } from '../../domain/time';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { PickerSheet } from '../../ui/sheet/PickerSheet';
import { DaysOffRows } from './DaysOffRows';
import { ShiftRows } from './ShiftRows';

const PRESET_TEXTS: Record<CalendarPreset, { title: string; subtitle: string }> = {
  anyTime: { title: 'Any time', subtitle: 'Nights and weekends count too' },
  officeHours: { title: 'Weekdays, 9 to 5', subtitle: 'Monday to Friday, 8 hours a day' },
  custom: { title: 'Custom', subtitle: 'Your own days and hours, or a night shift' },
};
const PRESET_OPTIONS = Object.entries(PRESET_TEXTS).map(([key, texts]) => ({ key, ...texts }));

interface CalendarFieldsProps {
  calendar: WorkCalendar | null;
  startAt: Instant;
  error: string | undefined;
  onChange: (calendar: WorkCalendar | null) => void;
}

/** "America/New_York" gives "New York". */
function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function CalendarFields({ calendar, startAt, error, onChange }: CalendarFieldsProps) {
  const { clock } = useServices();
  const [deviceTimeZone] = useState(() => clock.getTimeZone());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Custom hours stay expanded while they happen to equal the office hours.
  const [isCustom, setIsCustom] = useState(false);
  // Choosing "Any time" and then working hours again restores the days off.
  const [lastCalendar, setLastCalendar] = useState(calendar);
  const preset = calendar && isCustom ? 'custom' : getCalendarPreset(calendar);

  function selectPreset(key: string) {
    const baseCalendar = calendar ??
      lastCalendar ?? { ...OFFICE_HOURS, timeZone: deviceTimeZone, daysOff: [] };
    setIsCustom(key === 'custom');
    setLastCalendar(baseCalendar);
    if (key === 'anyTime') onChange(null);
    else onChange(key === 'custom' ? baseCalendar : { ...baseCalendar, ...OFFICE_HOURS });
  }

  function changeShift(nextCalendar: WorkCalendar) {
    setIsCustom(true);
    onChange(nextCalendar);
  }

  return (
    <Field>
      <RowGroup>
        <ListRow
          title="Working hours"
          value={PRESET_TEXTS[preset].title}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
        {calendar && preset === 'custom' && (
          <ShiftRows calendar={calendar} error={error} onChange={changeShift} />
        )}
        {calendar && <DaysOffRows calendar={calendar} startAt={startAt} onChange={onChange} />}
      </RowGroup>
      {calendar && calendar.timeZone !== deviceTimeZone && (
        <Notice
          icon={Globe}
          message={`These hours are in ${formatTimeZone(calendar.timeZone)} time. This phone is on ${formatTimeZone(deviceTimeZone)} time.`}
          actions={[
            {
              label: `Use ${formatTimeZone(deviceTimeZone)} time`,
              onPress: () => onChange({ ...calendar, timeZone: deviceTimeZone }),
            },
          ]}
        />
      )}
      {isPickerOpen && (
        <PickerSheet
          title="Working hours"
          message="Plans and late flags count only these hours."
          options={PRESET_OPTIONS}
          selectedKeys={[preset]}
          onSelect={selectPreset}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
