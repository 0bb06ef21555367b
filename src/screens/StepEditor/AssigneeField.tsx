import Plus from 'lucide-react-native/icons/plus';
import { MemberAvatar } from '../../components/MemberAvatar';
import { MemberChooser } from '../../components/MemberChooser';
import { useAddMember } from '../../components/members/useAddMember';
import { findMember } from '../../domain/model/lookups';
import type { Member, Project } from '../../domain/model/project';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';

/** A larger team is searched in a picker instead. */
const MAX_MEMBER_CHIP_COUNT = 7;
const UNASSIGNED_LABEL = 'Unassigned';

interface AssigneeFieldProps {
  project: Project;
  assigneeId: string | null;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField({ project, assigneeId, onChange }: AssigneeFieldProps) {
  const { members } = project;
  const assignee = findMember(project, assigneeId);
  const selectMember = (member: Member | undefined) => onChange(member?.id ?? null);
  const { openAddMemberSheet, addMemberSheet } = useAddMember(project, selectMember);

  return (
    <Field label="Assignee">
      <ChipGroup>
        {members.length > MAX_MEMBER_CHIP_COUNT ? (
          <MemberChooser
            title="Assignee"
            noneLabel={UNASSIGNED_LABEL}
            members={members}
            selectedMember={assignee}
            onSelect={selectMember}
          />
        ) : (
          [undefined, ...members].map((member) => (
            <Chip
              key={member?.id ?? ''}
              role="radio"
              label={member?.name ?? UNASSIGNED_LABEL}
              leading={member && <MemberAvatar member={member} size="small" />}
              isSelected={member === assignee}
              onPress={() => selectMember(member)}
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
    </Field>
  );
}
