import { selectSettings } from '../../src/store/selectors';
import { deleteAllData, deleteProject } from '../../src/store/storage/storageThunks';
import { DEFAULT_SETTINGS } from '../../src/domain/model/settings';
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

const KITCHEN = buildProjectWithPhoto('kitchen');
const GARDEN = buildProjectWithPhoto('garden');
const KITCHEN_PHOTO = 'attachments/kitchen/kitchen-photo.jpg';
const GARDEN_PHOTO = 'attachments/garden/garden-photo.jpg';

/** Lets only the first `writeCount` writes of `run` happen. Returns whether it tried more. */
async function runUntilWriteCount({ storage, fileSystem, secrets }, writeCount: number, run) {
  let attemptCount = 0;
  function countWrite() {
    if (++attemptCount <= writeCount) return;
    secrets.isLocked = true;
    throw new Error('The process has ended');
  }
  const targets = [storage.primary, storage.replica, fileSystem];
  targets.forEach((target) => target.setWriteHook(countWrite));
  await run();
  targets.forEach((target) => target.setWriteHook(null));
  secrets.isLocked = false;
  return attemptCount > writeCount;
}

/**
 * The distinct states found at the next complete launch, with the process ended after each write
 * of `operation` and again after each write of the launch that recovers from it.
 */
async function collectOutcomes(operation) {
  const outcomesByJson = new Map();
  let wasInterrupted = true;
  for (let writeCount = 0; wasInterrupted; writeCount++) {
    let wasLaunchInterrupted = true;
    for (let launchWriteCount = 0; wasLaunchInterrupted; launchWriteCount++) {
      const app = await setUpApp([KITCHEN, GARDEN], { ownMemberName: 'Mina' });
      const { services } = app;
      await services.secrets.setApiKey('gemini', 'key');
      wasInterrupted = await runUntilWriteCount(services, writeCount, () => operation(app));
      wasLaunchInterrupted = await runUntilWriteCount(services, launchWriteCount, () =>
        launchApp(services),
      );

      const store = await launchApp(services);
      const outcome = {
        projectNames: getProjectNames(store),
        filePaths: Object.keys(readAttachments(services)),
        ownMemberName: selectSettings(store.getState()).ownMemberName,
        apiKeyCount: services.secrets.apiKeys.size,
      };
      outcomesByJson.set(JSON.stringify(outcome), outcome);
    }
  }
  return [...outcomesByJson.values()];
}

const UNCHANGED = {
  projectNames: ['kitchen', 'garden'],
  filePaths: [GARDEN_PHOTO, KITCHEN_PHOTO],
  ownMemberName: 'Mina',
  apiKeyCount: 1,
};

test('an interrupted save leaves the old document or the new one', async () => {
  const outcomes = await collectOutcomes(({ store }) => renameProject(store, 'kitchen', 'pantry'));

  expect(outcomes).toEqual([UNCHANGED, { ...UNCHANGED, projectNames: ['pantry', 'garden'] }]);
});

test('an interrupted project delete leaves all of the project or none', async () => {
  const outcomes = await collectOutcomes(({ store }) => store.dispatch(deleteProject('kitchen')));

  expect(outcomes).toEqual([
    UNCHANGED,
    { ...UNCHANGED, projectNames: ['garden'], filePaths: [GARDEN_PHOTO] },
  ]);
});

test('an interrupted restore applies every project and file or none', async () => {
  const bytes = await createBackupBytes([
    { ...KITCHEN, name: 'pantry', files: [] },
    buildProjectWithPhoto('roof'),
  ]);

  const outcomes = await collectOutcomes((app) => restoreBackupBytes(app, bytes));

  expect(outcomes).toEqual([
    UNCHANGED,
    {
      ...UNCHANGED,
      projectNames: ['pantry', 'garden', 'roof'],
      filePaths: [GARDEN_PHOTO, 'attachments/roof/roof-photo.jpg'],
    },
  ]);
});

test('an interrupted Delete all data leaves everything or nothing', async () => {
  const outcomes = await collectOutcomes(({ store }) => store.dispatch(deleteAllData()));

  expect(outcomes).toEqual([
    UNCHANGED,
    {
      projectNames: [],
      filePaths: [],
      ownMemberName: DEFAULT_SETTINGS.ownMemberName,
      apiKeyCount: 0,
    },
  ]);
});
