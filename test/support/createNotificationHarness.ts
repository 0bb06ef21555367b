import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedStorage } from '../../dev/scenarios/seedStorage';
import { createSuccess } from '../../src/domain/result';
import { finishStep, startStep } from '../../src/domain/steps/transitions';
import { clockTicked } from '../../src/store/clockSlice';
import { createStore } from '../../src/store/createStore';
import { reconcileNotifications } from '../../src/store/notifications/notificationMiddleware';
import { updateProject } from '../../src/store/projectThunks';
import { buildMember, buildProject, buildSteps, MONDAY_0900 } from './builders';

const MEMBERS = [buildMember({ name: 'Jun' }), buildMember({ name: 'Mina' })];

/** A (Jun, 2 h, in progress since 09:00) → B (Mina, 1 h). */
export function buildTwoStepProject(fields = {}) {
  const steps = buildSteps('a:2 b:1:a', {
    a: { assigneeId: 'jun', startedAt: MONDAY_0900 },
    b: { assigneeId: 'mina' },
  });
  return buildProject({ members: MEMBERS, steps, ...fields });
}

/** The app's store, launched at Monday 09:00. Each action awaits reconciliation. */
export async function createNotificationHarness(projects, permissionStatus = 'granted') {
  const services = createFakeServices({ now: MONDAY_0900 });
  const { clock, permissions, notifications } = services;
  permissions.setStatus('notifications', permissionStatus);
  seedStorage(services.storage, { projects });
  const store = createStore(services);
  await store.dispatch(reconcileNotifications());

  async function dispatch(action) {
    const result = store.dispatch(action);
    await store.dispatch(reconcileNotifications());
    return result;
  }

  function updateStep(transition, type, stepId) {
    const update = (project, context) => transition(project, stepId, context);
    return dispatch(updateProject('project', update, { type, stepId }));
  }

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
