import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { DAY_MS } from '../../src/domain/time';
import {
  buildProjectWithPhoto,
  corruptBothCopies,
  editBackup,
  readAttachments,
  setDiskFull,
  writeAttachments,
} from '../storage/support';
import { advanceTimers, renderApp } from '../support/renderApp';
import { goBack, openProject, tapControl } from '../support/userActions';

const KITCHEN = buildProjectWithPhoto('kitchen', { name: 'Kitchen' });
const GARDEN = buildProjectWithPhoto('garden', { name: 'Garden' });

function renderWithFiles(projects, setUp = undefined) {
  return renderApp({
    projects,
    setUp(services) {
      writeAttachments(services, projects);
      setUp?.(services);
    },
  });
}

/** From Settings. Returns the bytes that reached the share sheet. */
async function backUp(services) {
  await tapControl('Back up');
  return services.sharing.sharedFiles.at(-1).bytes;
}

/** From Settings. */
async function chooseBackup(services, content) {
  await tapControl('Restore');
  services.mediaPicker.queueFile({ name: 'backup.zip', content });
  await tapControl('Choose a file');
}

test('a project with a photo survives backup, Delete all data and restore', async () => {
  const { services, restartApp } = await renderWithFiles([KITCHEN]);
  const attachments = readAttachments(services);
  await tapControl('Settings');
  const bytes = await backUp(services);
  await tapControl('Delete all data');
  await tapControl('Delete everything');
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(readAttachments(services)).toEqual({});

  await tapControl('Settings');
  await chooseBackup(services, bytes);
  await tapControl('Restore 1 project');
  await restartApp();

  expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  expect(readAttachments(services)).toEqual(attachments);
});

describe('Settings', () => {
  test('shows the storage that files use', async () => {
    await renderWithFiles([KITCHEN]);

    await tapControl('Settings');

    expect(screen.getByText('46 bytes of it in files')).toBeOnTheScreen();
  });

  test('shows when the last backup was made', async () => {
    const { services } = await renderWithFiles([KITCHEN]);
    await tapControl('Settings');

    await backUp(services);

    expect(screen.getByText('Last backup: today, 09:00')).toBeOnTheScreen();
  });

  test('shows the progress of a slow backup', async () => {
    const { services } = await renderWithFiles([KITCHEN]);
    services.archiver.zipFiles = (_paths, _archivePath, onProgress) =>
      new Promise(() => onProgress(0.4));
    await tapControl('Settings');

    await tapControl('Back up');
    await advanceTimers(500);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('says what a backup had to leave out', async () => {
    const { services } = await renderApp({
      projects: [KITCHEN, GARDEN],
      setUp: (services) => corruptBothCopies(services, 'project/garden'),
    });
    await tapControl('Settings');

    await backUp(services);

    expect(screen.getByText(/without 1 missing file and 1 unreadable project/)).toBeOnTheScreen();
  });

  test('Delete all data says what is lost, and Cancel keeps it', async () => {
    const { restartApp } = await renderWithFiles([KITCHEN, GARDEN]);
    await tapControl('Settings');
    await tapControl('Delete all data');
    expect(screen.getByText(/2 projects, all history, 2 files.*no backup/)).toBeOnTheScreen();

    await tapControl('Cancel');
    await restartApp();

    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  async function chooseBackupOfKitchen(changes) {
    const { services } = await renderWithFiles([KITCHEN]);
    await tapControl('Settings');
    const bytes = editBackup(await backUp(services), ({ projects }) => {
      Object.assign(projects[0], changes);
    });
    await chooseBackup(services, bytes);
  }

  function chooseOlderBackup() {
    return chooseBackupOfKitchen({ name: 'Old kitchen', updatedAt: KITCHEN.updatedAt - DAY_MS });
  }

  test('leaves a project that is older on the phone unselected', async () => {
    await chooseBackupOfKitchen({ name: 'New kitchen', updatedAt: KITCHEN.updatedAt + DAY_MS });

    expect(screen.getByRole('checkbox', { name: /keeps its older copy/ })).not.toBeChecked();
  });

  test('leaves a project that is newer on the phone unselected', async () => {
    await chooseOlderBackup();

    expect(screen.getByRole('checkbox', { name: /keeps its newer copy/ })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Select projects to restore' })).toBeDisabled();
  });

  test('replaces a newer project only after a confirmation', async () => {
    await chooseOlderBackup();
    await tapControl('Old kitchen');
    await tapControl('Restore 1 project');

    await tapControl('Replace');

    expect(screen.getByText('Restored 1 project')).toBeOnTheScreen();
    expect(screen.getByText('Old kitchen')).toBeOnTheScreen();
  });

  test('offers the files that the phone has lost', async () => {
    const { services } = await renderWithFiles([KITCHEN]);
    await tapControl('Settings');
    const bytes = await backUp(services);
    await services.fileSystem.removePath('/app/documents/attachments');
    await chooseBackup(services, bytes);

    await tapControl('Restore 1 file');

    expect(Object.keys(readAttachments(services))).toEqual([KITCHEN.files[0].relativePath]);
  });

  test('names the cause of a refusal', async () => {
    const { services } = await renderWithFiles([KITCHEN]);
    await tapControl('Settings');
    const bytes = await backUp(services);

    await chooseBackup(services, bytes.slice(0, bytes.length / 2));

    expect(screen.getByText(/it was cut short/)).toBeOnTheScreen();
  });
});

describe('an unreadable project', () => {
  function renderWithUnreadableGarden() {
    return renderWithFiles([GARDEN], (services) => corruptBothCopies(services, 'project/garden'));
  }

  test('can be exported from the project list', async () => {
    const { services } = await renderWithUnreadableGarden();

    await tapControl('Export');

    expect(services.sharing.sharedFiles[0].name).toBe('Garden raw data.zip');
  });

  test('can be deleted with its files', async () => {
    const { services } = await renderWithUnreadableGarden();

    await tapControl('Delete');
    await tapControl('Delete project');

    expect(screen.queryByText('“Garden” can’t be opened')).not.toBeOnTheScreen();
    expect(readAttachments(services)).toEqual({});
  });
});

describe('a failed save', () => {
  async function startStepOnFullDisk() {
    const app = await renderWithFiles([KITCHEN]);
    await openProject('Kitchen');
    setDiskFull(app.services, true);
    await tapControl('Start A');
    return app;
  }

  test('is shown at once on the open screen', async () => {
    await startStepOnFullDisk();

    expect(screen.getByText(/Couldn’t save Kitchen/)).toBeOnTheScreen();
  });

  test('is stored by Retry on the project list once there is room', async () => {
    const { services, restartApp } = await startStepOnFullDisk();
    await advanceTimers(10_000);
    await goBack();
    setDiskFull(services, false);

    await tapControl('Retry');

    await restartApp();
    await openProject('Kitchen');
    expect(screen.getByRole('button', { name: 'Finish A' })).toBeOnTheScreen();
  });
});

test('the board exports its project with the files', async () => {
  const { services } = await renderWithFiles([KITCHEN, GARDEN]);
  await openProject('Kitchen');

  await tapControl('More');
  await tapControl(/^Export/);

  const entryNames = Object.keys(unzipSync(services.sharing.sharedFiles[0].bytes));
  expect(entryNames).toEqual(['backup.json', 'kitchen-photo.jpg']);
});
