import type { Instant } from '../../domain/time';
import { Separator } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { DateTimeRow } from '../DateTimeRow';

interface OptionalDateTimeRowsProps {
  switchTitle: string;
  /** The label of the pickers that the switch reveals. */
  label: string;
  value: Instant | null;
  getDefaultValue: () => Instant;
  onChange: (value: Instant | null) => void;
}

export function OptionalDateTimeRows({
  switchTitle,
  label,
  value,
  getDefaultValue,
  onChange,
}: OptionalDateTimeRowsProps) {
  return (
    <>
      <SwitchRow
        title={switchTitle}
        isOn={value !== null}
        onChange={(isOn) => onChange(isOn ? getDefaultValue() : null)}
      />
      {value !== null && (
        <>
          <Separator />
          <DateTimeRow label={label} value={value} onChange={onChange} />
        </>
      )}
    </>
  );
}
