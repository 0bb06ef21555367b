export function ArchivedProjectsScreen() {
  return null;
}
