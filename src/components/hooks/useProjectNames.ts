import { useAppStore } from '../../store/hooks';
import { selectProjects } from '../../store/selectors';

/** Returns `getProjectNames`, which reads the store on demand instead of subscribing to it. */
export function useProjectNames() {
  const store = useAppStore();
  return function getProjectNames() {
    return selectProjects(store.getState()).map(({ name }) => name);
  };
}
