import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useServices } from '../../../components/hooks/useServices';
import { IconButton } from '../../../ui/IconButton';
import { SCREEN_STYLES } from '../../../ui/Screen';
import { createThemedStyles, RADIUS } from '../../../ui/theme';
import type { StepListProps } from './stepListProps';
import { StepRow } from './StepRow';

/** About one screen. Draggable rows are slow to mount, so the rest follow the first paint. */
const INITIAL_ROW_COUNT = 10;

interface SortableStepListProps extends StepListProps {
  /** `toIndex` is an index into `scheduledSteps`. */
  onDrop: (stepId: string, toIndex: number) => void;
}

/** Rows that drag by their handles. Every row is mounted, so the list must be short. */
export function SortableStepList({
  project,
  scheduledSteps,
  onOpenStep,
  onOpenMoveMenu,
  onDrop,
}: SortableStepListProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const mountedRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={SCREEN_STYLES.scrollContent}>
      <View style={styles.card}>
        <Sortable.Grid
          data={scheduledSteps.slice(0, mountedRowCount)}
          keyExtractor={({ step }) => step.id}
          scrollableRef={scrollRef}
          customHandle
          overDrag="none"
          activeItemScale={1}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          dragActivationDelay={0}
          onOrderChange={() => haptics.playFeedback('selection')}
          onDragEnd={({ key, toIndex }) => onDrop(key, toIndex)}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <StepRow
                project={project}
                scheduledStep={item}
                onOpenStep={onOpenStep}
                handle={
                  <Sortable.Handle>
                    {/* On a phone, the drag cancels the button's press as soon as the finger moves. */}
                    <Sortable.Touchable onTap={() => onOpenMoveMenu(item.step.id)}>
                      <IconButton
                        icon={GripVertical}
                        label={`Move ${item.step.title}`}
                        color="outline"
                        onPress={() => onOpenMoveMenu(item.step.id)}
                      />
                    </Sortable.Touchable>
                  </Sortable.Handle>
                }
              />
            </View>
          )}
          rowGap={1}
        />
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The background shows between the rows as their separators, and as the slot of a dragged row.
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.separator },
  row: { backgroundColor: colors.surface },
}));
