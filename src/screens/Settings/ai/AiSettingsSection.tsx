import { StyleSheet, View } from 'react-native';
import { PROVIDER_PROFILES } from '../../../domain/ai/providerProfiles';
import { AI_PROVIDER_IDS } from '../../../domain/model/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors';
import { settingsChanged } from '../../../store/settingsSlice';
import { Card, RowGroup } from '../../../ui/Card';
import { SectionFooter, SectionHeader } from '../../../ui/SectionHeader';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SPACE } from '../../../ui/theme';
import { ApiKeyForm } from './ApiKeyForm';
import { ConsentSwitch } from './ConsentSwitch';
import { ModelField } from './ModelField';

const PROVIDER_OPTIONS = AI_PROVIDER_IDS.map((providerId) => ({
  value: providerId,
  label: PROVIDER_PROFILES[providerId].name,
}));

export function AiSettingsSection() {
  const dispatch = useAppDispatch();
  const { aiProviderId, aiProviders } = useAppSelector(selectSettings);
  const { hasConsent, model } = aiProviders[aiProviderId];
  return (
    <View>
      <SectionHeader title="AI" />
      <RowGroup>
        <Card style={styles.form}>
          <SegmentedControl
            options={PROVIDER_OPTIONS}
            value={aiProviderId}
            onChange={(providerId) => dispatch(settingsChanged({ aiProviderId: providerId }))}
          />
          {/* Keyed, so that text typed for one provider is never saved for the other. */}
          <View key={aiProviderId} style={styles.form}>
            <ApiKeyForm providerId={aiProviderId} />
            <ModelField providerId={aiProviderId} model={model} />
          </View>
        </Card>
        <ConsentSwitch providerId={aiProviderId} hasConsent={hasConsent} />
      </RowGroup>
      <SectionFooter>
        You pay {PROVIDER_PROFILES[aiProviderId].company} directly for any usage. Everything else in
        the app works without a key.
      </SectionFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg },
});
