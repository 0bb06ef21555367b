import { MemberAvatar } from '../../components/MemberAvatar';
import type { Member } from '../../domain/model/project';
import { PickerSheet } from '../../ui/sheet/PickerSheet';

interface ReassignSheetProps {
  title: string;
  message: string;
  candidates: readonly Member[];
  /** Receives null for "Leave unassigned". */
  onSelect: (assigneeId: string | null) => void;
  onClose: () => void;
}

export function ReassignSheet({ candidates, onSelect, ...sheetProps }: ReassignSheetProps) {
  const options = [...candidates, undefined].map((member) => ({
    key: member?.id ?? '',
    title: member?.name ?? 'Leave unassigned',
    leading: <MemberAvatar member={member} size="medium" />,
  }));
  return (
    <PickerSheet
      {...sheetProps}
      options={options}
      selectedKeys={[]}
      onSelect={(key) => onSelect(key || null)}
    />
  );
}
