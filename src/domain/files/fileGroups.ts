import type { FileItem, Project, Step } from '../model/project';

export const PROJECT_GROUP_TITLE = 'Whole project';

export interface FileGroup {
  /** Null for the files that belong to the project alone. */
  step: Step | null;
  files: FileItem[];
}

/** The non-empty groups: the project's own files, then each step's in map order, oldest first. */
export function groupFilesByStep({ steps, files }: Pick<Project, 'steps' | 'files'>): FileGroup[] {
  const projectGroup: FileGroup = { step: null, files: [] };
  const groupsByStepId = new Map<string | null, FileGroup>(
    steps.map((step) => [step.id, { step, files: [] }]),
  );
  for (const file of files) (groupsByStepId.get(file.stepId) ?? projectGroup).files.push(file);
  return [projectGroup, ...groupsByStepId.values()].filter((group) => group.files.length > 0);
}
