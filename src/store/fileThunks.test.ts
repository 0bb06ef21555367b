import { launchApp, setUpApp } from '../../test/storage/support';
import { buildProject, buildSteps } from '../../test/support/builders';
import { MAX_FILE_BYTES } from '../domain/limits';
import { deleteStep } from '../domain/steps/stepEdits';
import { addFile, deleteFile, shareFile } from './fileThunks';
import { updateProject } from './projectThunks';
import { selectProject } from './selectors';
import { deleteProject } from './storage/storageThunks';

const PHOTO = { name: 'Site.jpg', mimeType: 'image/jpeg', content: 'pixels' };

async function setUpProject() {
  const { services, store } = await setUpApp([buildProject({ steps: buildSteps('a:1') })]);
  const addFrom = (source) =>
    store.dispatch(addFile({ projectId: 'project', stepId: 'a' }, source, () => {}));
  return {
    ...services,
    services,
    dispatch: store.dispatch,
    getFiles: () => selectProject(store.getState(), 'project').files,
    addFrom,
    addPhoto(fields = {}) {
      services.mediaPicker.queueFile({ ...PHOTO, ...fields });
      return addFrom('library');
    },
  };
}

function runDuringNextWrite(fileSystem, action) {
  fileSystem.setWriteHook(() => {
    fileSystem.setWriteHook(null);
    action();
  });
}

test.each([
  ['photoCapture', 'capturePhoto', ['camera']],
  ['videoCapture', 'captureVideo', ['camera', 'microphone']],
  ['library', 'pickFromLibrary', []],
  ['document', 'pickDocument', []],
])('the source %s launches %s after prompting for %j', async (source, method, expectedPrompts) => {
  const { addFrom, mediaPicker, permissions } = await setUpProject();

  await addFrom(source);

  expect(permissions.prompts).toEqual(expectedPrompts);
  expect(mediaPicker.launches).toEqual([method]);
});

test('a video is recorded although the microphone is refused', async () => {
  const { addFrom, mediaPicker, permissions } = await setUpProject();
  permissions.refusePrompt('microphone');
  mediaPicker.queueFile({ name: 'Video.mp4', mimeType: 'video/mp4' });

  expect(await addFrom('videoCapture')).toEqual({ ok: true, value: 'added' });
});

test('a phone without a camera says so', async () => {
  const { addFrom, mediaPicker } = await setUpProject();
  mediaPicker.queueStatus('camera_unavailable');

  expect((await addFrom('photoCapture')).error).toMatch(/No camera is available/);
});

test('an added file exists once, at its record’s path', async () => {
  const { addPhoto, getFiles, fileSystem } = await setUpProject();

  await addPhoto();

  expect(fileSystem.listPaths()).toEqual([`/app/documents/${getFiles()[0].relativePath}`]);
});

test('a file of exactly the size limit is accepted', async () => {
  const { addPhoto } = await setUpProject();

  expect(await addPhoto({ sizeBytes: MAX_FILE_BYTES })).toEqual({ ok: true, value: 'added' });
});

test('a disk that fills during the move is named as the cause', async () => {
  const { addPhoto, fileSystem } = await setUpProject();
  runDuringNextWrite(fileSystem, () => {
    fileSystem.setFreeBytes(3);
    fileSystem.failNextTransfer();
  });

  expect((await addPhoto()).error).toMatch(/out of storage/);
});

test('a file whose step is deleted during the move stays with the project', async () => {
  const { addPhoto, dispatch, getFiles, fileSystem } = await setUpProject();
  runDuringNextWrite(fileSystem, () =>
    dispatch(updateProject('project', (project, context) => deleteStep(project, 'a', context))),
  );

  await addPhoto();

  expect(getFiles()).toMatchObject([{ name: 'Site.jpg', stepId: null }]);
});

test('a project that is deleted during the move leaves no file', async () => {
  const { addPhoto, dispatch, fileSystem } = await setUpProject();
  runDuringNextWrite(fileSystem, () => dispatch(deleteProject('project')));

  expect(await addPhoto()).toEqual({ ok: false, error: 'This project was deleted.' });
  expect(fileSystem.listPaths()).toEqual([]);
});

test('a file that cannot be removed keeps its record', async () => {
  const { addPhoto, dispatch, getFiles, fileSystem } = await setUpProject();
  await addPhoto();
  const [file] = getFiles();
  fileSystem.setWriteHook(() => Promise.reject(new Error('EIO')));

  const result = await dispatch(deleteFile('project', file));

  expect(result.ok).toBe(false);
  expect(getFiles()).toEqual([file]);
});

test('a shared copy outlives the share sheet, until the next launch', async () => {
  const { addPhoto, dispatch, getFiles, fileSystem, sharing, services } = await setUpProject();
  await addPhoto();

  await dispatch(shareFile(getFiles()[0]));
  const [{ path }] = sharing.sharedFiles;
  expect(fileSystem.listPaths()).toContain(path);

  await launchApp(services);
  expect(fileSystem.listPaths()).not.toContain(path);
});

test.each([
  ['a full disk', ({ fileSystem }) => fileSystem.setFreeBytes(2), /out of storage/],
  ['a failed copy', ({ fileSystem }) => fileSystem.failNextTransfer(), /prepare the file/],
  ['a failed share sheet', ({ sharing }) => sharing.setNextOutcome('failed'), /share sheet/],
])('sharing with %s reports it and leaves no copy', async (_, causeFailure, expectedMessage) => {
  const { addPhoto, dispatch, getFiles, fileSystem, services } = await setUpProject();
  await addPhoto();
  causeFailure(services);

  const result = await dispatch(shareFile(getFiles()[0]));

  expect(result.error).toMatch(expectedMessage);
  expect(await fileSystem.listFiles(fileSystem.getTemporaryDirectory())).toEqual([]);
});
