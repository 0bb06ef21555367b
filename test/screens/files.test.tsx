import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getAbsolutePath } from '../../src/services/fileSystem';
import { buildFileItem } from '../support/buildFileItem';
import { buildProject, buildSteps } from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { goBack, openProject, tapControl } from '../support/userActions';

const PHOTO = buildFileItem({ name: 'Site.jpg', stepId: 'a' });
const VIDEO = buildFileItem({ name: 'Take.mp4', kind: 'video', mimeType: 'video/mp4' });
const DOCUMENT = buildFileItem({
  name: 'Quote.pdf',
  kind: 'document',
  mimeType: 'application/pdf',
});
const PICKED_PHOTO = { name: 'Photo.jpg', mimeType: 'image/jpeg' };

/** Each stored file contains its own name. */
async function openBoard({ files = [], missingFiles = [] } = {}) {
  const steps = buildSteps('a:1', { a: { title: 'Survey' } });
  const app = await renderApp({
    projects: [buildProject({ steps, files: [...files, ...missingFiles] })],
    async setUp({ fileSystem }) {
      for (const { relativePath, name } of files) {
        await fileSystem.writeFile(getAbsolutePath(fileSystem, relativePath), name, 'utf8');
      }
    },
  });
  await openProject();
  return { ...app, ...app.services };
}

async function openGallery(options = undefined) {
  const app = await openBoard(options);
  await tapControl('Files');
  return app;
}

async function addFileFrom(sourceLabel: string) {
  await tapControl('Add file');
  await tapControl(sourceLabel);
}

function getHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

describe('adding', () => {
  test('an added photo is in the gallery after a restart', async () => {
    const { mediaPicker, restartApp } = await openGallery();
    mediaPicker.queueFile(PICKED_PHOTO);

    await addFileFrom('Take photo');
    await restartApp();
    await openProject();
    await tapControl('Files');

    expect(screen.getByRole('button', { name: 'Photo Photo.jpg' })).toBeOnTheScreen();
  });

  test('a file added on a step is listed under that step in the gallery', async () => {
    const { mediaPicker } = await openBoard();
    mediaPicker.queueFile(PICKED_PHOTO);

    await tapControl('Survey');
    await addFileFrom('Pick from library');
    await goBack();
    await tapControl('Files');

    expect(getHeadings()).toEqual(['Survey']);
  });

  test('a step with many files shows the latest, and opens the earlier ones in the viewer', async () => {
    const files = [1, 2, 3, 4, 5, 6, 7, 8].map((number) =>
      buildFileItem({ name: `${number}.jpg`, stepId: 'a' }),
    );
    await openBoard({ files });

    await tapControl('Survey');
    await tapControl('+2 earlier files');

    expect(screen.getByRole('img', { name: '2.jpg' })).toBeOnTheScreen();
  });

  test('a slow copy shows its progress', async () => {
    const { mediaPicker, fileSystem } = await openGallery();
    mediaPicker.queueFile(PICKED_PHOTO);
    fileSystem.setWriteHook(() => new Promise(() => {}));

    await addFileFrom('Pick from library');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test.each([
    ['over 500 MB', { sizeBytes: 500_000_001 }, () => {}, /over the 500 MB limit/],
    ['on a full disk', {}, (fileSystem) => fileSystem.setFreeBytes(0), /out of storage/],
    ['whose copy fails', {}, (fileSystem) => fileSystem.failNextTransfer(), /Couldn’t add/],
  ])('a file %s leaves only a toast', async (_, fields, causeFailure, expectedMessage) => {
    const { mediaPicker, fileSystem } = await openGallery();
    mediaPicker.queueFile({ ...PICKED_PHOTO, ...fields });
    causeFailure(fileSystem);

    await addFileFrom('Pick from library');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('No files yet')).toBeOnTheScreen();
    expect(fileSystem.listPaths()).toEqual([]);
  });
});

describe('refused permissions', () => {
  async function openCameraNotice() {
    const app = await openGallery();
    app.permissions.setStatus('camera', 'denied');
    await addFileFrom('Take photo');
    return app;
  }

  test('acceptance 10: with the camera denied, Take photo shows a notice with a settings link', async () => {
    const { permissions, mediaPicker } = await openCameraNotice();

    await tapControl('Open system settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(permissions.getSettingsOpenCount()).toBe(1);
    expect(mediaPicker.launches).toEqual([]);
  });

  test('the library works from the camera notice', async () => {
    const { mediaPicker } = await openCameraNotice();
    mediaPicker.queueFile(PICKED_PHOTO);

    await tapControl('Pick from library');

    expect(screen.getByText('Photo.jpg')).toBeOnTheScreen();
  });

  test('the notice gives way to the menu once the camera is allowed in the settings', async () => {
    const { permissions, lifecycle } = await openCameraNotice();

    permissions.setStatus('camera', 'granted');
    act(() => lifecycle.setState('foreground'));
    await advanceTimers();

    expect(getHeadings()).toEqual(['Add a file']);
  });
});

describe('viewing', () => {
  async function openViewer(file) {
    const app = await openGallery({ files: [file] });
    await tapControl(file.name);
    return app;
  }

  test('a photo opens after the documents directory has moved', async () => {
    const { fileSystem, restartApp } = await openBoard({ files: [PHOTO] });
    fileSystem.moveDocumentsDirectory('/updated/documents');

    await restartApp();
    await openProject();
    await tapControl('Files');
    await tapControl('Site.jpg');

    expect(screen.getByRole('img', { name: 'Site.jpg' }).findByType(Image).props.source).toEqual({
      uri: 'file:///updated/documents/attachments/project/Site.jpg',
    });
  });

  test('Next file follows the gallery’s order', async () => {
    await openGallery({ files: [PHOTO, DOCUMENT, VIDEO] });

    await tapControl('Quote.pdf');
    await tapControl('Next file');

    expect(screen.getByTestId('video-playback')).toBeOnTheScreen();
  });

  test('a video that cannot be decoded offers another app', async () => {
    await openViewer(VIDEO);

    fireEvent(screen.getByTestId('video-playback'), 'error');

    expect(screen.getByText('Can’t play this video')).toBeOnTheScreen();
  });

  test('a document opens in the system viewer', async () => {
    const { sharing } = await openViewer(DOCUMENT);

    await tapControl('Open');

    expect(Buffer.from(sharing.openedDocuments[0].bytes).toString()).toBe('Quote.pdf');
  });

  test('a document that no app can open says so', async () => {
    const { sharing } = await openViewer(DOCUMENT);
    sharing.setNextOutcome('failed');

    await tapControl('Open');

    expect(screen.getByText(/No app on this phone can open/)).toBeOnTheScreen();
  });

  test('a file is shared under its own name', async () => {
    const { sharing } = await openViewer({ ...DOCUMENT, name: 'Quote 1/2.pdf' });

    await tapControl('Share');

    expect(sharing.sharedFiles).toMatchObject([
      { name: 'Quote 1 2.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('a file can be attached to a step', async () => {
    await openViewer(DOCUMENT);

    await tapControl('Whole project');
    await tapControl('Survey');
    await goBack();

    expect(getHeadings()).toEqual(['Survey']);
  });

  test('a confirmed delete removes the record and the file', async () => {
    const { fileSystem } = await openViewer(PHOTO);

    await tapControl('Delete');
    await tapControl('Delete file');

    expect(screen.getByText('No files yet')).toBeOnTheScreen();
    expect(fileSystem.listPaths()).toEqual([]);
  });

  test('a cancelled delete keeps the file', async () => {
    const { fileSystem } = await openViewer(PHOTO);

    await tapControl('Delete');
    await tapControl('Cancel');

    expect(fileSystem.listPaths()).toHaveLength(1);
  });

  test('a record whose file is missing says so and cannot be shared', async () => {
    await openGallery({ missingFiles: [PHOTO] });

    await tapControl('Missing Site.jpg');

    expect(screen.getByText('This file is missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});
