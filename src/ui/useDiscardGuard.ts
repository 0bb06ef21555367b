import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './sheet/ConfirmProvider';

const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the screen is left with edits, by any route: back button, Android back, iOS swipe.
 * Returns `allowLeaving`, to call before navigating away after a save or a delete.
 */
export function useDiscardGuard(hasEdits: boolean, question = DISCARD_QUESTION): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current || (await requestConfirmation({ ...question, isDestructive: true }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
