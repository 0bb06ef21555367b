import { FlashList } from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { getRowPosition, RowGroupItem } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { SCREEN_STYLES } from '../../../ui/Screen';
import type { StepListProps } from './stepListProps';
import { StepRow } from './StepRow';

export function VirtualizedStepList({
  project,
  scheduledSteps,
  onOpenStep,
  onOpenMoveMenu,
}: StepListProps) {
  return (
    <FlashList
      data={scheduledSteps}
      keyExtractor={({ step }) => step.id}
      // Anchoring on the first visible row would scroll the list after that row when it is moved.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_STYLES.scrollContent}
      renderItem={({ item, index }) => (
        <RowGroupItem {...getRowPosition(index, scheduledSteps.length)}>
          <StepRow
            project={project}
            scheduledStep={item}
            onOpenStep={onOpenStep}
            handle={
              <IconButton
                icon={ArrowUpDown}
                label={`Move ${item.step.title}`}
                color="outline"
                onPress={() => onOpenMoveMenu(item.step.id)}
              />
            }
          />
        </RowGroupItem>
      )}
    />
  );
}
