import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './sheet/ConfirmProvider';

/**
 * Asks before the screen is left with edits, by any route: back button, Android back, iOS swipe.
 * Returns `allowLeaving`, to call before navigating away after a save or a delete.
 */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
