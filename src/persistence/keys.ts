export const SETTINGS_KEY = 'settings';
export const PROJECT_KEY_PREFIX = 'project/';
export const STAGED_KEY_PREFIX = 'staged/';
export const MARKER_KEY_PREFIX = 'marker/';

export function getProjectKey(projectId: string): string {
  return PROJECT_KEY_PREFIX + projectId;
}

/** Holds a project of a restore until it is copied to its project key. */
export function getStagedKey(projectId: string): string {
  return STAGED_KEY_PREFIX + projectId;
}

export function extractProjectIds(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
