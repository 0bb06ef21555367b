import { useState } from 'react';
import { ConsentSheet } from '../../../components/ai/ConsentSheet';
import { PROVIDER_PROFILES } from '../../../domain/ai/providerProfiles';
import type { AiProviderId } from '../../../domain/model/settings';
import { updateProviderSettings } from '../../../store/aiThunks';
import { useAppDispatch } from '../../../store/hooks';
import { SwitchRow } from '../../../ui/SwitchRow';

interface ConsentSwitchProps {
  providerId: AiProviderId;
  hasConsent: boolean;
}

export function ConsentSwitch({ providerId, hasConsent }: ConsentSwitchProps) {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleConsent() {
    if (hasConsent) dispatch(updateProviderSettings(providerId, { hasConsent: false }));
    else setIsSheetOpen(true);
  }

  return (
    <>
      <SwitchRow
        title={`Allow sending to ${PROVIDER_PROFILES[providerId].name}`}
        subtitle={hasConsent ? 'Your messages and the project’s steps' : 'You’ll be asked first'}
        isOn={hasConsent}
        onChange={toggleConsent}
      />
      {isSheetOpen && (
        <ConsentSheet
          providerId={providerId}
          confirmLabel="Agree"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
