import type { NavigationProp } from '@react-navigation/native';
import type { RouteParams } from './routes';

/** Replaces everything above the project list with these screens of one project. */
export function resetToProject(
  navigation: Pick<NavigationProp<RouteParams>, 'getState' | 'reset'>,
  projectId: string,
  screenNames: readonly ('ProjectHome' | 'ProcessMap')[],
) {
  // With its key, the list stays mounted and keeps its scroll position.
  const listKey = navigation.getState().routes[0]?.key;
  navigation.reset({
    index: screenNames.length,
    routes: [
      { name: 'ProjectList', key: listKey },
      ...screenNames.map((name) => ({ name, params: { projectId } })),
    ],
  });
}
