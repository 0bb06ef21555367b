export function StepDetailScreen() {
  return null;
}
