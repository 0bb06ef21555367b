import { combineReducers } from '@reduxjs/toolkit';
import { apiKeyPresenceReducer } from './apiKeysSlice';
import { clockReducer } from './clockSlice';
import { projectsReducer } from './projectsSlice';
import { settingsReducer } from './settingsSlice';
import { storageReducer } from './storage/storageSlice';

export const rootReducer = combineReducers({
  projects: projectsReducer,
  settings: settingsReducer,
  clock: clockReducer,
  storage: storageReducer,
  apiKeyPresence: apiKeyPresenceReducer,
});
