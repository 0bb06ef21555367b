import { unzipSync, zipSync } from 'fflate';
import { selectLocalCopyStatus } from '../../src/store/storage/storageSelectors';
import { closeBackup, restoreBackup } from '../../src/store/storage/restoreThunks';
import { deleteProject } from '../../src/store/storage/storageThunks';
import { unwrapResult } from '../support/builders';
import {
  buildProjectWithPhoto,
  corruptBothCopies,
  createBackupBytes,
  getProjectNames,
  ignoreProgress,
  launchApp,
  openBackupBytes,
  readAttachments,
  renameProject,
  restoreBackupBytes,
  setDiskFull,
  setUpApp,
} from './support';

const KITCHEN = buildProjectWithPhoto('kitchen');
const GARDEN = buildProjectWithPhoto('garden');
const ROOF = buildProjectWithPhoto('roof');

test('a restore on another device gives the same projects and bytes', async () => {
  const source = await setUpApp([KITCHEN, GARDEN]);
  const target = await setUpApp();

  await restoreBackupBytes(target, await createBackupBytes([KITCHEN, GARDEN]));

  const nextStore = await launchApp(target.services);
  expect(nextStore.getState().projects.items).toEqual([KITCHEN, GARDEN]);
  expect(readAttachments(target.services)).toEqual(readAttachments(source.services));
});

test('a backup that was unpacked and zipped again as a directory is restored', async () => {
  const app = await setUpApp();
  const bytes = zipSync({ 'My backup': unzipSync(await createBackupBytes([KITCHEN])) });

  await restoreBackupBytes(app, bytes);

  expect(Object.keys(readAttachments(app.services))).toEqual([KITCHEN.files[0].relativePath]);
});

test('a project that is not selected stays as it is', async () => {
  const app = await setUpApp([{ ...KITCHEN, name: 'pantry' }]);
  const backup = unwrapResult(await openBackupBytes(app, await createBackupBytes([KITCHEN, ROOF])));

  await app.store.dispatch(restoreBackup(backup, [backup.projects[1]], ignoreProgress));

  expect(getProjectNames(await launchApp(app.services))).toEqual(['pantry', 'roof']);
});

test('records that arrived without files get them back with no project selected', async () => {
  const app = await setUpApp([KITCHEN]);
  const attachments = readAttachments(app.services);
  await app.services.fileSystem.removePath('/app/documents/attachments');
  const backup = unwrapResult(await openBackupBytes(app, await createBackupBytes([KITCHEN])));

  await app.store.dispatch(restoreBackup(backup, [], ignoreProgress));

  expect(readAttachments(app.services)).toEqual(attachments);
});

test('a restore can replace an unreadable project', async () => {
  const { services } = await setUpApp([KITCHEN]);
  corruptBothCopies(services, 'project/kitchen');
  const store = await launchApp(services);

  await restoreBackupBytes({ services, store }, await createBackupBytes([KITCHEN]));

  expect(store.getState().storage.unreadableProjects).toEqual([]);
  expect(getProjectNames(await launchApp(services))).toEqual(['kitchen']);
});

test('closing a backup leaves no temporary file', async () => {
  const app = await setUpApp();
  const backup = unwrapResult(await openBackupBytes(app, await createBackupBytes([KITCHEN])));

  await app.store.dispatch(closeBackup(backup));

  expect(app.services.fileSystem.listPaths()).toEqual([]);
});

test.each([
  ['absent', []],
  ['identical', [KITCHEN]],
  ['older', [{ ...KITCHEN, updatedAt: KITCHEN.updatedAt - 1 }]],
  ['newer', [{ ...KITCHEN, updatedAt: KITCHEN.updatedAt + 1 }]],
  ['newer', [{ ...KITCHEN, name: 'changed at the same instant' }]],
])('the preview finds the local copy %s', async (expectedStatus, localProjects) => {
  const app = await setUpApp(localProjects);
  const backup = unwrapResult(await openBackupBytes(app, await createBackupBytes([KITCHEN])));

  expect(selectLocalCopyStatus(app.store.getState(), backup.projects[0])).toBe(expectedStatus);
});

test('a project that changes during the restore is not overwritten', async () => {
  const app = await setUpApp([KITCHEN]);
  const backup = unwrapResult(await openBackupBytes(app, await createBackupBytes([KITCHEN])));

  const pendingResult = app.store.dispatch(restoreBackup(backup, backup.projects, ignoreProgress));
  renameProject(app.store, 'kitchen', 'pantry');

  expect((await pendingResult).error).toMatch(/changed during the restore/);
  expect(getProjectNames(app.store)).toEqual(['pantry']);
});

test.each([
  ['storage is full', (services) => setDiskFull(services, true)],
  ['a file cannot be moved', (services) => services.fileSystem.failNextTransfer()],
])('nothing changes when %s', async (_fault, injectFault) => {
  const app = await setUpApp([KITCHEN]);
  const attachments = readAttachments(app.services);
  const backup = unwrapResult(await openBackupBytes(app, await createBackupBytes([GARDEN, ROOF])));
  injectFault(app.services);

  const result = await app.store.dispatch(restoreBackup(backup, backup.projects, ignoreProgress));

  expect(result.ok).toBe(false);
  expect(readAttachments(app.services)).toEqual(attachments);
  expect(getProjectNames(await launchApp(app.services))).toEqual(['kitchen']);
});

describe('when the disk fills just after the commit', () => {
  async function restoreOntoFillingDisk() {
    const app = await setUpApp();
    const { primary } = app.services.storage;
    primary.setWriteHook((key) => primary.setDiskFull(key.startsWith('project/')));
    await restoreBackupBytes(app, await createBackupBytes([KITCHEN, GARDEN]));
    primary.setWriteHook(null);
    return app;
  }

  test('every restored project opens while it is still full', async () => {
    const { services } = await restoreOntoFillingDisk();

    expect(getProjectNames(await launchApp(services))).toEqual(['kitchen', 'garden']);
  });

  test('completing the restore keeps a later change', async () => {
    const { services, store } = await restoreOntoFillingDisk();
    setDiskFull(services, false);

    renameProject(store, 'kitchen', 'pantry');

    expect(getProjectNames(await launchApp(services))).toEqual(['pantry', 'garden']);
  });

  test('completing the restore keeps a later delete', async () => {
    const { services, store } = await restoreOntoFillingDisk();
    setDiskFull(services, false);

    await store.dispatch(deleteProject('kitchen'));

    expect(getProjectNames(await launchApp(services))).toEqual(['garden']);
  });
});
