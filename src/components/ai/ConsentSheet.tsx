import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';
import { MAX_HISTORY_TURN_COUNT } from '../../domain/ai/prompt';
import { PROVIDER_PROFILES } from '../../domain/ai/providerProfiles';
import type { AiProviderId } from '../../domain/model/settings';
import { updateProviderSettings } from '../../store/aiThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

interface ConsentSheetProps {
  providerId: AiProviderId;
  confirmLabel: string;
  /** Called after the consent is stored. */
  onConsent?: () => void;
  onClose: () => void;
}

function listFacts(providerId: AiProviderId) {
  const { company, dataUseNotice, billingNotice } = PROVIDER_PROFILES[providerId];
  return [
    {
      icon: Send,
      title: 'Sent with each message',
      text: `Up to ${MAX_HISTORY_TURN_COUNT} recent messages, and each step’s title, assignee’s name, estimate, type, status and links.`,
    },
    {
      icon: Lock,
      title: 'Never sent',
      text: 'Notes, comments, files, past runs and other projects.',
    },
    { icon: Eye, title: `How ${company} uses it`, text: dataUseNotice },
    { icon: CreditCard, title: 'Cost and terms', text: billingNotice },
  ];
}

export function ConsentSheet({ providerId, confirmLabel, onConsent, onClose }: ConsentSheetProps) {
  const dispatch = useAppDispatch();

  function giveConsent() {
    dispatch(updateProviderSettings(providerId, { hasConsent: true }));
    onClose();
    onConsent?.();
  }

  return (
    <Sheet
      title={`Send to ${PROVIDER_PROFILES[providerId].fullName}?`}
      message="You can withdraw this in Settings at any time."
      onClose={onClose}
    >
      <Card style={styles.facts}>
        {listFacts(providerId).map(({ icon, title, text }) => (
          <View key={title} style={styles.fact}>
            <Icon glyph={icon} color="accent" />
            <View style={styles.texts}>
              <Text variant="subheadStrong">{title}</Text>
              <Text variant="subhead" color="textSecondary">
                {text}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      <ButtonRow>
        <Button label="Not now" variant="secondary" onPress={onClose} />
        <Button label={confirmLabel} onPress={giveConsent} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACE.lg },
  fact: { flexDirection: 'row', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
});
