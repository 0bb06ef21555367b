import { DEFAULT_SETTINGS } from '../../src/domain/model/settings';
import { selectSettings } from '../../src/store/selectors';
import { settingsChanged } from '../../src/store/settingsSlice';
import { resetUnreadableSettings } from '../../src/store/storage/storageThunks';
import {
  buildProjectWithPhoto,
  corruptBothCopies,
  getProjectNames,
  launchApp,
  readAttachments,
  setUpApp,
} from './support';

const KITCHEN = buildProjectWithPhoto('kitchen');
const GARDEN = buildProjectWithPhoto('garden');
const KITCHEN_KEY = 'project/kitchen';

function writeBothCopies({ storage }, key: string, envelope) {
  storage.primary.setString(key, JSON.stringify(envelope));
  storage.replica.setString(key, JSON.stringify(envelope));
}

describe('a project that is unreadable in both instances', () => {
  test('is reported by name while the others open', async () => {
    const { services } = await setUpApp([KITCHEN, GARDEN]);
    corruptBothCopies(services, KITCHEN_KEY);

    const store = await launchApp(services);

    expect(getProjectNames(store)).toEqual(['garden']);
    expect(store.getState().storage.unreadableProjects).toEqual([
      { id: 'kitchen', name: 'kitchen', cause: 'damaged' },
    ]);
  });

  test('keeps its stored text and its files', async () => {
    const { services } = await setUpApp([KITCHEN, GARDEN]);
    corruptBothCopies(services, KITCHEN_KEY);
    const text = services.storage.primary.getString(KITCHEN_KEY);

    await launchApp(services);

    expect(services.storage.primary.getString(KITCHEN_KEY)).toBe(text);
    expect(Object.keys(readAttachments(services))).toContain(KITCHEN.files[0].relativePath);
  });

  test.each([
    ['a newer format', 'newerVersion', { formatVersion: 99, data: KITCHEN }],
    ['no steps array', 'damaged', { formatVersion: 1, data: { ...KITCHEN, steps: null } }],
    ['missing fields', 'damaged', { formatVersion: 1, data: { id: 'kitchen' } }],
    ['another project', 'damaged', { formatVersion: 1, data: GARDEN }],
  ])('with %s has the cause %s', async (_fault, cause, envelope) => {
    const { services } = await setUpApp([KITCHEN]);
    writeBothCopies(services, KITCHEN_KEY, { revision: 2, ...envelope });

    const store = await launchApp(services);

    expect(store.getState().storage.unreadableProjects).toMatchObject([{ id: 'kitchen', cause }]);
  });
});

describe('unreadable settings', () => {
  async function launchWithUnreadableSettings() {
    const { services } = await setUpApp([], { ownMemberName: 'Mina' });
    corruptBothCopies(services, 'settings');
    return { services, store: await launchApp(services) };
  }

  test('are reported, and the defaults apply', async () => {
    const { store } = await launchWithUnreadableSettings();

    expect(store.getState().storage.unreadableSettingsCause).toBe('damaged');
    expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
  });

  test('are not overwritten by a change', async () => {
    const { services, store } = await launchWithUnreadableSettings();
    const text = services.storage.primary.getString('settings');

    store.dispatch(settingsChanged({ notifyStart: false }));

    expect(services.storage.primary.getString('settings')).toBe(text);
  });

  test('are replaced by a reset', async () => {
    const { services, store } = await launchWithUnreadableSettings();

    store.dispatch(resetUnreadableSettings());

    const nextStore = await launchApp(services);
    expect(nextStore.getState().storage.unreadableSettingsCause).toBeNull();
  });
});
