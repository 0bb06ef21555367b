import KeyRound from 'lucide-react-native/icons/key-round';
import { useHasApiKey } from '../../components/ai/useHasApiKey';
import { withProject, type ProjectScreenProps } from '../../components/navigation/withProject';
import { PROVIDER_PROFILES } from '../../domain/ai/providerProfiles';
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

const MISSING_KEY_TITLE = 'Add an API key in Settings to use AI';

function AiChat({ project, navigation }: ProjectScreenProps<'AiChat'>) {
  const { aiProviderId, aiProviders } = useAppSelector(selectSettings);
  const hasApiKey = useHasApiKey(aiProviderId);
  const composer = useChatComposer(project.id);
  useDiscardGuard(composer.text.trim() !== '');

  function openSettings() {
    composer.dismissError();
    navigation.navigate('Settings');
  }

  const isThreadEmpty = project.chatMessages.length === 0 && !composer.isSending;

  if (hasApiKey === undefined) return null;

  if (!hasApiKey && isThreadEmpty) {
    const { gemini, claude } = PROVIDER_PROFILES;
    return (
      <Screen isScrollable footer={<Button label="Open Settings" onPress={openSettings} />}>
        <EmptyState
          icon={KeyRound}
          title={MISSING_KEY_TITLE}
          message={`With your own ${gemini.name} or ${claude.name} key, you can describe the work and get a draft of the map. Everything else works without one.`}
        />
      </Screen>
    );
  }

  const footer = hasApiKey ? (
    <ChatFooter
      composer={composer}
      providerId={aiProviderId}
      hasConsent={aiProviders[aiProviderId].hasConsent}
      onOpenSettings={openSettings}
    />
  ) : (
    <Notice
      icon={KeyRound}
      title={MISSING_KEY_TITLE}
      actions={[{ label: 'Open Settings', onPress: openSettings }]}
    />
  );

  return (
    <Screen footer={footer}>
      <ChatMenu project={project} isSending={composer.isSending} onOpenSettings={openSettings} />
      {isThreadEmpty ? (
        <ExamplePrompts
          lastStepTitle={project.steps.at(-1)?.title}
          onChoose={composer.text === '' ? composer.setText : undefined}
        />
      ) : (
        <ChatThread
          project={project}
          pendingText={composer.isSending ? composer.text.trim() : null}
        />
      )}
    </Screen>
  );
}

export const AiChatScreen = withProject(AiChat);
