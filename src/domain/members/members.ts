import { mapPreservingIdentity } from '../collections';
import type { ChangeContext } from '../changeContext';
import { formatNameList } from '../format/quantities';
import { MAX_LENGTH, MAX_MEMBER_COUNT, MEMBER_LIMIT_MESSAGE } from '../limits';
import { findMember } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { replaceSteps } from '../steps/replaceSteps';
import { patchSteps } from '../steps/stepPatches';
import { collapseWhitespace, getNameKey } from '../text';
import { validateRequiredText } from '../validation';
import { getNextMemberColor } from './memberColors';

const MEMBER_DELETED_FAILURE = createFailure('This member was deleted.');

/** The name as it is stored. `renamedMemberId` may keep its own name. */
export function validateMemberName(
  project: Project,
  name: string,
  renamedMemberId: string | null = null,
): Result<string> {
  const nameKey = getNameKey(name);
  const duplicate = project.members.find(
    (member) => member.id !== renamedMemberId && getNameKey(member.name) === nameKey,
  );
  if (duplicate) return createFailure(`${duplicate.name} is already a member.`);
  return validateRequiredText(collapseWhitespace(name), MAX_LENGTH.memberName, 'Enter a name.');
}

/** Text for the user when `project` cannot take another member. */
export function getMemberLimitError(project: Project): string | undefined {
  return project.members.length < MAX_MEMBER_COUNT ? undefined : MEMBER_LIMIT_MESSAGE;
}

/** The new member is the last of `project.members`. */
export function addMember(project: Project, name: string, context: ChangeContext): Result<Project> {
  const limitError = getMemberLimitError(project);
  if (limitError) return createFailure(limitError);
  const validName = validateMemberName(project, name);
  if (!validName.ok) return validName;

  const color = getNextMemberColor(project.members);
  const member = { id: context.createId(), name: validName.value, color };
  return createSuccess({ ...project, members: [...project.members, member] });
}

/** Rewrites the member id and name that run records and comments hold. */
function replaceAttribution(
  project: Project,
  memberId: string,
  { id, name }: { id: string | null; name: string },
): Project {
  return {
    ...project,
    runRecords: mapPreservingIdentity(project.runRecords, (record) =>
      record.assigneeId === memberId ? { ...record, assigneeId: id, assigneeName: name } : record,
    ),
    comments: mapPreservingIdentity(project.comments, (comment) =>
      comment.authorId === memberId ? { ...comment, authorId: id, authorName: name } : comment,
    ),
  };
}

export function renameMember(project: Project, memberId: string, name: string): Result<Project> {
  const member = findMember(project, memberId);
  if (!member) return MEMBER_DELETED_FAILURE;
  const validName = validateMemberName(project, name, memberId);
  if (!validName.ok) return validName;
  if (validName.value === member.name) return createSuccess(project);

  const renamedMember = { ...member, name: validName.value };
  return createSuccess({
    ...replaceAttribution(project, memberId, renamedMember),
    members: project.members.map((other) => (other === member ? renamedMember : other)),
  });
}

export function getOpenAssignedSteps(project: Project, memberId: string): Step[] {
  return project.steps.filter((step) => step.assigneeId === memberId && step.finishedAt === null);
}

/** A null `assigneeId` leaves the steps unassigned. Done steps keep their assignee. */
export function reassignOpenSteps(
  project: Project,
  memberId: string,
  assigneeId: string | null,
  context: ChangeContext,
): Result<Project> {
  if (assigneeId !== null && !findMember(project, assigneeId)) return MEMBER_DELETED_FAILURE;
  const openSteps = new Set(getOpenAssignedSteps(project, memberId));
  const { steps } = patchSteps(project, (step) =>
    openSteps.has(step) ? { assigneeId } : undefined,
  );
  return replaceSteps(project, steps, context);
}

/** Refused while the member has open steps. Records and comments keep the name. */
export function deleteMember(project: Project, memberId: string): Result<Project> {
  const member = findMember(project, memberId);
  if (!member) return MEMBER_DELETED_FAILURE;
  const openTitles = getOpenAssignedSteps(project, memberId).map(({ title }) => title);
  if (openTitles.length > 0) {
    return createFailure(`Reassign ${formatNameList(openTitles)} before deleting ${member.name}.`);
  }
  return createSuccess({
    ...replaceAttribution(project, memberId, { id: null, name: member.name }),
    members: project.members.filter((other) => other !== member),
    steps: mapPreservingIdentity(project.steps, (step) =>
      step.assigneeId === memberId ? { ...step, assigneeId: null } : step,
    ),
  });
}
