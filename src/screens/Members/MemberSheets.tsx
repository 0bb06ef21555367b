import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import { MemberNameSheet } from '../../components/members/MemberNameSheet';
import { formatCount, formatNameList } from '../../domain/format/quantities';
import {
  deleteMember,
  getOpenAssignedSteps,
  reassignOpenSteps,
  renameMember,
} from '../../domain/members/members';
import { findMember } from '../../domain/model/lookups';
import type { Member, Project } from '../../domain/model/project';
import { useAppDispatch } from '../../store/hooks';
import { updateProject, type ProjectUpdater } from '../../store/projectThunks';
import { ActionSheet, type SheetAction } from '../../ui/sheet/ActionSheet';
import { ReassignSheet } from './ReassignSheet';

export interface MemberSheetState {
  type: 'menu' | 'rename' | 'reassign' | 'reassignAndDelete';
  memberId: string;
}

interface MemberSheetsProps {
  project: Project;
  member: Member;
  type: MemberSheetState['type'];
  onChange: (sheet: MemberSheetState | undefined) => void;
}

/** A member's menu, or the sheet of the action chosen from it. */
export function MemberSheets({ project, member, type, onChange }: MemberSheetsProps) {
  const dispatch = useAppDispatch();
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();

  const openTitles = getOpenAssignedSteps(project, member.id).map(({ title }) => title);
  const hasOpenSteps = openTitles.length > 0;
  const otherMembers = project.members.filter((other) => other !== member);
  const openSheet = (nextType: MemberSheetState['type']) =>
    onChange({ type: nextType, memberId: member.id });
  const closeSheet = () => onChange(undefined);

  function applyUndoableUpdate(update: ProjectUpdater, message: string) {
    const change = applyUpdate(update);
    if (change) showUndoToast(change, { message });
  }

  function describeReassignment(assigneeId: string | null): string {
    const steps = formatCount(openTitles.length, 'step');
    const assignee = findMember(project, assigneeId);
    return assignee ? `${steps} moved to ${assignee.name}` : `${steps} left unassigned`;
  }

  function saveName(name: string) {
    const result = dispatch(
      updateProject(project.id, (current) => renameMember(current, member.id, name)),
    );
    return result.ok ? undefined : result.error;
  }

  function reassignSteps(assigneeId: string | null) {
    applyUndoableUpdate(
      (current, context) => reassignOpenSteps(current, member.id, assigneeId, context),
      describeReassignment(assigneeId),
    );
  }

  function reassignStepsAndDelete(assigneeId: string | null) {
    applyUndoableUpdate(
      (current, context) => {
        const reassigned = reassignOpenSteps(current, member.id, assigneeId, context);
        return reassigned.ok ? deleteMember(reassigned.value, member.id) : reassigned;
      },
      `Deleted ${member.name}. ${describeReassignment(assigneeId)}.`,
    );
  }

  function requestDeletion() {
    if (hasOpenSteps) openSheet('reassignAndDelete');
    else
      applyUndoableUpdate((current) => deleteMember(current, member.id), `Deleted ${member.name}`);
  }

  function getMenuActions(): SheetAction[] {
    const reassignAction = {
      label: 'Reassign open steps',
      description: formatNameList(openTitles),
      icon: ArrowRightLeft,
      onPress: () => openSheet('reassign'),
    };
    return [
      { label: 'Rename', icon: Pencil, onPress: () => openSheet('rename') },
      ...(hasOpenSteps ? [reassignAction] : []),
      { label: 'Delete', icon: Trash, isDestructive: true, onPress: requestDeletion },
    ];
  }

  switch (type) {
    case 'menu':
      return <ActionSheet title={member.name} actions={getMenuActions()} onClose={closeSheet} />;
    case 'rename':
      return (
        <MemberNameSheet
          title="Rename member"
          initialText={member.name}
          submitLabel="Save"
          onSubmit={saveName}
          onClose={closeSheet}
        />
      );
    case 'reassign':
      return (
        <ReassignSheet
          title="Reassign open steps"
          message={`Choose who takes over ${formatNameList(openTitles)}.`}
          candidates={otherMembers}
          onSelect={reassignSteps}
          onClose={closeSheet}
        />
      );
    case 'reassignAndDelete':
      return (
        <ReassignSheet
          title="Reassign open steps first"
          message={`${member.name} still has ${formatNameList(openTitles)}. Choose who takes over, and ${member.name} will then be deleted.`}
          candidates={otherMembers}
          onSelect={reassignStepsAndDelete}
          onClose={closeSheet}
        />
      );
  }
}
