import * as z from 'zod/mini';
import { projectSchema, type Project } from '../domain/model/project';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/model/settings';
import { createSuccess, type Result } from '../domain/result';
import type { ReplicatedStorage } from '../services/keyValueStore';
import { findProjectName, type Envelope } from './envelope';
import { extractProjectIds, getProjectKey, PROJECT_KEY_PREFIX, SETTINGS_KEY } from './keys';
import { FORMAT_VERSION, migrateDocument } from './migrations';
import { listKeys, readCopies, writeCopies } from './replication';
import { selectLatestCopy, type UnreadableCause } from './selectLatestCopy';
import { readCommittedCopies } from './stagedRestore';

export interface UnreadableProject {
  id: string;
  /** Null when the stored text no longer shows it. */
  name: string | null;
  cause: UnreadableCause;
}

interface LoadedProjects {
  projects: Project[];
  unreadableProjects: UnreadableProject[];
  tombstoneIds: string[];
}

const listSchema = z.custom(Array.isArray);

/** Checks the top level of a project without visiting the items of its collections. */
const outlineSchema = z.extend(z.omit(projectSchema, { baseline: true, calendar: true }), {
  members: listSchema,
  steps: listSchema,
  runRecords: listSchema,
  comments: listSchema,
  files: listSchema,
  chatMessages: listSchema,
});

function isReplicated(copies: readonly string[], text = copies[0]): boolean {
  return copies.length === 2 && copies[0] === text && copies[1] === text;
}

/** Null for a tombstone. */
function decodeProject(
  { data, formatVersion }: Envelope,
  hasIdenticalCopies: boolean,
): Project | null {
  if (data === null) return null;
  // Identical copies are exactly what the app wrote, and the full schema costs 20 times JSON.parse.
  const isTrusted =
    hasIdenticalCopies && formatVersion === FORMAT_VERSION && outlineSchema.safeParse(data).success;
  if (isTrusted) return data as Project;
  return projectSchema.parse(migrateDocument('project', data, formatVersion));
}

/** Reads every project, oldest first, and repairs each missing, outdated or damaged copy. */
export function loadProjects(storage: ReplicatedStorage): LoadedProjects {
  const loaded: LoadedProjects = { projects: [], unreadableProjects: [], tombstoneIds: [] };
  const stagedCopiesById = readCommittedCopies(storage);
  const storedIds = extractProjectIds(listKeys(storage), PROJECT_KEY_PREFIX);

  for (const id of new Set([...storedIds, ...stagedCopiesById.keys()])) {
    const key = getProjectKey(id);
    const storedCopies = readCopies(storage, key);
    const copies = [...storedCopies, ...(stagedCopiesById.get(id) ?? [])];
    const latest = selectLatestCopy(copies, (envelope) => {
      const project = decodeProject(envelope, isReplicated(copies));
      if (project && project.id !== id) throw new Error(`Key ${key} holds project ${project.id}`);
      return project;
    });
    if (!latest.ok) {
      loaded.unreadableProjects.push({ id, name: findProjectName(copies), cause: latest.error });
      continue;
    }
    const { text, value: project } = latest.value;
    if (!isReplicated(storedCopies, text)) writeCopies(storage, key, text);
    if (project) loaded.projects.push(project);
    else loaded.tombstoneIds.push(id);
  }

  loaded.projects.sort((first, second) => first.createdAt - second.createdAt);
  return loaded;
}

/** Reads the settings and repairs their other copy. */
export function loadSettings(storage: ReplicatedStorage): Result<Settings, UnreadableCause> {
  const copies = readCopies(storage, SETTINGS_KEY);
  if (copies.length === 0) return createSuccess(DEFAULT_SETTINGS);

  const latest = selectLatestCopy(copies, ({ data, formatVersion }) =>
    settingsSchema.parse(migrateDocument('settings', data, formatVersion)),
  );
  if (!latest.ok) return latest;
  const { text, value: settings } = latest.value;
  if (!isReplicated(copies, text)) writeCopies(storage, SETTINGS_KEY, text);
  return createSuccess(settings);
}
