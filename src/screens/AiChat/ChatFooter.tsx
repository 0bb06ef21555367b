import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { AiErrorNotice } from '../../components/ai/AiErrorNotice';
import { ConsentSheet } from '../../components/ai/ConsentSheet';
import { describeAiError } from '../../domain/ai/describeAiError';
import { MAX_MESSAGE_LENGTH } from '../../domain/ai/prompt';
import { PROVIDER_PROFILES } from '../../domain/ai/providerProfiles';
import type { AiProviderId } from '../../domain/model/settings';
import { getLengthError } from '../../domain/text';
import { FieldError } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { ChatComposer } from './useChatComposer';

const CONTROL_HEIGHT = 48;
/** Fractions of the window height, beyond which each part scrolls. */
const MAX_INPUT_HEIGHT_RATIO = 0.18;
const MAX_ERROR_HEIGHT_RATIO = 0.5;

interface ChatFooterProps {
  composer: ChatComposer;
  providerId: AiProviderId;
  hasConsent: boolean;
  hasSteps: boolean;
  onOpenSettings: () => void;
}

export function ChatFooter({
  composer,
  providerId,
  hasConsent,
  hasSteps,
  onOpenSettings,
}: ChatFooterProps) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [isConsentOpen, setIsConsentOpen] = useState(false);

  const { text, isSending, error } = composer;
  const lengthError = getLengthError(text.trim(), MAX_MESSAGE_LENGTH);
  const canSend = text.trim() !== '' && !lengthError;
  const errorDescription = error && describeAiError(error, providerId);

  function submitText() {
    Keyboard.dismiss();
    if (hasConsent) composer.sendText();
    else setIsConsentOpen(true);
  }

  return (
    <View style={styles.footer}>
      {errorDescription && (
        <ScrollView style={[styles.error, { maxHeight: windowHeight * MAX_ERROR_HEIGHT_RATIO }]}>
          <AiErrorNotice
            description={errorDescription}
            actions={[
              ...(errorDescription.needsSettings
                ? [{ label: 'Open Settings', onPress: onOpenSettings }]
                : []),
              { label: 'Retry', onPress: submitText },
            ]}
          />
        </ScrollView>
      )}
      <View style={styles.inputRow}>
        <View style={styles.inputCell}>
          <TextField
            label="Message"
            isLabelHidden
            placeholder={hasSteps ? 'Describe a change' : 'Describe the work'}
            multiline
            readOnly={isSending}
            value={isSending ? '' : text}
            onChangeText={(nextText) => {
              composer.setText(nextText);
              composer.dismissError();
            }}
            // The error and the keyboard do not fit on a small screen together.
            onFocus={composer.dismissError}
            style={[styles.input, { maxHeight: windowHeight * MAX_INPUT_HEIGHT_RATIO }]}
          />
        </View>
        <Touchable
          aria-label={isSending ? 'Stop' : 'Send'}
          disabled={!canSend}
          onPress={isSending ? composer.cancelRequest : submitText}
          style={styles.button}
        >
          <Icon
            glyph={isSending ? Square : ArrowUp}
            color="onAccent"
            size={isSending ? 16 : 22}
            strokeWidth={isSending ? 3.5 : 2.25}
          />
        </Touchable>
      </View>
      {lengthError ? (
        <FieldError message={lengthError} />
      ) : (
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
          Sent to {PROVIDER_PROFILES[providerId].fullName} with your key
        </Text>
      )}
      {isConsentOpen && (
        <ConsentSheet
          providerId={providerId}
          confirmLabel="Agree and send"
          onConsent={composer.sendText}
          onClose={() => setIsConsentOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: SPACE.sm },
  error: { borderRadius: RADIUS.card },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  inputCell: { flex: 1 },
  input: { minHeight: CONTROL_HEIGHT, borderRadius: CONTROL_HEIGHT / 2 },
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
