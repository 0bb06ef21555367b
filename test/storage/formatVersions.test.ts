import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { projectSchema } from '../../src/domain/model/project';
import { settingsSchema } from '../../src/domain/model/settings';
import { FORMAT_VERSION, MIGRATIONS } from '../../src/persistence/migrations';
import { MONDAY_0900 } from '../support/builders';
import { readBackupFixture, readStorageFixture } from './fixtures';
import {
  getProjectNames,
  launchApp,
  readAttachments,
  restoreBackupBytes,
  setUpApp,
} from './support';

const FORMAT_VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);
const FIXTURE_PROJECT_NAMES = ['Episode 14', 'Kitchen refit'];

test('every earlier format version has a migration', () => {
  expect(Object.keys(MIGRATIONS).map(Number)).toEqual(FORMAT_VERSIONS.slice(0, -1));
});

// When this fails, a schema has changed without a new format version: see docs/data.md.
test('the schemas have exactly the fields of the current fixture', () => {
  const { settings, ...valuesByKey } = readStorageFixture(FORMAT_VERSION);
  const projects = Object.values(valuesByKey).flatMap((value) => value.data ?? []);

  expect(projects.map((project) => projectSchema.parse(project))).toEqual(projects);
  expect(settingsSchema.parse(settings.data)).toEqual(settings.data);
});

describe.each(FORMAT_VERSIONS)('format version %d', (formatVersion) => {
  test('stored data opens', async () => {
    const services = createFakeServices({ now: MONDAY_0900 });
    for (const [key, value] of Object.entries(readStorageFixture(formatVersion))) {
      services.storage.primary.setString(key, JSON.stringify(value));
    }

    const store = await launchApp(services);

    expect(getProjectNames(store)).toEqual(FIXTURE_PROJECT_NAMES);
    expect(store.getState().settings.ownMemberName).toBe('Mina');
  });

  test('a backup is restored with its files', async () => {
    const app = await setUpApp();

    await restoreBackupBytes(app, readBackupFixture(formatVersion));

    expect(getProjectNames(app.store)).toEqual(FIXTURE_PROJECT_NAMES);
    expect(Object.values(readAttachments(app.services))).toContain(
      '1. Workshop, wide\n2. Hands, close\n',
    );
  });
});
