import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedStorage } from '../../dev/scenarios/seedStorage';
import { getAttachmentPath } from '../../src/domain/files/paths';
import { createSuccess } from '../../src/domain/result';
import { getAbsolutePath } from '../../src/services/fileSystem';
import { createStore } from '../../src/store/createStore';
import { updateProject } from '../../src/store/projectThunks';
import { backUpProjects } from '../../src/store/storage/backupThunks';
import { openBackup, restoreBackup } from '../../src/store/storage/restoreThunks';
import { buildFileItem } from '../support/buildFileItem';
import { buildProject, buildSteps, MONDAY_0900, unwrapResult } from '../support/builders';

/** A project named after its id, with the photo `<id>-photo.jpg`. */
export function buildProjectWithPhoto(id: string, fields = {}) {
  const name = `${id}-photo.jpg`;
  const photo = buildFileItem({ name, relativePath: getAttachmentPath(id, `${id}-photo`, name) });
  return buildProject({ id, name: id, steps: buildSteps('a:1 b:1:a'), files: [photo], ...fields });
}

export function writeAttachment(services, relativePath: string, text = `bytes of ${relativePath}`) {
  services.fileSystem.writeBytes(getAbsolutePath(services.fileSystem, relativePath), strToU8(text));
}

export function writeAttachments(services, projects) {
  for (const file of projects.flatMap((project) => project.files)) {
    writeAttachment(services, file.relativePath);
  }
}

/** Starts a new process on the device that `services` stands for. */
export async function launchApp(services) {
  const store = createStore(services);
  // The fakes use no timers, so the clean-up after launch ends within one turn of the event loop.
  await new Promise(setImmediate);
  return store;
}

/** A running app whose storage holds `projects` and their files. */
export async function setUpApp(projects = [], settings = undefined) {
  const services = createFakeServices({ now: MONDAY_0900 });
  seedStorage(services.storage, { projects, settings });
  writeAttachments(services, projects);
  return { services, store: await launchApp(services) };
}

export function getProjectNames(store): string[] {
  return store.getState().projects.items.map((project) => project.name);
}

/** The text of each attachment on disk, by its relative path. */
export function readAttachments({ fileSystem }): Record<string, string> {
  const prefix = `${fileSystem.getDocumentsDirectory()}/`;
  const paths = fileSystem.listPaths().filter((path) => path.startsWith(prefix));
  return Object.fromEntries(
    paths.map((path) => [path.slice(prefix.length), strFromU8(fileSystem.readBytes(path))]),
  );
}

export function renameProject(store, projectId: string, name: string) {
  store.dispatch(updateProject(projectId, (project) => createSuccess({ ...project, name })));
}

export function setDiskFull({ storage }, isDiskFull: boolean) {
  storage.primary.setDiskFull(isDiskFull);
  storage.replica.setDiskFull(isDiskFull);
}

export function corruptBothCopies({ storage }, key: string) {
  storage.primary.corruptValue(key);
  storage.replica.corruptValue(key);
}

export function ignoreProgress() {}

/** The bytes of a backup that another device made of `projects`. */
export async function createBackupBytes(projects): Promise<Uint8Array> {
  const { services, store } = await setUpApp(projects);
  unwrapResult(await store.dispatch(backUpProjects(ignoreProgress)));
  return services.sharing.sharedFiles[0].bytes;
}

/** A copy of the archive after `edit` has mutated its manifest and its other entries. */
export function editBackup(bytes: Uint8Array, edit: (manifest, entries) => void): Uint8Array {
  const { 'backup.json': manifestBytes, ...entries } = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(manifestBytes));
  edit(manifest, entries);
  return zipSync({ 'backup.json': strToU8(JSON.stringify(manifest)), ...entries });
}

export function openBackupBytes({ services, store }, content: Uint8Array, name = 'backup.zip') {
  services.mediaPicker.queueFile({ name, content });
  return store.dispatch(openBackup(ignoreProgress));
}

/** Opens the backup and restores all of its projects. */
export async function restoreBackupBytes(app, bytes: Uint8Array) {
  const backup = await openBackupBytes(app, bytes);
  if (!backup.ok) return backup;
  return app.store.dispatch(restoreBackup(backup.value, backup.value.projects, ignoreProgress));
}
