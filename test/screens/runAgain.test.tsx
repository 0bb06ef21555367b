import { screen } from '@testing-library/react-native';
import { buildProject, buildSteps, getMondayTime } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { runSteps } from '../support/stepActions';
import { readProject } from '../support/storedProjects';
import { openProject, tapControl } from '../support/userActions';

const finishedRun = runSteps(
  buildProject({ name: 'Episode 14', steps: buildSteps('a:2 b:1:a') }),
  'a 09:00-12:00',
  'b 12:00-13:00',
);

async function openRunAgain() {
  const app = await renderApp({ projects: [finishedRun], now: getMondayTime('14:00') });
  await openProject('Episode 14');
  await tapControl('Run again');
  return app;
}

test('reaches the new run’s board in two taps', async () => {
  const { services } = await openRunAgain();

  await tapControl('Create run');

  expect(screen.getByRole('button', { name: 'Start A' })).toBeOnTheScreen();
  expect(readProject(services, 'Episode 15').startAt).toBe(getMondayTime('14:00'));
});

test('archives the finished run by default', async () => {
  const { services } = await openRunAgain();

  await tapControl('Create run');

  expect(readProject(services, 'Episode 14').isArchived).toBe(true);
});

test('leaves the finished run in the list when archiving is declined', async () => {
  const { services } = await openRunAgain();

  await tapControl('Archive Episode 14');
  await tapControl('Create run');

  expect(readProject(services, 'Episode 14').isArchived).toBe(false);
});

test('shows how the usual durations change the finish', async () => {
  await openRunAgain();

  expect(screen.getByText('Today, 17:00')).toBeOnTheScreen();
  expect(screen.getByText(/Finishes 1h later/)).toBeOnTheScreen();
});

test('adopts the usual durations', async () => {
  await openRunAgain();

  await tapControl('Use the usual durations');
  await tapControl('Create run');

  expect(screen.getByText('Today, 18:00')).toBeOnTheScreen();
});
