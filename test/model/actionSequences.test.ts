import fc from 'fast-check';
import { MINUTE_MS } from '../../src/domain/time';
import { reconcileNotifications } from '../../src/store/notifications/notificationMiddleware';
import { updateProject } from '../../src/store/projectThunks';
import { setUpApp } from '../storage/support';
import { addExample, advanceClock, APP_ACTIONS } from './appActions';
import { expectInvariants } from './invariants';
import { PROJECT_ACTIONS, selectItem } from './projectActions';

const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 500);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_LENGTH = 100;

const actionArbitrary = fc.record({
  name: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom('start', 'finish') },
    { weight: 1, arbitrary: fc.constantFrom('sendBack', 'reopen', 'undo') },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(PROJECT_ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(APP_ACTIONS)) },
  ),
  projectIndex: fc.nat(3),
  parameters: fc.tuple(fc.nat(8), fc.nat(8)),
  elapsedMinutes: fc.nat(180),
});

async function runAction(app, { name, projectIndex, parameters, elapsedMinutes }) {
  advanceClock(app, elapsedMinutes * MINUTE_MS);
  if (app.store.getState().projects.items.length === 0) addExample(app, projectIndex);
  const project = selectItem(app.store.getState().projects.items, projectIndex);

  if (name in APP_ACTIONS) {
    await APP_ACTIONS[name](app, project, parameters);
  } else {
    const { update, event } = PROJECT_ACTIONS[name](
      project,
      parameters,
      app.services.clock.getNow(),
    );
    const result = app.store.dispatch(updateProject(project.id, update, event));
    if (result.ok) app.lastChange = result.value;
  }
  await app.store.dispatch(reconcileNotifications());
}

test(
  'random sequences of user actions, restarts and clock jumps keep every invariant',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(actionArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH }),
        async (actions) => {
          const app = await setUpApp();
          app.services.permissions.setStatus('notifications', 'granted');
          for (const [index, action] of actions.entries()) {
            await runAction(app, action);
            try {
              expectInvariants(app);
            } catch (error) {
              throw new Error(
                `After action ${index}, ${JSON.stringify(action)}: ${error.message}`,
                { cause: error },
              );
            }
          }
        },
      ),
      { seed: SEED, numRuns: ACTION_COUNT / SEQUENCE_LENGTH, endOnFailure: true },
    ),
  // Far above the real duration at any action count.
  ACTION_COUNT * 200,
);
