import type { ChangeContext } from '../changeContext';
import { MAX_LENGTH } from '../limits';
import { findMember, findStep } from '../model/lookups';
import type { Comment, Project } from '../model/project';
import { createSuccess, type Result } from '../result';
import { STEP_DELETED_FAILURE } from '../steps/stepPatches';
import { validateRequiredText } from '../validation';

type CommentInput = Pick<Comment, 'stepId' | 'authorId' | 'text'>;

/** The new comment is the last of `project.comments`. */
export function addComment(
  project: Project,
  { stepId, authorId, text }: CommentInput,
  context: ChangeContext,
): Result<Project> {
  if (!findStep(project, stepId)) return STEP_DELETED_FAILURE;
  const validText = validateRequiredText(text.trim(), MAX_LENGTH.comment, 'Write a comment first.');
  if (!validText.ok) return validText;

  const author = findMember(project, authorId);
  const comment = {
    id: context.createId(),
    stepId,
    authorId: author?.id ?? null,
    authorName: author?.name ?? null,
    text: validText.value,
    createdAt: context.now,
  };
  return createSuccess({ ...project, comments: [...project.comments, comment] });
}

/** Idempotent. */
export function deleteComment(project: Project, commentId: string): Result<Project> {
  const comments = project.comments.filter(({ id }) => id !== commentId);
  const isUnchanged = comments.length === project.comments.length;
  return createSuccess(isUnchanged ? project : { ...project, comments });
}
