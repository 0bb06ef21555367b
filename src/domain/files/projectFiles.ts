import type { ChangeContext } from '../changeContext';
import { findStep } from '../model/lookups';
import type { FileItem, Project } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { STEP_DELETED_FAILURE } from '../steps/stepPatches';
import { getNameKey } from '../text';
import { joinFileName, splitFileName } from './paths';

/** Numbers a repeated name, as in "Photo 2.jpg": every captured photo arrives with the same one. */
function getUniqueName(files: readonly FileItem[], name: string): string {
  const usedKeys = new Set(files.map((file) => getNameKey(file.name)));
  const { baseName, extension } = splitFileName(name);
  let uniqueName = name;
  for (let number = 2; usedKeys.has(getNameKey(uniqueName)); number += 1) {
    uniqueName = joinFileName(`${baseName} ${number}`, extension);
  }
  return uniqueName;
}

function resolveStepId(project: Project, stepId: string | null): string | null {
  return stepId !== null && findStep(project, stepId) ? stepId : null;
}

/** A file whose step was deleted during the copy stays with the project, as the step's others do. */
export function addFileItem(
  project: Project,
  fields: Omit<FileItem, 'createdAt'>,
  context: ChangeContext,
): Result<Project> {
  const file: FileItem = {
    ...fields,
    stepId: resolveStepId(project, fields.stepId),
    name: getUniqueName(project.files, fields.name),
    createdAt: context.now,
  };
  return createSuccess({ ...project, files: [...project.files, file] });
}

export function findFileItem(project: Project, fileId: string): FileItem | undefined {
  return project.files.find((file) => file.id === fileId);
}

export function removeFileItem(project: Project, fileId: string): Result<Project> {
  if (!findFileItem(project, fileId)) return createSuccess(project);
  return createSuccess({ ...project, files: project.files.filter((file) => file.id !== fileId) });
}

/** A null `stepId` leaves the file with the project alone. */
export function setFileStep(
  project: Project,
  fileId: string,
  stepId: string | null,
): Result<Project> {
  const file = findFileItem(project, fileId);
  if (!file) return createFailure('This file was deleted.');
  if (resolveStepId(project, stepId) !== stepId) return STEP_DELETED_FAILURE;
  if (file.stepId === stepId) return createSuccess(project);
  const files = project.files.map((item) => (item === file ? { ...file, stepId } : item));
  return createSuccess({ ...project, files });
}
