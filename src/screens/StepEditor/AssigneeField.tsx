import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { MemberAvatar } from '../../components/MemberAvatar';
import { AssigneePickerSheet } from '../../components/members/AssigneePickerSheet';
import { useAddMember } from '../../components/members/useAddMember';
import { findMember } from '../../domain/model/lookups';
import type { Member, Project } from '../../domain/model/project';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';

/** A larger team is searched in a picker instead. */
const MAX_MEMBER_CHIP_COUNT = 7;

interface AssigneeFieldProps {
  project: Project;
  assigneeId: string | null;
  onChange: (assigneeId: string | null) => void;
}

function getChipContent(member: Member | undefined) {
  return {
    label: member?.name ?? 'Unassigned',
    leading: <MemberAvatar member={member} size="small" />,
  };
}

export function AssigneeField({ project, assigneeId, onChange }: AssigneeFieldProps) {
  const { members } = project;
  const assignee = findMember(project, assigneeId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { openAddMemberSheet, addMemberSheet } = useAddMember(project, ({ id }) => onChange(id));

  return (
    <Field label="Assignee">
      <ChipGroup>
        {members.length > MAX_MEMBER_CHIP_COUNT ? (
          <Chip
            {...getChipContent(assignee)}
            isSelected
            hasMenu
            accessibilityHint="Choose the assignee"
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          [...members, undefined].map((member) => (
            <Chip
              key={member?.id ?? ''}
              {...getChipContent(member)}
              role="radio"
              isSelected={member === assignee}
              onPress={() => onChange(member?.id ?? null)}
            />
          ))
        )}
        <Chip
          label="New member"
          leading={<MemberAvatar member={undefined} size="small" fallbackIcon={Plus} />}
          onPress={openAddMemberSheet}
        />
      </ChipGroup>
      {addMemberSheet}
      {isPickerOpen && (
        <AssigneePickerSheet
          title="Assignee"
          members={members}
          selectedId={assigneeId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
