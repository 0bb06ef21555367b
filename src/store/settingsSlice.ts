import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../domain/model/settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** The payload is already stored. */
    settingsLoaded: (_settings, action: PayloadAction<Settings>) => action.payload,
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
});

export const { settingsLoaded, settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
