import { createAction } from '@reduxjs/toolkit';
import { createReconciler, type ReconcilerServices } from '../../notifications/createReconciler';
import type { NotificationState } from '../../notifications/notificationState';
import { clockTicked, lifecycleChanged } from '../clockSlice';
import { projectChanged, projectDeleted, projectsLoaded } from '../projectsSlice';
import { selectNow, selectProject, selectProjects, selectSettings } from '../selectors';
import { settingsChanged, settingsLoaded } from '../settingsSlice';
import type { AppMiddleware, AppThunk, RootState } from '../types';

const reconciliationRequested = createAction('notifications/reconciliationRequested');

/** Reads the permission again, and resolves once every earlier change has reached the device. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(reconciliationRequested());
  };
}

function selectNotificationState(state: RootState): NotificationState {
  return {
    projects: selectProjects(state),
    findProject: (projectId) => selectProject(state, projectId),
    settings: selectSettings(state),
    scheduleTime: selectNow(state),
  };
}

function requiresFullRefresh(action: unknown): boolean {
  if (lifecycleChanged.match(action)) return action.payload === 'foreground';
  if (settingsChanged.match(action)) {
    return ['notifyStart', 'notifySchedule', 'notifyComments'].some((key) => key in action.payload);
  }
  return projectsLoaded.match(action) || settingsLoaded.match(action);
}

export function createNotificationMiddleware(services: ReconcilerServices): AppMiddleware {
  return ({ getState }) => {
    const reconciler = createReconciler(services, () => selectNotificationState(getState()));

    return (next) => (action) => {
      if (reconciliationRequested.match(action)) return reconciler.requestPass();

      const result = next(action);
      if (projectChanged.match(action)) {
        reconciler.reportChange(action.payload.project, action.payload.event);
      } else if (projectDeleted.match(action)) {
        reconciler.reportDeletion(action.payload);
      } else if (clockTicked.match(action)) {
        reconciler.reportTick();
      } else if (requiresFullRefresh(action)) {
        reconciler.refreshAll();
      }
      return result;
    };
  };
}
