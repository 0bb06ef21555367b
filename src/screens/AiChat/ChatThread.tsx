import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { findLatestDraftId } from '../../domain/ai/chatThread';
import type { ChatMessage, Project } from '../../domain/model/project';
import { SCREEN_STYLES } from '../../ui/Screen';
import { AssistantMessage } from './AssistantMessage';
import { PendingExchange } from './PendingExchange';
import { UserMessage } from './UserMessage';

interface ChatThreadProps {
  project: Project;
  /** The message whose reply is awaited. */
  pendingText: string | null;
}

export const ChatThread = memo(function ChatThread({ project, pendingText }: ChatThreadProps) {
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const messages = project.chatMessages;
  const latestDraftId = findLatestDraftId(messages);
  const lastIndex = messages.length - 1;
  const [initialScrollIndex] = useState(lastIndex);

  // A reply is shown from its first line, since a draft can be taller than the screen.
  useEffect(() => {
    if (pendingText !== null) listRef.current?.scrollToEnd();
    else if (lastIndex !== initialScrollIndex)
      listRef.current?.scrollToIndex({ index: lastIndex, animated: true });
  }, [pendingText, lastIndex, initialScrollIndex]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      renderItem={({ item: message }) =>
        message.role === 'user' ? (
          <UserMessage text={message.text} />
        ) : (
          <AssistantMessage
            project={project}
            message={message}
            isLatestDraft={message.id === latestDraftId}
          />
        )
      }
      ListFooterComponent={pendingText === null ? null : <PendingExchange text={pendingText} />}
      initialScrollIndex={initialScrollIndex > 0 ? initialScrollIndex : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_STYLES.scrollContent}
    />
  );
});
