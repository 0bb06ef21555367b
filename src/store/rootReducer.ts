import { combineReducers } from '@reduxjs/toolkit';
import { clockReducer } from './clockSlice';
import { projectsReducer } from './projectsSlice';
import { settingsReducer } from './settingsSlice';

export const rootReducer = combineReducers({
  projects: projectsReducer,
  settings: settingsReducer,
  clock: clockReducer,
});
