import { parseApiKey } from '../domain/ai/settingsInput';
import type { AiProviderId } from '../domain/model/settings';
import { createFailure, createSuccess, type Result } from '../domain/result';
import { apiKeyPresenceChanged } from './apiKeysSlice';
import type { AppThunk } from './types';

export function loadApiKeyPresence(providerId: AiProviderId): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secrets }) => {
    const isPresent = (await secrets.getApiKey(providerId)) !== null;
    dispatch(apiKeyPresenceChanged({ providerId, isPresent }));
  };
}

// Not `createAsyncThunk`: that would copy the key into the `meta.arg` of each action.
export function saveApiKey(
  providerId: AiProviderId,
  text: string,
): AppThunk<Promise<Result<null>>> {
  return async (dispatch, _getState, { secrets }) => {
    const apiKey = parseApiKey(text);
    if (!apiKey.ok) return apiKey;
    try {
      await secrets.setApiKey(providerId, apiKey.value);
    } catch {
      return createFailure('The key couldn’t be saved on this phone. Try again.');
    }
    dispatch(apiKeyPresenceChanged({ providerId, isPresent: true }));
    return createSuccess(null);
  };
}

export function removeApiKey(providerId: AiProviderId): AppThunk<Promise<Result<null>>> {
  return async (dispatch, _getState, { secrets }) => {
    try {
      await secrets.removeApiKey(providerId);
    } catch {
      return createFailure('The key couldn’t be removed. Try again.');
    }
    dispatch(apiKeyPresenceChanged({ providerId, isPresent: false }));
    return createSuccess(null);
  };
}
