import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { clockTicked } from './clockSlice';
import { createNotificationMiddleware } from './notifications/notificationMiddleware';
import { rootReducer } from './rootReducer';
import { createPersistenceMiddleware } from './storage/persistenceMiddleware';
import { loadStoredData } from './storage/storageThunks';

/** The store, with the stored data already loaded. */
export function createStore(services: Services) {
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every project on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(services), createNotificationMiddleware(services)),
  });
  store.dispatch(clockTicked(services.clock.getNow()));
  void store.dispatch(loadStoredData());
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
