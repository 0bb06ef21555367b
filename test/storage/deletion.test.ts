import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { addFile } from '../../src/store/fileThunks';
import { addProject } from '../../src/store/projectThunks';
import { backUpProjects } from '../../src/store/storage/backupThunks';
import { cleanUpFiles } from '../../src/store/storage/cleanUpThunks';
import { deleteAllData, deleteProject } from '../../src/store/storage/storageThunks';
import { MONDAY_0900 } from '../support/builders';
import {
  buildProjectWithPhoto,
  corruptBothCopies,
  getProjectNames,
  ignoreProgress,
  launchApp,
  readAttachments,
  setDiskFull,
  setUpApp,
  writeAttachment,
} from './support';

const KITCHEN = buildProjectWithPhoto('kitchen');
const GARDEN = buildProjectWithPhoto('garden');
const KITCHEN_PHOTO = 'attachments/kitchen/kitchen-photo.jpg';
const GARDEN_PHOTO = 'attachments/garden/garden-photo.jpg';

function listDocumentKeys({ storage }) {
  const keys = [...storage.primary.listKeys(), ...storage.replica.listKeys()];
  return [...new Set(keys)].filter((key) => key !== 'marker/installed');
}

/** Storage refuses writes until a file is removed. */
function fillDiskWithFiles(services) {
  setDiskFull(services, true);
  services.fileSystem.setWriteHook(() => setDiskFull(services, false));
}

describe('deleting a project', () => {
  test('removes its keys from both instances, and its files', async () => {
    const { services, store } = await setUpApp([KITCHEN, GARDEN]);

    await store.dispatch(deleteProject('kitchen'));

    expect(listDocumentKeys(services)).toEqual(['project/garden']);
    expect(Object.keys(readAttachments(services))).toEqual([GARDEN_PHOTO]);
  });

  test('removes an unreadable project and its notice', async () => {
    const { services } = await setUpApp([KITCHEN]);
    corruptBothCopies(services, 'project/kitchen');
    const store = await launchApp(services);

    await store.dispatch(deleteProject('kitchen'));

    expect(store.getState().storage.unreadableProjects).toEqual([]);
    expect([...listDocumentKeys(services), ...services.fileSystem.listPaths()]).toEqual([]);
  });

  test('succeeds on a disk that its own files fill', async () => {
    const { services, store } = await setUpApp([KITCHEN]);
    fillDiskWithFiles(services);

    await store.dispatch(deleteProject('kitchen'));

    expect(getProjectNames(await launchApp(services))).toEqual([]);
  });

  test('reports failure and keeps the project when the disk stays full', async () => {
    const { services, store } = await setUpApp([KITCHEN]);
    setDiskFull(services, true);

    const result = await store.dispatch(deleteProject('kitchen'));

    expect(result.error).toMatch(/Couldn’t delete/);
    expect(getProjectNames(store)).toEqual(['kitchen']);
  });
});

describe('Delete all data', () => {
  test('clears both instances, the files, exported copies and the API keys', async () => {
    const { services, store } = await setUpApp([KITCHEN], { ownMemberName: 'Mina' });
    await services.secrets.setApiKey('claude', 'key');
    await store.dispatch(backUpProjects(ignoreProgress));

    await store.dispatch(deleteAllData());

    expect(listDocumentKeys(services)).toEqual([]);
    expect(services.fileSystem.listPaths()).toEqual([]);
    expect(services.secrets.apiKeys.size).toBe(0);
  });

  test('succeeds on a disk that the files fill', async () => {
    const { services, store } = await setUpApp([KITCHEN]);
    fillDiskWithFiles(services);

    await store.dispatch(deleteAllData());

    expect(listDocumentKeys(services)).toEqual([]);
  });

  test('reports an API key that it could not remove', async () => {
    const { services, store } = await setUpApp([KITCHEN]);
    services.secrets.isLocked = true;

    const result = await store.dispatch(deleteAllData());

    expect(result.error).toMatch(/files or keys remain/);
  });

  test('keeps a project created before its files were finally removed', async () => {
    const { services, store } = await setUpApp([KITCHEN]);
    services.fileSystem.setWriteHook(() => Promise.reject(new Error('EIO')));
    await store.dispatch(deleteAllData());
    services.fileSystem.setWriteHook(null);
    store.dispatch(addProject(() => GARDEN));
    writeAttachment(services, GARDEN_PHOTO);

    const nextStore = await launchApp(services);

    expect(getProjectNames(nextStore)).toEqual(['garden']);
    expect(Object.keys(readAttachments(services))).toEqual([GARDEN_PHOTO]);
  });
});

describe('clean-up at launch', () => {
  test('removes files that no record refers to', async () => {
    const { services } = await setUpApp([KITCHEN]);
    writeAttachment(services, 'attachments/kitchen/orphan.jpg');
    writeAttachment(services, 'attachments/unknown/orphan.jpg');

    await launchApp(services);

    expect(Object.keys(readAttachments(services))).toEqual([KITCHEN_PHOTO]);
  });

  test('removes no file when storage loads empty', async () => {
    const { services } = await setUpApp([KITCHEN]);
    services.storage.primary.discardValues();
    services.storage.replica.discardValues();

    await launchApp(services);

    expect(Object.keys(readAttachments(services))).toEqual([KITCHEN_PHOTO]);
  });

  test('keeps a file whose import has not written its record yet', async () => {
    const { services, store } = await setUpApp([{ ...KITCHEN, files: [] }]);
    const { moveFile } = services.fileSystem;
    let cleanUp;
    services.fileSystem.moveFile = async (sourcePath, targetPath) => {
      await moveFile(sourcePath, targetPath);
      cleanUp = store.dispatch(cleanUpFiles());
      await new Promise(setImmediate);
    };
    services.mediaPicker.queueFile({ name: 'site.jpg', content: 'new photo' });

    await store.dispatch(
      addFile({ projectId: 'kitchen', stepId: null }, 'library', ignoreProgress),
    );
    await cleanUp;

    expect(Object.values(readAttachments(services))).toEqual(['new photo']);
  });

  test('removes the API keys that an earlier installation left', async () => {
    const services = createFakeServices({ now: MONDAY_0900 });
    await services.secrets.setApiKey('gemini', 'old key');

    await launchApp(services);

    expect(services.secrets.apiKeys.size).toBe(0);
  });

  test('keeps an API key saved after the first launch', async () => {
    const services = createFakeServices({ now: MONDAY_0900 });
    await launchApp(services);
    await services.secrets.setApiKey('gemini', 'key');

    await launchApp(services);

    expect(services.secrets.apiKeys.size).toBe(1);
  });
});
