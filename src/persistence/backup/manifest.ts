import * as z from 'zod/mini';
import { projectSchema, type Project } from '../../domain/model/project';
import { findInvariantViolation } from '../../domain/projects/invariants';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { Instant } from '../../domain/time';
import { FORMAT_VERSION, migrateDocument } from '../migrations';
import { hasSafePaths, hasUniqueEntryNames } from './entryNames';
import { BACKUP_ERRORS } from './backupErrors';

const FORMAT_NAME = 'team-workflow-planner-backup';

/** The part that every format version keeps. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int() });

const bodySchema = z.object({
  createdAt: projectSchema.shape.createdAt,
  fileNames: z.array(z.string()),
  projects: z.array(z.unknown()).check(z.minLength(1)),
});

export interface Manifest {
  createdAt: Instant;
  /** The entries written beside the manifest. A file that was already missing is not listed. */
  fileNames: string[];
  projects: readonly Project[];
}

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...manifest });
}

function parseProject(data: unknown, formatVersion: number): Result<Project> {
  const parsed = projectSchema.safeParse(migrateDocument('project', data, formatVersion));
  if (!parsed.success) {
    // An intact backup can name a zone that is newer than this device's time zone database.
    const isZoneOnly = parsed.error.issues.every(({ path }) => path.at(-1) === 'timeZone');
    return createFailure(isZoneOnly ? BACKUP_ERRORS.unknownTimeZone : BACKUP_ERRORS.damaged);
  }
  const project = parsed.data;
  if (!hasSafePaths(project)) return createFailure(BACKUP_ERRORS.unsafePath);
  const violation = findInvariantViolation(project);
  if (violation) return createFailure(`“${project.name}” can’t be restored. ${violation}`);
  return createSuccess(project);
}

/** Throws when `json` does not match the schemas. */
function parseManifestJson(json: unknown): Result<Manifest> {
  const header = headerSchema.safeParse(json);
  if (!header.success) return createFailure(BACKUP_ERRORS.foreign);
  if (header.data.formatVersion > FORMAT_VERSION) return createFailure(BACKUP_ERRORS.newerVersion);

  const body = bodySchema.parse(json);
  const projects: Project[] = [];
  for (const data of body.projects) {
    const project = parseProject(data, header.data.formatVersion);
    if (!project.ok) return project;
    projects.push(project.value);
  }
  const hasUniqueIds = new Set(projects.map(({ id }) => id)).size === projects.length;
  if (!hasUniqueIds || !hasUniqueEntryNames(projects)) return createFailure(BACKUP_ERRORS.damaged);
  return createSuccess({ ...body, projects });
}

export function parseManifest(text: string): Result<Manifest> {
  try {
    return parseManifestJson(JSON.parse(text));
  } catch {
    return createFailure(BACKUP_ERRORS.damaged);
  }
}
