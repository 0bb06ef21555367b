import type { PhonePage } from '../../browser/phonePage';
import type { ScreenState } from '../screenState';

const GALLERY_TAPS = ['Episode 14', 'Files'];
const MENU_TAPS = [...GALLERY_TAPS, 'Add file'];

async function pickDocument({ page, tapControl }: PhonePage) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl('Pick a document'),
  ]);
  await chooser.setFiles({ name: 'Quote.txt', mimeType: 'text/plain', buffer: Buffer.from('120') });
}

function createViewerState(name: string, ...taps: (string | RegExp)[]): ScreenState {
  return { name: `file-viewer-${name}`, scenario: 'files', taps: [...GALLERY_TAPS, ...taps] };
}

export const STATES: ScreenState[] = [
  { name: 'files-typical', scenario: 'files', taps: GALLERY_TAPS },
  { name: 'files-many', scenario: 'files-many', taps: GALLERY_TAPS },
  { name: 'files-empty', scenario: 'permissions-refused', taps: GALLERY_TAPS },
  { name: 'files-menu', scenario: 'files', taps: MENU_TAPS },
  {
    name: 'files-camera-denied',
    scenario: 'permissions-refused',
    taps: [...MENU_TAPS, 'Take photo'],
  },
  { name: 'files-progress', scenario: 'files-slow-copy', taps: MENU_TAPS, prepare: pickDocument },
  { name: 'files-disk-full', scenario: 'files-disk-full', taps: MENU_TAPS, prepare: pickDocument },
  { name: 'step-files-typical', scenario: 'files', taps: ['Episode 14', 'Rough cut'] },
  { name: 'step-files-many', scenario: 'files-many', taps: ['Episode 14', 'Rough cut'] },
  createViewerState('photo', 'Ridge.jpg'),
  createViewerState('video', 'Set.jpg', 'Next file'),
  createViewerState('document', 'Script v3.txt'),
  createViewerState('missing', 'Set.jpg'),
  createViewerState('undecodable', 'Set.jpg', 'Next file', 'Next file', 'Next file'),
  createViewerState('delete', 'Ridge.jpg', 'Delete'),
  createViewerState('attach', 'Mood board.jpg', 'Whole project'),
  { name: 'file-viewer-long-name', scenario: 'files-many', taps: [...GALLERY_TAPS, /촬영/] },
];
