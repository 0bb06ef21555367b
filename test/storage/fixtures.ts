import { readFileSync } from 'node:fs';
import { join } from 'node:path';

function readFixture(formatVersion: number, name: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures', `format-${formatVersion}`, name));
}

/** The parsed value of each storage key. */
export function readStorageFixture(formatVersion: number) {
  return JSON.parse(readFixture(formatVersion, 'storage.json').toString());
}

export function readBackupFixture(formatVersion: number): Uint8Array {
  return new Uint8Array(readFixture(formatVersion, 'backup.zip'));
}
