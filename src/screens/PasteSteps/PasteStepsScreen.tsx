export function PasteStepsScreen() {
  return null;
}
