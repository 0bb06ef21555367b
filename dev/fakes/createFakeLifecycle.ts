import type { AppLifecycle, LifecycleState } from '../../src/services/system';
import { createListenerSet } from './createListenerSet';

export interface FakeLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const stateListeners = createListenerSet<[LifecycleState]>();
  return {
    subscribeToState: stateListeners.addListener,
    setState: stateListeners.notifyListeners,
  };
}
