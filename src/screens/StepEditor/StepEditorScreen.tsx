export function StepEditorScreen() {
  return null;
}
