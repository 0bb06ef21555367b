import { strToU8, zipSync } from 'fflate';
import { SCENARIO_NOW } from '../../../dev/scenarios/scenario';
import { createWeeklyVideoRuns } from '../../../dev/scenarios/weeklyVideoRuns';
import { getAttachmentPath } from '../../../src/domain/files/paths';
import type { FileItem, Project } from '../../../src/domain/model/project';
import { DAY_MS } from '../../../src/domain/time';
import { serializeManifest } from '../../../src/persistence/backup/manifest';
import type { PhonePage } from '../../browser/phonePage';
import { createScroller } from '../createScroller';
import type { ScreenState } from '../screenState';

const RESTORE_TAPS = ['Settings', 'Restore'];
const { pastRuns, currentRun } = createWeeklyVideoRuns(SCENARIO_NOW);

const PHOTO: FileItem = {
  id: 'photo',
  stepId: null,
  kind: 'photo',
  name: 'Set.jpg',
  mimeType: 'image/jpeg',
  relativePath: getAttachmentPath('trailer', 'photo', 'Set.jpg'),
  sizeBytes: 2_400_000,
  createdAt: SCENARIO_NOW,
};

/** Against the `storage-*` scenarios: one project of each status. */
const MIXED_PROJECTS: Project[] = [
  { ...currentRun, updatedAt: currentRun.updatedAt - DAY_MS },
  {
    ...currentRun,
    id: 'trailer',
    name: '새 시즌 예고편 촬영과 편집 🎬 Trailer for the whole new season',
    files: [PHOTO],
  },
  ...pastRuns.slice(-2, -1),
  ...pastRuns.slice(-1).map((run) => ({ ...run, updatedAt: SCENARIO_NOW })),
];

function createArchive(projects: readonly Project[]): Uint8Array {
  const createdAt = SCENARIO_NOW - DAY_MS;
  const manifest = serializeManifest({ createdAt, fileNames: ['photo.jpg'], projects });
  return zipSync({
    'backup.json': strToU8(manifest),
    'photo.jpg': new Uint8Array(PHOTO.sizeBytes),
  });
}

function createRestoreState(
  name: string,
  scenario: string,
  bytes: Uint8Array,
  laterTaps: readonly (string | RegExp)[] = [],
): ScreenState {
  async function prepare({ page, tapControl, waitForText }: PhonePage) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tapControl('Choose a file'),
    ]);
    await chooser.setFiles({
      name: 'a.zip',
      mimeType: 'application/zip',
      buffer: Buffer.from(bytes),
    });
    await waitForText(/Backup made|Nothing was changed/);
    for (const tap of laterTaps) await tapControl(tap);
  }
  return { name: `restore-${name}`, scenario, taps: RESTORE_TAPS, prepare };
}

const MIXED_ARCHIVE = createArchive(MIXED_PROJECTS);
const RESTORE_BUTTON = /^Restore \d/;

export const STATES: ScreenState[] = [
  {
    name: 'data-typical',
    scenario: 'files',
    taps: ['Settings'],
    prepare: createScroller('Your data'),
  },
  {
    name: 'data-empty',
    scenario: 'empty',
    taps: ['Settings'],
    prepare: createScroller('Your data'),
  },
  { name: 'data-delete-all', scenario: 'files', taps: ['Settings', 'Delete all data'] },
  {
    name: 'data-backing-up',
    scenario: 'storage-slow-archive',
    taps: ['Settings', 'Back up'],
    prepare: ({ waitForText }) => waitForText('Packing files'),
  },
  { name: 'storage-unreadable', scenario: 'storage-unreadable' },
  {
    name: 'storage-save-failed',
    scenario: 'storage-full',
    taps: ['Episode 14', 'Finish Record voice-over'],
  },
  {
    name: 'storage-unsaved',
    scenario: 'storage-full',
    taps: ['Episode 14', 'Finish Record voice-over', /back$/i],
  },
  { name: 'restore-start', scenario: 'empty', taps: RESTORE_TAPS },
  createRestoreState('refused', 'empty', MIXED_ARCHIVE.slice(0, 1000)),
  createRestoreState('mixed', 'storage-healthy', MIXED_ARCHIVE),
  createRestoreState('many', 'empty', createArchive(pastRuns)),
  createRestoreState('up-to-date', 'storage-healthy', createArchive([currentRun])),
  createRestoreState('confirm', 'storage-healthy', MIXED_ARCHIVE, ['Select all', RESTORE_BUTTON]),
  createRestoreState('progress', 'storage-slow-archive', MIXED_ARCHIVE, [RESTORE_BUTTON]),
  createRestoreState('failed', 'storage-full', MIXED_ARCHIVE, [RESTORE_BUTTON]),
];
