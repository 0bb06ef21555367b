import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { findLatestDraftId } from '../../domain/ai/chatThread';
import type { ChatMessage, Project } from '../../domain/model/project';
import { SCREEN_STYLES } from '../../ui/Screen';
import { AssistantMessage } from './AssistantMessage';
import { PendingReply } from './PendingReply';
import { UserMessage } from './UserMessage';

type ThreadRow = ChatMessage | { role: 'pendingUser'; text: string } | { role: 'pendingReply' };

interface ChatThreadProps {
  project: Project;
  /** The message whose reply is awaited. */
  pendingText: string | null;
}

/** A pending exchange takes the indexes that it will have once stored, so its rows stay in place. */
function createRows(messages: ChatMessage[], pendingText: string | null): ThreadRow[] {
  if (pendingText === null) return messages;
  return [...messages, { role: 'pendingUser', text: pendingText }, { role: 'pendingReply' }];
}

export const ChatThread = memo(function ChatThread({ project, pendingText }: ChatThreadProps) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const rows = useMemo(
    () => createRows(project.chatMessages, pendingText),
    [project.chatMessages, pendingText],
  );
  const latestDraftId = findLatestDraftId(project.chatMessages);
  const lastIndex = rows.length - 1;
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialScrollIndex] = useState(lastIndex);

  // Scrolls to the first line of a reply, not to the end: a draft can be taller than the screen.
  useEffect(() => {
    if (isLoaded) listRef.current?.scrollToIndex({ index: lastIndex, animated: true });
  }, [isLoaded, lastIndex, pendingText]);

  function renderRow({ item: row }: { item: ThreadRow }) {
    if (row.role === 'pendingReply') return <PendingReply />;
    if (row.role !== 'assistant') return <UserMessage text={row.text} />;
    return (
      <AssistantMessage project={project} message={row} isLatestDraft={row.id === latestDraftId} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      getItemType={(row) => row.role}
      renderItem={renderRow}
      initialScrollIndex={initialScrollIndex}
      onLoad={() => setIsLoaded(true)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_STYLES.scrollContent}
    />
  );
});
