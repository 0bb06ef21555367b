import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { getSchedule } from '../../src/domain/schedule/getSchedule';
import { parseManifest } from '../../src/persistence/backup/manifest';
import { openBackup } from '../../src/store/storage/restoreThunks';
import { MONDAY_0900 } from '../support/builders';
import { buildCalendar } from '../support/calendars';
import { readBackupFixture } from './fixtures';
import {
  buildProjectWithPhoto,
  createBackupBytes,
  editBackup,
  getProjectNames,
  ignoreProgress,
  launchApp,
  openBackupBytes,
  readAttachments,
  restoreBackupBytes,
  setUpApp,
} from './support';

const KITCHEN = buildProjectWithPhoto('kitchen');
const GARDEN = buildProjectWithPhoto('garden');
const ROOF = buildProjectWithPhoto('roof');

let validBytes: Uint8Array;

beforeAll(async () => {
  validBytes = await createBackupBytes([GARDEN, ROOF]);
});

function editManifest(fields) {
  return editBackup(validBytes, (manifest) => Object.assign(manifest, fields));
}

/** Edits the last project, so that a valid one precedes the fault. */
function editRoof(fields) {
  return editManifest({ projects: [GARDEN, { ...ROOF, ...fields }] });
}

function editEntries(edit) {
  return editBackup(validBytes, (_manifest, entries) => edit(entries));
}

function linkFirstStep(predecessorId: string) {
  return editRoof({
    steps: [{ ...ROOF.steps[0], predecessorIds: [predecessorId] }, ROOF.steps[1]],
  });
}

function relocatePhoto(relativePath: string) {
  return editRoof({ files: [{ ...ROOF.files[0], relativePath }] });
}

test.each([
  ['cut in half', /cut short/, () => validBytes.slice(0, validBytes.length / 2)],
  ['with no bytes', /cut short/, () => new Uint8Array()],
  ['of other files', /isn’t a Team Workflow Planner/, () => zipSync({ 'a.txt': strToU8('a') })],
  ['of another app', /isn’t a Team Workflow Planner/, () => editManifest({ format: 'other' })],
  ['of a newer version', /newer version/, () => editManifest({ formatVersion: 99 })],
  ['with broken JSON', /damaged/, () => zipSync({ 'backup.json': strToU8('{"format":') })],
  ['with a malformed project', /damaged/, () => editRoof({ steps: 'none' })],
  [
    'with an unknown time zone',
    /time zone/,
    () => editRoof({ calendar: buildCalendar({ timeZone: 'Mars/Olympus' }) }),
  ],
  ['with a project twice', /damaged/, () => editRoof({ id: 'garden', files: [] })],
  ['with a dangling link', /“roof” .* missing step/, () => linkFirstStep('unknown')],
  ['with a cycle', /“roof” .* loop/, () => linkFirstStep('b')],
  ['with a project id of ..', /outside its own folder/, () => editRoof({ id: '..', files: [] })],
  ['with a path into storage', /outside its own folder/, () => relocatePhoto('mmkv/primary')],
  [
    'with a path into another project',
    /outside its own folder/,
    () => relocatePhoto('attachments/roof/../kitchen/roof-photo.jpg'),
  ],
  [
    'with an entry outside its directory',
    /outside its own folder/,
    () => editEntries((entries) => (entries['../escape.txt'] = strToU8('a'))),
  ],
  [
    'without a file that it lists',
    /“roof-photo.jpg” is missing/,
    () => editEntries((entries) => delete entries['roof-photo.jpg']),
  ],
  [
    'with the file id of a local project',
    /damaged/,
    () => relocatePhoto('attachments/roof/kitchen-photo.jpg'),
  ],
])('an archive %s is refused with its cause', async (_fault, expectedError, buildBytes) => {
  const app = await setUpApp([KITCHEN]);

  const result = await restoreBackupBytes(app, buildBytes());

  expect(result.error).toMatch(expectedError);
  expect(Object.keys(readAttachments(app.services))).toEqual([KITCHEN.files[0].relativePath]);
  expect(getProjectNames(await launchApp(app.services))).toEqual(['kitchen']);
});

test('a file that is not a zip is refused and its copy is removed', async () => {
  const app = await setUpApp();

  const result = await openBackupBytes(app, strToU8('%PDF-1.7'), 'quote.pdf');

  expect(result.error).toMatch(/isn’t a Team Workflow Planner backup/);
  expect(app.services.fileSystem.listPaths()).toEqual([]);
});

test('an archive larger than the free space is refused', async () => {
  const { services, store } = await setUpApp();
  services.mediaPicker.queueFile({ name: 'backup.zip', sizeBytes: 100e9 });

  const result = await store.dispatch(openBackup(ignoreProgress));

  expect(result.error).toMatch(/too large for the free storage/);
});

test.each([
  ['backup.json', 200e6, /project data is over the limit of 100 MB/],
  ['roof-photo.jpg', 501e6, /“roof-photo.jpg” is over the limit of 500 MB/],
  ['roof-photo.jpg', 400e6, /Free up 320 MB/],
  // What the archiver leaves after skipping a symbolic link or failing to flush a file.
  ['roof-photo.jpg', 1000, /“roof-photo.jpg” is missing/],
])('an entry %s that declares %d bytes is refused', async (path, sizeBytes, expectedError) => {
  const app = await setUpApp();
  const { archiver, fileSystem } = app.services;
  const { listEntries } = archiver;
  archiver.listEntries = async (archivePath) =>
    (await listEntries(archivePath)).map((entry) =>
      entry.path === path ? { path, sizeBytes } : entry,
    );
  fileSystem.setFreeBytes(100e6);

  const result = await restoreBackupBytes(app, validBytes);

  expect(result.error).toMatch(expectedError);
});

describe('generated input', () => {
  const RUN_OPTIONS = { seed: 7, numRuns: 300 };

  function listFieldLocations(node) {
    if (typeof node !== 'object' || node === null) return [];
    return Object.keys(node).flatMap((key) => [{ node, key }, ...listFieldLocations(node[key])]);
  }

  test('a manifest with any one field replaced is refused or can be scheduled', () => {
    const text = strFromU8(unzipSync(readBackupFixture(1))['backup.json']);
    const values = fc.oneof(fc.jsonValue(), fc.double(), fc.integer(), fc.string());

    fc.assert(
      fc.property(fc.nat(), values, (index, value) => {
        const json = JSON.parse(text);
        const locations = listFieldLocations(json);
        const { node, key } = locations[index % locations.length];
        node[key] = value;

        const manifest = parseManifest(JSON.stringify(json));

        const projects = manifest.ok ? manifest.value.projects : [];
        return projects.every(
          (project) => getSchedule(project, MONDAY_0900).stepsById.size === project.steps.length,
        );
      }),
      RUN_OPTIONS,
    );
  });

  test('an archive with any one byte replaced restores all of its projects or none', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(validBytes.length - 1), fc.nat(255), async (index, byte) => {
        const app = await setUpApp();

        const result = await restoreBackupBytes(app, validBytes.with(index, byte));

        expect(getProjectNames(app.store)).toHaveLength(result.ok ? 2 : 0);
      }),
      RUN_OPTIONS,
    );
  });
});
