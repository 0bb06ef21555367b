import { MAX_LENGTH } from '../limits';
import type { Project } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { validateOptionalText } from '../validation';

/** Blank `text` removes the reason. */
export function setLateReason(project: Project, recordId: string, text: string): Result<Project> {
  const record = project.runRecords.find(({ id }) => id === recordId);
  if (!record) return createFailure('This step is no longer finished. Add a comment instead.');
  const validText = validateOptionalText(text.trim(), MAX_LENGTH.comment);
  if (!validText.ok) return validText;

  const lateReason = validText.value === '' ? null : validText.value;
  if (lateReason === record.lateReason) return createSuccess(project);
  const runRecords = project.runRecords.map((otherRecord) =>
    otherRecord === record ? { ...record, lateReason } : otherRecord,
  );
  return createSuccess({ ...project, runRecords });
}
