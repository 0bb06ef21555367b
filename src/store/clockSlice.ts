import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LifecycleState } from '../services/system';

const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0 },
  reducers: {
    clockTicked: (_clock, action: PayloadAction<number>) => ({ now: action.payload }),
  },
});

export const { clockTicked } = clockSlice.actions;
export const clockReducer = clockSlice.reducer;

export const lifecycleChanged = createAction<LifecycleState>('app/lifecycleChanged');
