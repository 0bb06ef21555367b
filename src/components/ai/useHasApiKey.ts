import { useEffect } from 'react';
import type { AiProviderId } from '../../domain/model/settings';
import { loadApiKeyPresence } from '../../store/apiKeyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Undefined while the keychain is first being read. */
export function useHasApiKey(providerId: AiProviderId): boolean | undefined {
  const dispatch = useAppDispatch();
  const hasApiKey = useAppSelector((state) => state.apiKeyPresence[providerId]);
  const isUnknown = hasApiKey === undefined;

  // Reads on every mount, so that one failed read does not hide a key until the next launch.
  useEffect(() => {
    dispatch(loadApiKeyPresence(providerId));
  }, [dispatch, providerId, isUnknown]);

  return hasApiKey;
}
