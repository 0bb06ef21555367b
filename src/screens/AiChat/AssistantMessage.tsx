import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { parseMessageReply } from '../../domain/ai/chatThread';
import type { ChatMessage, Project } from '../../domain/model/project';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { DraftCard } from './DraftCard';

interface AssistantMessageProps {
  project: Project;
  message: ChatMessage;
  isLatestDraft: boolean;
}

export function AssistantMessage({ project, message, isLatestDraft }: AssistantMessageProps) {
  const reply = parseMessageReply(message);
  const text = reply ? reply.message : message.text;
  return (
    <View style={styles.message}>
      {text !== '' && (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      )}
      {!reply && (
        <Notice icon={Info} tone="neutral" message="Couldn't build a map; try rephrasing" />
      )}
      {reply && reply.steps.length > 0 && (
        // Keyed, since the list recycles this row for other messages.
        <DraftCard
          key={message.id}
          project={project}
          message={message}
          replySteps={reply.steps}
          isLatest={isLatestDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACE.md, paddingVertical: SPACE.sm },
  text: { paddingHorizontal: SPACE.xs },
});
