import type { ScreenState } from '../screenState';

const EPISODE_MAP = ['Episode 14', 'Map'];
const LARGE_MAP = ['Big build', 'Map'];
const FIRST_HANDLE = /^Move /;

export const STATES: ScreenState[] = [
  { name: 'map-empty', scenario: 'no-steps', taps: EPISODE_MAP },
  { name: 'map-not-started', scenario: 'not-started', taps: EPISODE_MAP },
  { name: 'map-typical', scenario: 'typical', taps: EPISODE_MAP },
  { name: 'map-delay-steps', scenario: 'typical', taps: ['Kitchen refit', 'Map'] },
  { name: 'map-long-text', scenario: 'long-text', taps: [/신제품/, 'Map'] },
  { name: 'map-large', scenario: 'large', taps: LARGE_MAP },
  { name: 'map-move-menu', scenario: 'large', taps: [...LARGE_MAP, FIRST_HANDLE] },
  {
    name: 'map-move-to-row',
    scenario: 'large',
    taps: [...LARGE_MAP, FIRST_HANDLE, 'Move to row…'],
  },
  {
    name: 'map-drag-window',
    scenario: 'large',
    taps: [...LARGE_MAP, FIRST_HANDLE, 'Drag to reorder'],
  },
  {
    name: 'map-out-of-order',
    scenario: 'not-started',
    taps: [...EPISODE_MAP, FIRST_HANDLE, 'Move down'],
  },
];
