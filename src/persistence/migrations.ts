type DocumentKind = 'project' | 'settings';

/** Pure functions that convert each kind of document from one format version to the next. */
type Migration = Record<DocumentKind, (data: unknown) => unknown>;

/** The version of stored documents and of backups. docs/data.md says how to raise it. */
export const FORMAT_VERSION = 1;

/** Keyed by the version that each migration reads. */
export const MIGRATIONS: Readonly<Record<number, Migration>> = {};

/** Converts `data` to `FORMAT_VERSION`. Throws when a migration is missing or fails. */
export function migrateDocument(kind: DocumentKind, data: unknown, formatVersion: number): unknown {
  if (formatVersion === FORMAT_VERSION) return data;
  const migration = MIGRATIONS[formatVersion];
  if (!migration) throw new Error(`No migration reads formatVersion ${formatVersion}`);
  return migrateDocument(kind, migration[kind](data), formatVersion + 1);
}
