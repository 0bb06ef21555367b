import { configureStore } from '@reduxjs/toolkit';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeNotificationCenter } from '../../dev/fakes/createFakeNotificationCenter';
import { createFakePermissions } from '../../dev/fakes/createFakePermissions';
import { createSuccess } from '../../src/domain/result';
import { finishStep, startStep } from '../../src/domain/steps/transitions';
import { clockTicked } from '../../src/store/clockSlice';
import {
  createNotificationMiddleware,
  reconcileNotifications,
} from '../../src/store/notifications/notificationMiddleware';
import { projectsLoaded } from '../../src/store/projectsSlice';
import { updateProject } from '../../src/store/projectThunks';
import { rootReducer } from '../../src/store/rootReducer';
import { buildContext, buildMember, buildProject, buildSteps, MONDAY_0900 } from './builders';

const MEMBERS = [buildMember({ name: 'Jun' }), buildMember({ name: 'Mina' })];

/** A (Jun, 2 h, in progress since 09:00) → B (Mina, 1 h). */
export function buildRelay(fields = {}) {
  const steps = buildSteps('a:2 b:1:a', {
    a: { assigneeId: 'jun', startedAt: MONDAY_0900 },
    b: { assigneeId: 'mina' },
  });
  return buildProject({ members: MEMBERS, steps, ...fields });
}

/** A store with the notification middleware, at Monday 09:00. Each action awaits reconciliation. */
export async function createNotificationHarness(projects, permissionStatus = 'granted') {
  const clock = createFakeClock(MONDAY_0900);
  const permissions = createFakePermissions({ notifications: permissionStatus });
  const notifications = createFakeNotificationCenter(clock, permissions);
  const services = { clock, permissions, notifications, createId: buildContext().createId };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createNotificationMiddleware(services)),
  });

  async function dispatch(action) {
    const result = store.dispatch(action);
    await store.dispatch(reconcileNotifications());
    return result;
  }

  function updateStep(transition, type, stepId) {
    const update = (project, context) => transition(project, stepId, context);
    return dispatch(updateProject('project', update, { type, stepId }));
  }

  store.dispatch(clockTicked(MONDAY_0900));
  await dispatch(projectsLoaded(projects));

  return {
    ...services,
    dispatch,
    updateProject: (update, event?) => dispatch(updateProject('project', update, event)),
    editProject: (fields) =>
      dispatch(updateProject('project', (project) => createSuccess({ ...project, ...fields }))),
    startStep: (stepId) => updateStep(startStep, 'stepStarted', stepId),
    finishStep: (stepId) => updateStep(finishStep, 'stepFinished', stepId),
    setNow(now) {
      clock.setNow(now);
      return dispatch(clockTicked(now));
    },
    getPendingTitles: () => notifications.getPendingNotifications().map(({ title }) => title),
    getDisplayedTitles: () => notifications.getDisplayedNotifications().map(({ title }) => title),
  };
}
