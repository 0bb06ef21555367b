import type { ScreenState } from '../screenState';

const HOTEL_MAP = ['Hotel refit', 'Map'];

/** A name, a scenario and the taps that open its map. */
const MAPS: [string, string, (string | RegExp)[]][] = [
  ['typical', 'typical', ['Episode 14', 'Map']],
  ['delay-steps', 'typical', ['Kitchen refit', 'Map']],
  ['long-text', 'long-text', [/^신제품/, 'Map']],
  ['3-steps', 'map-3-steps', HOTEL_MAP],
  ['16-steps', 'map-16-steps', HOTEL_MAP],
  ['120-steps', 'map-120-steps', HOTEL_MAP],
  ['500-steps', 'map-500-steps', HOTEL_MAP],
];

export const STATES: ScreenState[] = [
  ...MAPS.flatMap(([name, scenario, taps]) => [
    { name: `flow-${name}`, scenario, taps: [...taps, 'Flow'] },
    { name: `timeline-${name}`, scenario, taps: [...taps, 'Timeline'] },
  ]),
  {
    name: 'flow-whole-map',
    scenario: 'map-120-steps',
    taps: [...HOTEL_MAP, 'Flow', 'Show the whole map'],
  },
  {
    name: 'timeline-zoomed',
    scenario: 'map-120-steps',
    taps: [...HOTEL_MAP, 'Timeline', 'Zoom to the steps in view'],
  },
  {
    name: 'export-saved',
    scenario: 'map-16-steps',
    taps: [...HOTEL_MAP, 'Export image'],
    prepare: (phone) => phone.waitForText('Image saved to Photos'),
  },
  {
    name: 'export-denied',
    scenario: 'map-photos-denied',
    taps: [...HOTEL_MAP, 'Export image'],
    prepare: (phone) => phone.waitForText(/Photos access is off/),
  },
];
