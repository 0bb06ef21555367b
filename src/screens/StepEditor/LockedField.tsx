import Lock from 'lucide-react-native/icons/lock';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

interface LockedFieldProps {
  label: string;
  value: string;
  reason: string;
}

export function LockedField({ label, value, reason }: LockedFieldProps) {
  return (
    <Field label={label} hint={reason}>
      <RowGroup>
        <ListRow
          title={value}
          titleColor="textSecondary"
          trailing={<Icon glyph={Lock} size={18} />}
        />
      </RowGroup>
    </Field>
  );
}
