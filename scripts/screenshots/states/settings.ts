import { createScroller } from '../createScroller';
import type { ScreenState } from '../screenState';

function createSettingsState(name: string, scenario: string, heading: string): ScreenState {
  return {
    name: `settings-${name}`,
    scenario,
    taps: ['Settings'],
    prepare: createScroller(heading),
  };
}

export const STATES: ScreenState[] = [
  createSettingsState('first-use', 'empty', 'Notifications'),
  createSettingsState('permissions-refused', 'permissions-refused', 'Notifications'),
  createSettingsState('privacy', 'empty', 'What leaves this phone'),
  {
    name: 'settings-notifications-allowed',
    scenario: 'empty',
    taps: ['Settings', 'Allow notifications', 'Comments'],
  },
  {
    name: 'notification-banner',
    scenario: 'typical',
    taps: ['Episode 14', 'Finish Record voice-over', 'Finish Rough cut'],
  },
];
