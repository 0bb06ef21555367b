export function ProcessMapScreen() {
  return null;
}
