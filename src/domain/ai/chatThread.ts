import type { ChangeContext } from '../changeContext';
import { memoizeByIdentity } from '../memoize';
import type { ChatMessage, Project } from '../model/project';
import { createSuccess, type Result } from '../result';
import { parseReply } from './parseReply';

export const parseMessageReply = memoizeByIdentity((message: ChatMessage) =>
  parseReply(message.text),
);

/** The id of the newest assistant message that proposes steps. */
export function findLatestDraftId(messages: readonly ChatMessage[]): string | undefined {
  return [...messages]
    .reverse()
    .find((message) => message.role === 'assistant' && parseMessageReply(message)?.steps.length)
    ?.id;
}

/** A message is stored only with its reply, so the thread always alternates between the roles. */
export function appendExchange(
  project: Project,
  messageText: string,
  replyText: string,
  { now, createId }: ChangeContext,
): Result<Project> {
  const exchange: ChatMessage[] = [
    { id: createId(), role: 'user', text: messageText, createdAt: now },
    { id: createId(), role: 'assistant', text: replyText, createdAt: now },
  ];
  return createSuccess({ ...project, chatMessages: [...project.chatMessages, ...exchange] });
}

export function markDraftApplied(
  project: Project,
  messageId: string,
  { now }: ChangeContext,
): Result<Project> {
  const chatMessages = project.chatMessages.map((message) =>
    message.id === messageId ? { ...message, appliedAt: now } : message,
  );
  return createSuccess({ ...project, chatMessages });
}

export function clearThread(project: Project): Result<Project> {
  return createSuccess({ ...project, chatMessages: [] });
}
