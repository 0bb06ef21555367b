import { formatBytes } from '../../domain/format/quantities';

/** Why a backup is not restored, as text for the user. */
export const BACKUP_ERRORS = {
  foreign: 'This file isn’t a Team Workflow Planner backup.',
  truncated:
    'This file isn’t a complete zip archive. If it is a backup, it was cut short: copy it to this phone again.',
  damaged: 'This backup is damaged: its contents can’t be read.',
  newerVersion:
    'This backup was made by a newer version of the app. Update the app, then try again.',
  unknownTimeZone:
    'This backup uses a time zone that this phone doesn’t know. Update the phone, then try again.',
  unsafePath: 'This backup names a location outside its own folder, so it isn’t safe to open.',
};

export function describeMissingFile(fileName: string): string {
  return `This backup is damaged: “${fileName}” is missing from it.`;
}

export function describeOversizedPart(label: string, maxBytes: number): string {
  return `This backup is too large: ${label} is over the limit of ${formatBytes(maxBytes)}.`;
}
