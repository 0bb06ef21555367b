import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AiProviderId } from '../domain/model/settings';
import { allDataDeleted } from './storage/storageSlice';

/** Whether each provider has a key, never the key itself. Undefined until the keychain is read. */
type ApiKeyPresence = Partial<Record<AiProviderId, boolean>>;

const initialState: ApiKeyPresence = {};

const apiKeysSlice = createSlice({
  name: 'apiKeyPresence',
  initialState,
  reducers: {
    apiKeyPresenceChanged(
      presence,
      { payload }: PayloadAction<{ providerId: AiProviderId; isPresent: boolean }>,
    ) {
      presence[payload.providerId] = payload.isPresent;
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
});

export const { apiKeyPresenceChanged } = apiKeysSlice.actions;
export const apiKeyPresenceReducer = apiKeysSlice.reducer;
