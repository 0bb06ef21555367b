import { CommonActions, type NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../components/hooks/useServices';
import { useAppNavigation, type RouteParams } from '../components/navigation/routes';
import { findStep } from '../domain/model/lookups';
import type { NotificationTarget } from '../services/notificationCenter';
import { useAppStore } from '../store/hooks';
import { selectProject } from '../store/selectors';
import { useToast } from '../ui/toast/useToast';

interface Destination {
  name: keyof RouteParams;
  params?: Partial<NotificationTarget>;
}

/** Replaces the stack, keeping each screen that is already open, and so whatever is typed in it. */
function createResetAction(state: Readonly<NavigationState>, destinations: Destination[]) {
  const routes = destinations.map((destination) => {
    const openRoute = state.routes.find(({ name, params }) => {
      const openParams: Destination['params'] = params;
      return (
        name === destination.name &&
        openParams?.projectId === destination.params?.projectId &&
        openParams?.stepId === destination.params?.stepId
      );
    });
    return { ...destination, key: openRoute?.key };
  });
  return CommonActions.reset({ index: routes.length - 1, routes });
}

/** Opens the step of a pressed notification above its board. The caller renders the navigator. */
export function useNotificationPresses(): void {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const showToast = useToast();

  useEffect(() => {
    function openTarget({ projectId, stepId }: NotificationTarget): void {
      const project = selectProject(store.getState(), projectId);
      if (!project) {
        showToast({ message: 'That project was deleted.' });
        return;
      }
      const destinations: Destination[] = [
        { name: 'ProjectList' },
        { name: 'ProjectHome', params: { projectId } },
      ];
      if (findStep(project, stepId)) {
        destinations.push({ name: 'StepDetail', params: { projectId, stepId } });
      } else {
        showToast({ message: 'That step was deleted.' });
      }
      navigation.dispatch((state) => createResetAction(state, destinations));
    }

    return notifications.subscribeToPresses(openTarget);
  }, [navigation, notifications, showToast, store]);
}
