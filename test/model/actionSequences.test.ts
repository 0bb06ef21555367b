import fc from 'fast-check';
import { MINUTE_MS } from '../../src/domain/time';
import { reconcileNotifications } from '../../src/store/notifications/notificationMiddleware';
import { updateProject } from '../../src/store/projectThunks';
import { setUpApp } from '../storage/support';
import {
  buildContext,
  buildMember,
  buildProject,
  buildSteps,
  MONDAY_0900,
} from '../support/builders';
import { addExample, advanceClock, APP_ACTIONS } from './appActions';
import { expectAppInvariants, expectProjectInvariants } from './invariants';
import { PROJECT_ACTIONS, projectActionNameArbitrary, selectItem } from './projectActions';

const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 500);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = ACTION_COUNT * 200;

const parametersArbitrary = fc.tuple(fc.nat(8), fc.nat(8));

describe('the whole app', () => {
  const SEQUENCE_LENGTH = 100;

  const actionArbitrary = fc.record({
    name: fc.oneof(
      { weight: 24, arbitrary: projectActionNameArbitrary },
      { weight: 5, arbitrary: fc.constantFrom(...Object.keys(APP_ACTIONS)) },
      { weight: 1, arbitrary: fc.constant('undo') },
    ),
    projectIndex: fc.nat(3),
    parameters: parametersArbitrary,
    elapsedMinutes: fc.nat(180),
  });

  async function runAction(app, { name, projectIndex, parameters, elapsedMinutes }) {
    advanceClock(app, elapsedMinutes * MINUTE_MS);
    if (app.store.getState().projects.items.length === 0) addExample(app, projectIndex);
    const project = selectItem(app.store.getState().projects.items, projectIndex);

    if (name in APP_ACTIONS) {
      await APP_ACTIONS[name](app, project, parameters);
    } else {
      const now = app.services.clock.getNow();
      const { update, event } = PROJECT_ACTIONS[name](project, parameters, now);
      const result = app.store.dispatch(updateProject(project.id, update, event));
      if (result.ok) app.lastChange = result.value;
    }
    await app.store.dispatch(reconcileNotifications());
  }

  async function checkSequence(actions) {
    const app = await setUpApp();
    app.services.permissions.setStatus('notifications', 'granted');
    for (const [index, action] of actions.entries()) {
      await runAction(app, action);
      try {
        expectAppInvariants(app);
      } catch (error) {
        const message = `After action ${index}, ${JSON.stringify(action)}: ${error.message}`;
        throw new Error(message, { cause: error });
      }
    }
  }

  test(
    'keeps every invariant through random actions, restarts and clock jumps',
    async () => {
      const length = { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH };

      await fc.assert(fc.asyncProperty(fc.array(actionArbitrary, length), checkSequence), {
        seed: SEED,
        numRuns: ACTION_COUNT / SEQUENCE_LENGTH,
        endOnFailure: true,
      });
    },
    TIMEOUT_MS,
  );
});

// Without a store, an action costs little, so this runs more of them and shrinks a failure.
describe('one project with branches and delay steps', () => {
  const initialProject = buildProject({
    members: [buildMember()],
    steps: buildSteps('a:1 b:1:a w:1:a c:1:b+w d:1:w v:1:b e:1:v f:1:c+d', {
      a: { assigneeId: 'mina' },
      w: { kind: 'delay' },
      v: { kind: 'delay' },
    }),
  });

  const actionArbitrary = fc.record({
    name: projectActionNameArbitrary,
    parameters: parametersArbitrary,
    // A negative value sets the clock backwards.
    elapsedMinutes: fc.integer({ min: -60, max: 180 }),
  });

  function checkSequence(actions) {
    let project = initialProject;
    let now = MONDAY_0900;
    for (const { name, parameters, elapsedMinutes } of actions) {
      now += elapsedMinutes * MINUTE_MS;
      const { update } = PROJECT_ACTIONS[name](project, parameters, now);
      const result = update(project, buildContext(now));
      if (result.ok) project = result.value;
      expectProjectInvariants(project, now);
    }
  }

  test('keeps every invariant through random actions and clock changes', () => {
    const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 80, size: 'max' });

    fc.assert(fc.property(actionsArbitrary, checkSequence), {
      seed: SEED,
      numRuns: ACTION_COUNT / 10,
    });
  });
});
