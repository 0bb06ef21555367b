import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildProject, buildSteps } from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { openProject, tapControl, typeText } from '../support/userActions';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTimers();
}

beforeEach(async () => {
  await renderApp({ projects: [buildProject({ steps: buildSteps('a:1') })] });
  await openProject();
});

test('the back button leaves the screen', async () => {
  await pressBackButton();

  expect(screen.getByText('Projects')).toBeOnTheScreen();
});

test('the back button closes a sheet and stays on the screen', async () => {
  await tapControl('More');

  await pressBackButton();

  expect(screen.queryByText('Share status')).toBeNull();
  expect(screen.getByLabelText('Start A')).toBeOnTheScreen();
});

test('the back button asks before it discards edits', async () => {
  await tapControl('More');
  await tapControl('Edit project');
  typeText('Name', 'Relaunch');

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
