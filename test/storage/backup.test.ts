import { strFromU8, unzipSync } from 'fflate';
import { selectSettings } from '../../src/store/selectors';
import {
  backUpProjects,
  exportProject,
  exportUnreadableProject,
} from '../../src/store/storage/backupThunks';
import {
  buildProjectWithPhoto,
  corruptBothCopies,
  ignoreProgress,
  launchApp,
  setUpApp,
  writeAttachment,
} from './support';

const KITCHEN = buildProjectWithPhoto('kitchen');
const GARDEN = buildProjectWithPhoto('garden');

function readSharedEntries({ sharing }): Record<string, string> {
  const entries = Object.entries(unzipSync(sharing.sharedFiles.at(-1).bytes));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

test('a backup holds the manifest and the files that records refer to', async () => {
  const { services, store } = await setUpApp([KITCHEN, GARDEN]);
  writeAttachment(services, 'attachments/kitchen/orphan.jpg');

  await store.dispatch(backUpProjects(ignoreProgress));

  expect(Object.keys(readSharedEntries(services))).toEqual([
    'backup.json',
    'kitchen-photo.jpg',
    'garden-photo.jpg',
  ]);
});

test('a backup holds no API key', async () => {
  const { services, store } = await setUpApp([KITCHEN]);
  await services.secrets.setApiKey('gemini', 'secret-key');

  await store.dispatch(backUpProjects(ignoreProgress));

  expect(JSON.stringify(readSharedEntries(services))).not.toContain('secret-key');
});

test('progress rises to 1', async () => {
  const { store } = await setUpApp([KITCHEN]);
  const fractions = [];

  await store.dispatch(backUpProjects((fraction) => fractions.push(fraction)));

  expect(fractions).toEqual([0.5, 1]);
});

test('a shared backup records its time', async () => {
  const { services, store } = await setUpApp([KITCHEN]);

  await store.dispatch(backUpProjects(ignoreProgress));

  expect(selectSettings(store.getState()).lastBackupAt).toBe(services.clock.getNow());
});

test('a cancelled share sheet does not count as a backup', async () => {
  const { services, store } = await setUpApp([KITCHEN]);
  services.sharing.setNextOutcome('cancelled');

  await store.dispatch(backUpProjects(ignoreProgress));

  expect(selectSettings(store.getState()).lastBackupAt).toBeNull();
});

test('a backup counts the files that are missing from the device', async () => {
  const { services, store } = await setUpApp([KITCHEN, GARDEN]);
  await services.fileSystem.removePath('/app/documents/attachments/garden');

  const result = await store.dispatch(backUpProjects(ignoreProgress));

  expect(result.value).toEqual({ wasShared: true, missingFileCount: 1 });
});

test('a backup that cannot fit says how much space to free', async () => {
  const { services, store } = await setUpApp([KITCHEN]);
  const photoPath = '/app/documents/attachments/kitchen/kitchen-photo.jpg';
  services.fileSystem.writeBytes(photoPath, new Uint8Array(1), 300e6);
  services.fileSystem.setFreeBytes(100e6);

  const result = await store.dispatch(backUpProjects(ignoreProgress));

  expect(result.error).toMatch(/Free up 200 MB/);
});

test('an archive that was written incompletely is not shared', async () => {
  const { services, store } = await setUpApp([KITCHEN]);
  const { zipFiles } = services.archiver;
  services.archiver.zipFiles = (paths, ...rest) => zipFiles(paths.slice(0, 1), ...rest);

  const result = await store.dispatch(backUpProjects(ignoreProgress));

  expect(result.error).toMatch(/Couldn’t prepare the file/);
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('an export holds only its project', async () => {
  const { services, store } = await setUpApp([KITCHEN, GARDEN]);

  await store.dispatch(exportProject(GARDEN, ignoreProgress));

  const entries = readSharedEntries(services);
  expect(JSON.parse(entries['backup.json']).projects).toEqual([GARDEN]);
  expect(Object.keys(entries)).toEqual(['backup.json', 'garden-photo.jpg']);
});

test('an unreadable project is exported exactly as it is stored', async () => {
  const { services } = await setUpApp([KITCHEN, GARDEN]);
  corruptBothCopies(services, 'project/kitchen');
  const store = await launchApp(services);
  const [unreadableProject] = store.getState().storage.unreadableProjects;

  await store.dispatch(exportUnreadableProject(unreadableProject, ignoreProgress));

  expect(readSharedEntries(services)).toEqual({
    'primary.txt': services.storage.primary.getString('project/kitchen'),
    'replica.txt': services.storage.replica.getString('project/kitchen'),
    'kitchen-photo.jpg': 'bytes of attachments/kitchen/kitchen-photo.jpg',
  });
});
