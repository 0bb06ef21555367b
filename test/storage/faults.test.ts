import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { addStep } from '../../src/domain/steps/stepEdits';
import { clockTicked, lifecycleChanged } from '../../src/store/clockSlice';
import { updateProject } from '../../src/store/projectThunks';
import { selectProject, selectSettings } from '../../src/store/selectors';
import { settingsChanged } from '../../src/store/settingsSlice';
import { saveRetryRequested } from '../../src/store/storage/storageSlice';
import { buildProject, buildStep, MONDAY_0900 } from '../support/builders';
import {
  buildProjectWithPhoto,
  getProjectNames,
  launchApp,
  readAttachments,
  renameProject,
  setDiskFull,
  setUpApp,
} from './support';

const KITCHEN = buildProjectWithPhoto('kitchen');
const GARDEN = buildProjectWithPhoto('garden');
const KITCHEN_KEY = 'project/kitchen';

describe('saving', () => {
  test('40 added steps are all there when the process ends after the last one', async () => {
    const { services, store } = await setUpApp([buildProject()]);
    for (let index = 0; index < 40; index++) {
      const input = buildStep({ title: `Step ${index}` });
      store.dispatch(
        updateProject('project', (project, context) => addStep(project, input, context)),
      );
    }

    const nextStore = await launchApp(services);

    expect(selectProject(nextStore.getState(), 'project').steps).toHaveLength(40);
  });

  test('a change writes only its own document', async () => {
    const { services, store } = await setUpApp([KITCHEN, GARDEN]);
    const writtenKeys = [];
    services.storage.primary.setWriteHook((key) => writtenKeys.push(key));

    renameProject(store, 'kitchen', 'pantry');

    expect(writtenKeys).toEqual([KITCHEN_KEY]);
  });

  test('a launch on intact storage writes nothing', async () => {
    const { services } = await setUpApp([KITCHEN], { notifyStart: false });
    const writtenKeys = [];
    services.storage.primary.setWriteHook((key) => writtenKeys.push(key));

    await launchApp(services);

    expect(writtenKeys).toEqual([]);
  });

  test('going to the background compacts the file that Android backs up', async () => {
    const { services, store } = await setUpApp([KITCHEN]);
    const trimFile = jest.spyOn(services.storage.primary, 'trimFile');

    store.dispatch(lifecycleChanged('background'));

    expect(trimFile).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['primary', 'replica'],
  ['replica', 'primary'],
])('when the %s is faulty', (faultyName, intactName) => {
  test.each([
    ['corrupt', (instance) => instance.corruptValue(KITCHEN_KEY)],
    ['empty', (instance) => instance.discardValues()],
  ])('a %s copy is read from the other instance and repaired', async (_fault, damage) => {
    const { services, store } = await setUpApp([KITCHEN]);
    renameProject(store, 'kitchen', 'pantry');
    damage(services.storage[faultyName]);

    await launchApp(services);
    services.storage[intactName].discardValues();

    expect(getProjectNames(await launchApp(services))).toEqual(['pantry']);
  });

  test('the repair does not write to the intact instance', async () => {
    const { services } = await setUpApp([KITCHEN], { notifyStart: false });
    services.storage[faultyName].discardValues();
    const writeHook = jest.fn();
    services.storage[intactName].setWriteHook(writeHook);

    await launchApp(services);

    expect(writeHook).not.toHaveBeenCalled();
  });

  test('an outdated copy loses to the higher revision', async () => {
    const { services, store } = await setUpApp([KITCHEN]);
    const outdatedText = services.storage[faultyName].getString(KITCHEN_KEY);
    renameProject(store, 'kitchen', 'pantry');
    services.storage[faultyName].setString(KITCHEN_KEY, outdatedText);

    expect(getProjectNames(await launchApp(services))).toEqual(['pantry']);
  });

  test('the settings survive', async () => {
    const { services } = await setUpApp([], { ownMemberName: 'Mina' });
    services.storage[faultyName].corruptValue('settings');

    const store = await launchApp(services);

    expect(selectSettings(store.getState()).ownMemberName).toBe('Mina');
  });
});

test('a replica that is damaged but still valid loses to the primary', async () => {
  const { services } = await setUpApp([KITCHEN]);
  const { replica } = services.storage;
  const text = replica.getString(KITCHEN_KEY);
  replica.setString(KITCHEN_KEY, text.replace('"name":"kitchen"', '"name":"kitchxn"'));

  expect(getProjectNames(await launchApp(services))).toEqual(['kitchen']);
});

test('a lone copy with a malformed step is reported instead of replicated', async () => {
  const { services } = await setUpApp([{ ...KITCHEN, steps: [{ id: 'a' }] }]);
  services.storage.primary.discardValues();

  const store = await launchApp(services);

  expect(store.getState().storage.unreadableProjects).toMatchObject([{ id: 'kitchen' }]);
});

describe('a full disk', () => {
  async function changeOnFullDisk() {
    const app = await setUpApp([KITCHEN, GARDEN]);
    setDiskFull(app.services, true);
    renameProject(app.store, 'kitchen', 'pantry');
    app.store.dispatch(settingsChanged({ ownMemberName: 'Mina' }));
    return app;
  }

  test('reports exactly the unsaved documents', async () => {
    const { store } = await changeOnFullDisk();

    expect(store.getState().storage).toMatchObject({
      unsavedProjectIds: ['kitchen'],
      hasUnsavedSettings: true,
    });
  });

  test('keeps the last saved version', async () => {
    const { services } = await changeOnFullDisk();

    expect(getProjectNames(await launchApp(services))).toEqual(['kitchen', 'garden']);
  });

  test.each([
    ['Retry', saveRetryRequested()],
    ['the next minute', clockTicked(MONDAY_0900)],
    ['a return to the foreground', lifecycleChanged('foreground')],
  ])('saves the changes at %s once there is room', async (_trigger, action) => {
    const { services, store } = await changeOnFullDisk();
    setDiskFull(services, false);

    store.dispatch(action);

    const nextStore = await launchApp(services);
    expect(getProjectNames(nextStore)).toEqual(['pantry', 'garden']);
    expect(selectSettings(nextStore.getState()).ownMemberName).toBe('Mina');
  });

  test('does not keep a lone copy from opening', async () => {
    const { services } = await setUpApp([KITCHEN]);
    services.storage.replica.discardValues();
    setDiskFull(services, true);

    expect(getProjectNames(await launchApp(services))).toEqual(['kitchen']);
  });
});

test('files are still found after the documents directory moves', async () => {
  const { services } = await setUpApp([KITCHEN]);
  const attachments = readAttachments(services);
  services.fileSystem.moveDocumentsDirectory('/updated/documents');

  await launchApp(services);

  expect(readAttachments(services)).toEqual(attachments);
});

test('an Android cloud restore, which brings only the primary, opens every project', async () => {
  const { services: oldDevice } = await setUpApp([KITCHEN, { ...GARDEN, isArchived: true }]);
  const newDevice = createFakeServices({ now: MONDAY_0900 });
  newDevice.storage.primary = oldDevice.storage.primary;

  const store = await launchApp(newDevice);

  expect(store.getState().projects.items).toEqual([KITCHEN, { ...GARDEN, isArchived: true }]);
});
