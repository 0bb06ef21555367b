import { useState } from 'react';
import { addMember, getMemberLimitError } from '../../domain/members/members';
import type { Member, Project } from '../../domain/model/project';
import { useAppDispatch } from '../../store/hooks';
import { updateProject } from '../../store/projectThunks';
import { useToast } from '../../ui/toast/useToast';
import { MemberNameSheet } from './MemberNameSheet';

/** The caller renders `addMemberSheet`. At the member limit, opening it is refused with a toast. */
export function useAddMember(project: Project, onAdded?: (member: Member) => void) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function openAddMemberSheet() {
    const limitError = getMemberLimitError(project);
    if (limitError) showToast({ message: limitError, tone: 'error' });
    else setIsOpen(true);
  }

  function saveMember(name: string) {
    const result = dispatch(
      updateProject(project.id, (current, context) => addMember(current, name, context)),
    );
    if (!result.ok) return result.error;
    const member = result.value.current.members.at(-1);
    if (member) onAdded?.(member);
    return undefined;
  }

  const addMemberSheet = isOpen && (
    <MemberNameSheet
      title="New member"
      submitLabel="Add"
      onSubmit={saveMember}
      onClose={() => setIsOpen(false)}
    />
  );
  return { openAddMemberSheet, addMemberSheet };
}
