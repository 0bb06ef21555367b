import { act, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDateTimeInput } from '../../dev/fakes/FakeDateTimeInput';
import { FakeVideoPlayer } from '../../dev/fakes/FakeVideoPlayer';
import { seedStorage } from '../../dev/scenarios/seedStorage';
import { createApp } from '../../src/app/createApp';
import { MONDAY_0900 } from './builders';

// Timers are fake, so that animations and timeouts never fire between a test's statements.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Lets pending promises resolve and timers run; by default for longer than a double tap. */
export async function advanceTimers(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on a fake phone that has `projects` stored. */
export async function renderApp({
  projects = [],
  settings = undefined,
  now = MONDAY_0900,
  setUp = undefined,
} = {}) {
  const services = createFakeServices({
    now,
    components: { DateTimeInput: FakeDateTimeInput, VideoPlayer: FakeVideoPlayer },
  });
  seedStorage(services.storage, { projects, settings });
  await setUp?.(services);

  async function launchApp() {
    const App = createApp(services);
    render(<App />);
    await advanceTimers();
  }
  await launchApp();

  return {
    services,
    /** Moves the phone's clock, as if the app had stayed open. */
    async setNow(instant: number) {
      act(() => services.clock.setNow(instant));
      await advanceTimers();
    },
    /** Ends the process and launches again on the same storage. */
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
}
