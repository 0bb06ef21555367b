import { useState } from 'react';
import { DateTimeRow } from '../../components/DateTimeRow';
import { useNow } from '../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import type { Project } from '../../domain/model/project';
import { getRunStartPresets } from '../../domain/projects/runInput';
import type { Instant } from '../../domain/time';
import { RowGroup } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';

interface RunStartFieldProps {
  source: Project;
  startAt: Instant;
  onChange: (startAt: Instant) => void;
}

export function RunStartField({ source, startAt, onChange }: RunStartFieldProps) {
  const now = useNow();
  const { formatDate } = useTimeFormatter();
  // Fixed on opening, so that "Now" stays selected when the minute changes.
  const [presets] = useState(() => getRunStartPresets(source, now));
  const options = [
    { label: 'Now', instant: presets.now },
    { label: 'Tomorrow', instant: presets.tomorrow },
    { label: formatDate(presets.sameWeekday, now), instant: presets.sameWeekday },
  ];
  return (
    <Field>
      <RowGroup>
        <DateTimeRow label="Start" value={startAt} onChange={onChange} />
      </RowGroup>
      <ChipGroup>
        {options.map(({ label, instant }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={instant === startAt}
            onPress={() => onChange(instant)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
