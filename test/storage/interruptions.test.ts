import { selectSettings } from '../../src/store/selectors';
import { deleteAllData, deleteProject } from '../../src/store/storage/storageThunks';
import {
  buildProjectWithPhoto,
  createBackupBytes,
  getProjectNames,
  launchApp,
  readAttachments,
  renameProject,
  restoreBackupBytes,
  setUpApp,
} from './support';

// Projects load in order of creation.
const KITCHEN = buildProjectWithPhoto('kitchen', { createdAt: 1 });
const GARDEN = buildProjectWithPhoto('garden', { createdAt: 2 });
const KITCHEN_PHOTO = 'attachments/kitchen/kitchen-photo.jpg';
const GARDEN_PHOTO = 'attachments/garden/garden-photo.jpg';

const UNCHANGED = {
  projectNames: ['kitchen', 'garden'],
  filePaths: [GARDEN_PHOTO, KITCHEN_PHOTO],
  ownMemberName: 'Mina',
  apiKeyCount: 1,
};

/**
 * Ends the process after `writeCount` writes of `run`, and returns whether it had more to do.
 * `onKill` receives the storage instance or file system whose write was cut off.
 */
async function runUntilKilled({ storage, fileSystem, secrets }, writeCount, run, onKill) {
  let attemptCount = 0;
  const targets = [storage.primary, storage.replica, fileSystem];
  for (const target of targets) {
    target.setWriteHook(() => {
      if (++attemptCount <= writeCount) return;
      if (attemptCount === writeCount + 1) onKill?.(target);
      secrets.isLocked = true;
      throw new Error('The process has ended');
    });
  }
  await run();
  for (const target of targets) target.setWriteHook(null);
  secrets.isLocked = false;
  return attemptCount > writeCount;
}

async function readOutcome(services) {
  const store = await launchApp(services);
  return {
    projectNames: getProjectNames(store),
    filePaths: Object.keys(readAttachments(services)),
    ownMemberName: selectSettings(store.getState()).ownMemberName,
    apiKeyCount: services.secrets.apiKeys.size,
  };
}

/**
 * The distinct states found at the next complete launch, with the process killed at each write of
 * `operation` and again at each write of the launch that recovers from it.
 */
async function collectOutcomes(operation, onKill) {
  const outcomesByJson = new Map();
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    for (let launchWriteCount = 0, wasLaunchKilled = true; wasLaunchKilled; launchWriteCount++) {
      const app = await setUpApp([KITCHEN, GARDEN], { ownMemberName: 'Mina' });
      const { services } = app;
      await services.secrets.setApiKey('gemini', 'key');

      wasKilled = await runUntilKilled(services, writeCount, () => operation(app), onKill);
      wasLaunchKilled = await runUntilKilled(services, launchWriteCount, () => launchApp(services));

      const outcome = await readOutcome(services);
      outcomesByJson.set(JSON.stringify(outcome), outcome);
    }
  }
  return [...outcomesByJson.values()];
}

describe.each([
  ['between two writes', undefined],
  ['during a write, which empties that instance', (target) => target.discardValues?.()],
])('when the process is killed %s', (_moment, onKill) => {
  test('a save leaves the old document or the new one', async () => {
    const save = ({ store }) => renameProject(store, 'kitchen', 'pantry');

    expect(await collectOutcomes(save, onKill)).toEqual([
      UNCHANGED,
      { ...UNCHANGED, projectNames: ['pantry', 'garden'] },
    ]);
  });

  test('a project delete leaves all of the project or none', async () => {
    const deleteKitchen = ({ store }) => store.dispatch(deleteProject('kitchen'));

    expect(await collectOutcomes(deleteKitchen, onKill)).toEqual([
      UNCHANGED,
      { ...UNCHANGED, projectNames: ['garden'], filePaths: [GARDEN_PHOTO] },
    ]);
  });

  test('a restore applies every project and file or none', async () => {
    const bytes = await createBackupBytes([
      { ...KITCHEN, name: 'pantry', files: [] },
      buildProjectWithPhoto('roof', { createdAt: 3 }),
    ]);
    const restore = (app) => restoreBackupBytes(app, bytes);

    expect(await collectOutcomes(restore, onKill)).toEqual([
      UNCHANGED,
      {
        ...UNCHANGED,
        projectNames: ['pantry', 'garden', 'roof'],
        filePaths: [GARDEN_PHOTO, 'attachments/roof/roof-photo.jpg'],
      },
    ]);
  });

  test('Delete all data leaves everything or nothing', async () => {
    const deleteAll = ({ store }) => store.dispatch(deleteAllData());

    expect(await collectOutcomes(deleteAll, onKill)).toEqual([
      UNCHANGED,
      { projectNames: [], filePaths: [], ownMemberName: null, apiKeyCount: 0 },
    ]);
  });
});
