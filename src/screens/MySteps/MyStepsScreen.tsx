export function MyStepsScreen() {
  return null;
}
