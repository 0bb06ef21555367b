import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { MINUTE_MS } from '../../domain/time';
import { createAppLifecycle } from './createAppLifecycle';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createRandomId } from './createRandomId';
import { createSystemClock } from './createSystemClock';
import { getDeviceLocalePreferences } from './getDeviceLocalePreferences';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'ko-KR' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true,
}));

describe('system clock', () => {
  const MINUTE_START = Date.UTC(2027, 0, 11, 9, 0);

  beforeEach(() => jest.useFakeTimers({ now: MINUTE_START + 20_000 }));
  afterEach(() => jest.useRealTimers());

  test('ticks at the start of each minute', () => {
    const clock = createSystemClock();
    const tickTimes = [];
    clock.subscribeToMinutes(() => tickTimes.push(clock.getNow()));

    jest.advanceTimersByTime(2 * MINUTE_MS);

    expect(tickTimes).toEqual([MINUTE_START + MINUTE_MS, MINUTE_START + 2 * MINUTE_MS]);
  });

  test('stops ticking once unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createSystemClock().subscribeToMinutes(listener);
    jest.advanceTimersByTime(MINUTE_MS);

    unsubscribe();
    jest.advanceTimersByTime(5 * MINUTE_MS);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('the lifecycle reports foreground and background, and ignores inactive', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToState(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  for (const appState of ['inactive', 'background', 'active']) handleChange(appState);

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
])('%s feedback plays the %s haptic', (kind, feedbackType) => {
  createDeviceHaptics().playFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});

test('locale preferences take the first locale and the system clock format', () => {
  expect(getDeviceLocalePreferences()).toEqual({ languageTag: 'ko-KR', uses24HourClock: true });
});

test('ids are distinct', () => {
  expect(new Set(Array.from({ length: 100 }, createRandomId)).size).toBe(100);
});
