import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './renderApp';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch)$/;

/** Presses the one visible control that has this label or contains this text. */
export async function tapControl(name: string | RegExp) {
  fireEvent.press(screen.getByRole(CONTROL_ROLES, { name }));
  await advanceTimers();
}

export function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pickDateTime(label: string, instant: number) {
  fireEvent(screen.getByLabelText(label), 'pick', instant);
}

/** Presses the native header's back button. */
export async function goBack() {
  const topScreen = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = topScreen.props;
  const handleBack = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  act(() => handleBack({ nativeEvent: { dismissCount: 1 } }));
  await advanceTimers();
}

export async function openProject(name = 'Launch') {
  await tapControl(name);
}
