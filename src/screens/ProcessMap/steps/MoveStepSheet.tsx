import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { Project } from '../../../domain/model/project';
import { ActionSheet, type SheetAction } from '../../../ui/sheet/ActionSheet';
import { PickerSheet } from '../../../ui/sheet/PickerSheet';

export interface MoveSheetState {
  type: 'menu' | 'rowPicker';
  stepId: string;
}

interface MoveStepSheetProps {
  project: Project;
  state: MoveSheetState;
  onChangeState: (state: MoveSheetState | null) => void;
  onMove: (stepId: string, toIndex: number) => void;
  /** Given when the rows cannot be dragged already. */
  onStartDragging?: (index: number) => void;
}

/** Moves a row without a drag gesture. */
export function MoveStepSheet({
  project,
  state,
  onChangeState,
  onMove,
  onStartDragging,
}: MoveStepSheetProps) {
  const { steps } = project;
  const index = steps.findIndex(({ id }) => id === state.stepId);
  const step = steps[index];
  if (!step) return null;

  const closeSheet = () => onChangeState(null);

  if (state.type === 'rowPicker') {
    return (
      <PickerSheet
        title="Move to row"
        message={step.title}
        options={steps.map(({ title }, rowIndex) => ({
          key: String(rowIndex),
          title: `${rowIndex + 1}. ${title}`,
        }))}
        selectedKeys={[String(index)]}
        onSelect={(key) => onMove(step.id, Number(key))}
        onClose={closeSheet}
      />
    );
  }

  const actions: SheetAction[] = [
    {
      label: 'Move up',
      icon: ArrowUp,
      isDisabled: index === 0,
      onPress: () => onMove(step.id, index - 1),
    },
    {
      label: 'Move down',
      icon: ArrowDown,
      isDisabled: index === steps.length - 1,
      onPress: () => onMove(step.id, index + 1),
    },
    {
      label: 'Move to row…',
      icon: ListOrdered,
      onPress: () => onChangeState({ ...state, type: 'rowPicker' }),
    },
  ];
  if (onStartDragging) {
    actions.push({
      label: 'Drag to reorder',
      icon: GripVertical,
      onPress: () => onStartDragging(index),
    });
  }
  return (
    <ActionSheet
      title={step.title}
      message={`Row ${index + 1} of ${steps.length}`}
      actions={actions}
      onClose={closeSheet}
    />
  );
}
