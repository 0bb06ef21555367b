export function AiChatScreen() {
  return null;
}
