import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { DateTimeRow } from '../../components/DateTimeRow';
import { useNow } from '../../components/hooks/useSchedule';
import type { WorkCalendar } from '../../domain/model/project';
import { formatDayOff, getNextDayOff, parseDayOff } from '../../domain/projects/calendarInput';
import type { Instant } from '../../domain/time';
import { Separator } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';

interface DaysOffRowsProps {
  calendar: WorkCalendar;
  startAt: Instant;
  onChange: (calendar: WorkCalendar) => void;
}

/** Rows keep their order until the form is saved, so none moves while its picker is open. */
export function DaysOffRows({ calendar, startAt, onChange }: DaysOffRowsProps) {
  const now = useNow();
  const { daysOff } = calendar;
  const setDaysOff = (nextDaysOff: string[]) => onChange({ ...calendar, daysOff: nextDaysOff });

  function changeDayOff(changedIndex: number, instant: Instant) {
    setDaysOff(
      daysOff.map((dayOff, index) => (index === changedIndex ? formatDayOff(instant) : dayOff)),
    );
  }

  function removeDayOff(removedIndex: number) {
    setDaysOff(daysOff.filter((_dayOff, index) => index !== removedIndex));
  }

  return (
    <>
      {daysOff.map((dayOff, index) => (
        <Fragment key={index}>
          <DateTimeRow
            label={`Day off ${index + 1}`}
            modes={['date']}
            value={parseDayOff(dayOff)}
            onChange={(instant) => changeDayOff(index, instant)}
            trailing={
              <IconButton
                icon={X}
                label={`Remove day off ${index + 1}`}
                color="textSecondary"
                onPress={() => removeDayOff(index)}
              />
            }
          />
          <Separator />
        </Fragment>
      ))}
      <ListRow
        title="Add a day off"
        titleColor="accent"
        leading={<Icon glyph={Plus} color="accent" />}
        onPress={() => setDaysOff([...daysOff, getNextDayOff(calendar, Math.max(startAt, now))])}
      />
    </>
  );
}
