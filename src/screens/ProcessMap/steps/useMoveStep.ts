import { useProjectUpdate, useUndoToast } from '../../../components/hooks/useProjectUpdate';
import { quoteText } from '../../../domain/drafts/draftErrors';
import {
  canRelinkChain,
  findOrderConflict,
  moveStep,
  relinkChain,
} from '../../../domain/steps/stepOrder';
import { useToast } from '../../../ui/toast/useToast';

/** Returns `moveStepTo`. It changes no link, and says so when the new order suggests otherwise. */
export function useMoveStep(projectId: string) {
  const applyUpdate = useProjectUpdate(projectId);
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  function relinkSteps() {
    const change = applyUpdate(relinkChain);
    if (change) showUndoToast(change, { message: 'Each step now follows the one above it' });
  }

  return function moveStepTo(stepId: string, toIndex: number) {
    const change = applyUpdate((project) => moveStep(project, stepId, toIndex));
    if (!change) return;

    const conflict = findOrderConflict(change.current, stepId);
    if (!conflict) return showUndoToast(change, { message: `Moved to row ${toIndex + 1}` });

    const message = `${quoteText(conflict.step.title)} still comes after ${quoteText(conflict.predecessor.title)}`;
    if (canRelinkChain(change.current)) {
      showToast({ message, action: { label: 'Relink in this order', onPress: relinkSteps } });
    } else {
      showUndoToast(change, { message: `${message}. Edit the step to change that.` });
    }
  };
}
