export function ProjectEditorScreen() {
  return null;
}
