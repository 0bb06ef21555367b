import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { AiError } from '../../domain/ai/aiError';
import { sendChatMessage } from '../../store/aiThunks';
import { useAppDispatch } from '../../store/hooks';

export type ChatComposer = ReturnType<typeof useChatComposer>;

/** The message being written and its request. `text` is cleared only once a reply has arrived. */
export function useChatComposer(projectId: string) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<AiError | null>(null);
  const activeRequest = useRef<AbortController | null>(null);

  useEffect(() => () => activeRequest.current?.abort(), []);

  async function sendText() {
    // A ref, since both taps of a double tap can arrive before `isSending` is rendered.
    if (activeRequest.current) return;
    activeRequest.current = new AbortController();
    setError(null);
    setIsSending(true);
    const reply = await dispatch(
      sendChatMessage(projectId, text.trim(), activeRequest.current.signal),
    );
    activeRequest.current = null;
    setIsSending(false);

    if (reply.ok) {
      setText('');
      AccessibilityInfo.announceForAccessibility('Reply received');
    } else if (reply.error.kind !== 'cancelled') {
      setError(reply.error);
    }
  }

  return {
    text,
    isSending,
    error,
    setText,
    sendText,
    cancelRequest: () => activeRequest.current?.abort(),
    dismissError: () => setError(null),
  };
}
