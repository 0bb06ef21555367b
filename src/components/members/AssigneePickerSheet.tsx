import type { Member } from '../../domain/model/project';
import { PickerSheet } from '../../ui/sheet/PickerSheet';
import { MemberAvatar } from '../MemberAvatar';

/** Member ids are never empty. */
const UNASSIGNED_KEY = '';

interface AssigneePickerSheetProps {
  title: string;
  message?: string;
  members: readonly Member[];
  /** Null selects "Unassigned"; undefined selects nothing. */
  selectedId?: string | null;
  onSelect: (assigneeId: string | null) => void;
  onClose: () => void;
}

export function AssigneePickerSheet({
  members,
  selectedId,
  onSelect,
  ...sheetProps
}: AssigneePickerSheetProps) {
  const options = [...members, undefined].map((member) => ({
    key: member?.id ?? UNASSIGNED_KEY,
    title: member?.name ?? 'Unassigned',
    leading: <MemberAvatar member={member} size="medium" />,
  }));
  return (
    <PickerSheet
      {...sheetProps}
      options={options}
      selectedKeys={selectedId === undefined ? [] : [selectedId ?? UNASSIGNED_KEY]}
      onSelect={(key) => onSelect(key === UNASSIGNED_KEY ? null : key)}
    />
  );
}
