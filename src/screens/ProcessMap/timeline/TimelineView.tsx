import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSchedule } from '../../../components/hooks/useSchedule';
import { useTimeFormatter } from '../../../components/hooks/useTimeFormatter';
import type { Project } from '../../../domain/model/project';
import type { Schedule, ScheduledStep } from '../../../domain/schedule/types';
import { Separator } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles, RADIUS, SPACE } from '../../../ui/theme';
import { createTicks } from './ticks';
import { getBarRange, getTimeRange, isOnAxis, listNonWorkingIntervals } from './timeAxis';
import { TimelineGrid, TimelineLines, type TimelineMarks } from './TimelineGrid';
import { TimelineHeader } from './TimelineHeader';
import { TimelineLegend } from './TimelineLegend';
import { TimelineRow } from './TimelineRow';

const TITLE_COLUMN_SHARE = 0.38;
const MAX_TITLE_COLUMN_WIDTH = 220;
const MAX_LEADING_DONE_COUNT = 5;
/** Fewer rows than this are all in view at once. */
const MIN_ZOOMABLE_ROW_COUNT = 9;

interface TimelineViewProps {
  /** Must have at least one step. */
  project: Project;
  onOpenStep: (stepId: string) => void;
}

/** A long run of done steps is scrolled past, except for its last row. */
function getInitialRowIndex({ steps }: Schedule): number | undefined {
  const firstOpenIndex = steps.findIndex(({ status }) => status !== 'done');
  return firstOpenIndex > MAX_LEADING_DONE_COUNT ? firstOpenIndex - 1 : undefined;
}

function TimelineChart({ project, width, onOpenStep }: TimelineViewProps & { width: number }) {
  const styles = useStyles();
  const formatter = useTimeFormatter();
  const schedule = useSchedule(project);
  const { now } = schedule;
  const listRef = useRef<FlashListRef<ScheduledStep>>(null);
  // The rows that the axis fits, or undefined for the whole project.
  const [zoomedRows, setZoomedRows] = useState<{ startIndex: number; endIndex: number }>();
  const zoomedSteps =
    zoomedRows && schedule.steps.slice(zoomedRows.startIndex, zoomedRows.endIndex + 1);
  const range = zoomedSteps?.length
    ? getBarRange(project, zoomedSteps)
    : getTimeRange(project, schedule);
  const titleColumnWidth = Math.min(MAX_TITLE_COLUMN_WIDTH, width * TITLE_COLUMN_SHARE);
  const axis = { ...range, width: width - titleColumnWidth };
  const marks: TimelineMarks = {
    axis,
    ticks: createTicks(axis, formatter),
    nonWorkingIntervals: listNonWorkingIntervals(project.calendar, axis),
    nowLine: !schedule.isComplete && isOnAxis(axis, now) ? now : null,
    dueLine: isOnAxis(axis, project.dueAt) ? project.dueAt : null,
  };

  function zoomToVisibleRows() {
    setZoomedRows(listRef.current?.computeVisibleIndices());
  }

  return (
    <>
      <TimelineHeader {...marks} />
      <Separator />
      <View style={styles.rows}>
        <TimelineGrid {...marks} />
        <FlashList
          ref={listRef}
          data={schedule.steps}
          initialScrollIndex={getInitialRowIndex(schedule)}
          keyExtractor={({ step }) => step.id}
          ItemSeparatorComponent={Separator}
          onViewableItemsChanged={() => zoomedRows && zoomToVisibleRows()}
          renderItem={({ item }) => (
            <TimelineRow
              project={project}
              scheduledStep={item}
              axis={axis}
              now={now}
              onOpenStep={onOpenStep}
            />
          )}
        />
        <TimelineLines {...marks} />
      </View>
      <Separator />
      <View style={styles.footer}>
        <TimelineLegend project={project} schedule={schedule} marks={marks} />
        {schedule.steps.length >= MIN_ZOOMABLE_ROW_COUNT && (
          <IconButton
            icon={zoomedRows ? ZoomOut : ZoomIn}
            label={zoomedRows ? 'Show the whole project' : 'Zoom to the steps in view'}
            onPress={zoomedRows ? () => setZoomedRows(undefined) : zoomToVisibleRows}
          />
        )}
      </View>
    </>
  );
}

/** A bar for each step, in map order, on an axis that fits the project. It fills its parent. */
export function TimelineView(props: TimelineViewProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="timeline-view"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report an empty size, which would reset the scroll position.
        if (layout.width > 0) setWidth(layout.width);
      }}
      style={styles.card}
    >
      {width > 0 && <TimelineChart {...props} width={width} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  rows: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center' },
}));
