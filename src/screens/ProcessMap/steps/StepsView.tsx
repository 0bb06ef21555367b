import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSchedule } from '../../../components/hooks/useSchedule';
import type { Project } from '../../../domain/model/project';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { describeMapSize } from './describeMapStep';
import { MoveStepSheet, type MoveSheetState } from './MoveStepSheet';
import { SortableStepList } from './SortableStepList';
import { useMoveStep } from './useMoveStep';
import { VirtualizedStepList } from './VirtualizedStepList';

/** The draggable list is not virtualized, so a longer map drags within a window of this size. */
const MAX_SORTABLE_ROW_COUNT = 50;
/** Few enough that the row on which the window was opened is visible without scrolling. */
const WINDOW_LEADING_ROW_COUNT = 4;

interface StepsViewProps {
  project: Project;
  onOpenStep: (stepId: string) => void;
  onPasteSteps: () => void;
}

export function StepsView({ project, onOpenStep, onPasteSteps }: StepsViewProps) {
  const { steps } = useSchedule(project);
  const moveStepTo = useMoveStep(project.id);
  const [sheetState, setSheetState] = useState<MoveSheetState | null>(null);
  const [windowStart, setWindowStart] = useState<number | null>(null);

  const isLongMap = steps.length > MAX_SORTABLE_ROW_COUNT;
  const isWindowed = isLongMap && windowStart !== null;
  const isSortable = !isLongMap || isWindowed;
  const firstIndex = isWindowed ? windowStart : 0;
  const sortableSteps = steps.slice(firstIndex, firstIndex + MAX_SORTABLE_ROW_COUNT);
  const listProps = {
    project,
    onOpenStep,
    onOpenMoveMenu: (stepId: string) => setSheetState({ type: 'menu', stepId }),
  };

  function openWindow(index: number) {
    setWindowStart(Math.max(0, index - WINDOW_LEADING_ROW_COUNT));
  }

  return (
    <>
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary" style={styles.summaryText}>
          {isWindowed
            ? `Rows ${firstIndex + 1} to ${firstIndex + sortableSteps.length} of ${steps.length}`
            : describeMapSize(project)}
        </Text>
        {isWindowed ? (
          <Button label="Done" variant="plain" size="small" onPress={() => setWindowStart(null)} />
        ) : (
          <Button
            label="Paste steps"
            icon={ClipboardPaste}
            variant="plain"
            size="small"
            onPress={onPasteSteps}
          />
        )}
      </View>
      {isSortable ? (
        <SortableStepList
          {...listProps}
          scheduledSteps={sortableSteps}
          onDrop={(stepId, toIndex) => moveStepTo(stepId, firstIndex + toIndex)}
        />
      ) : (
        <VirtualizedStepList {...listProps} scheduledSteps={steps} />
      )}
      {sheetState && (
        <MoveStepSheet
          project={project}
          state={sheetState}
          onChangeState={setSheetState}
          onMove={moveStepTo}
          onStartDragging={isSortable ? undefined : openWindow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.xs,
  },
  summaryText: { flex: 1 },
});
