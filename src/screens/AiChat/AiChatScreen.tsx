import KeyRound from 'lucide-react-native/icons/key-round';
import { useHasApiKey } from '../../components/ai/useHasApiKey';
import { withProject, type ProjectScreenProps } from '../../components/navigation/withProject';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { ChatFooter } from './ChatFooter';
import { ChatMenu } from './ChatMenu';
import { ChatThread } from './ChatThread';
import { ExamplePrompts } from './ExamplePrompts';
import { useChatComposer } from './useChatComposer';

const STOP_QUESTION = {
  title: 'Stop drafting?',
  message: 'Leaving now cancels the request, and your message is not kept.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep waiting',
};

const MISSING_KEY_TITLE = 'Add an API key in Settings to use AI';

function AiChat({ project, navigation }: ProjectScreenProps<'AiChat'>) {
  const { aiProviderId, aiProviders } = useAppSelector(selectSettings);
  const hasApiKey = useHasApiKey(aiProviderId);
  const composer = useChatComposer(project.id);
  const messageText = composer.text.trim();
  useDiscardGuard(messageText !== '', composer.isSending ? STOP_QUESTION : undefined);

  function openSettings() {
    composer.dismissError();
    navigation.navigate('Settings');
  }

  const isThreadEmpty = project.chatMessages.length === 0 && !composer.isSending;
  const footer = hasApiKey ? (
    <ChatFooter
      composer={composer}
      providerId={aiProviderId}
      hasConsent={aiProviders[aiProviderId].hasConsent}
      hasSteps={project.steps.length > 0}
      onOpenSettings={openSettings}
    />
  ) : (
    <Notice
      icon={KeyRound}
      title={MISSING_KEY_TITLE}
      actions={[{ label: 'Open Settings', onPress: openSettings }]}
    />
  );

  if (hasApiKey === undefined) return null;
  return (
    <>
      <ChatMenu project={project} isSending={composer.isSending} onOpenSettings={openSettings} />
      {isThreadEmpty && !hasApiKey ? (
        <MissingKeyScreen onOpenSettings={openSettings} />
      ) : (
        <Screen footer={footer}>
          {isThreadEmpty && !composer.error && (
            <ExamplePrompts
              lastStepTitle={project.steps.at(-1)?.title}
              onChoose={messageText === '' ? composer.setText : undefined}
            />
          )}
          {!isThreadEmpty && (
            <ChatThread project={project} pendingText={composer.isSending ? messageText : null} />
          )}
        </Screen>
      )}
    </>
  );
}

function MissingKeyScreen({ onOpenSettings }: { onOpenSettings: () => void }) {
  return (
    <Screen isScrollable footer={<Button label="Open Settings" onPress={onOpenSettings} />}>
      <EmptyState
        icon={KeyRound}
        title={MISSING_KEY_TITLE}
        message="With your own Gemini or Claude key, you can describe the work and get a draft of the map. Everything else works without one."
      />
    </Screen>
  );
}

export const AiChatScreen = withProject(AiChat);
