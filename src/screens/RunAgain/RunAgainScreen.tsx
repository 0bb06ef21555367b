export function RunAgainScreen() {
  return null;
}
