import { screen } from '@testing-library/react-native';
import { buildFileItem } from '../support/buildFileItem';
import { buildProject, buildSteps } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { openProject, tapControl } from '../support/userActions';

function getFullScreenSwipeSetting() {
  const topScreen = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
  return topScreen.props.fullScreenSwipeEnabled;
}

beforeEach(async () => {
  const files = [buildFileItem({ name: 'Site.jpg' })];
  await renderApp({ projects: [buildProject({ steps: buildSteps('a:1'), files })] });
  await openProject();
});

test('only a swipe from the edge leaves the process map', async () => {
  await tapControl('Map');

  expect(getFullScreenSwipeSetting()).toBe('false');
});

test('only a swipe from the edge leaves the file viewer', async () => {
  await tapControl('Files');
  await tapControl(/Site\.jpg/);

  expect(getFullScreenSwipeSetting()).toBe('false');
});
