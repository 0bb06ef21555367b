import { useWindowDimensions, View } from 'react-native';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { getReferenceDay } from '../../domain/projects/calendarInput';
import { toggleItem } from '../../domain/collections';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const MIN_SINGLE_ROW_WINDOW_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (SPACE.lg + SPACE.md);

interface WeekdayTogglesProps {
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayToggles({ weekdays, onChange }: WeekdayTogglesProps) {
  const styles = useStyles();
  const { formatWithOptions } = useTimeFormatter();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WINDOW_WIDTH;

  function toggleWeekday(weekday: number) {
    onChange(toggleItem(weekdays, weekday).sort((left, right) => left - right));
  }

  return (
    <View style={styles.toggles}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isChecked = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.target, isSingleRow ? styles.sevenColumns : styles.fourColumns]}
          >
            <View style={[styles.tile, isChecked && styles.checkedTile]}>
              <Text
                variant="captionStrong"
                color={isChecked ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {formatWithOptions(getReferenceDay(weekday), { weekday: 'short' })}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { minHeight: MIN_TOUCH_SIZE, padding: 2 },
  sevenColumns: { flex: 1 },
  fourColumns: { width: '25%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  checkedTile: { backgroundColor: colors.accent },
}));
