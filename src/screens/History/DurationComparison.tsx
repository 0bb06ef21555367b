import { View } from 'react-native';
import { formatDurationDifference } from '../../domain/format/quantities';
import { isRecordLate } from '../../domain/model/lookups';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACE, useTheme } from '../../ui/theme';

/** Where the estimate sits on the bar, unless a large overrun needs more room. */
const ESTIMATE_FRACTION = 0.6;

interface DurationComparisonProps {
  title: string;
  captions: readonly string[];
  estHours: number;
  actualHours: number;
}

/** A title with the difference from the estimate, over a bar whose tick marks the estimate. */
export function DurationComparison({
  title,
  captions,
  estHours,
  actualHours,
}: DurationComparisonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isRecordLate({ estHours, actualHours }) ? 'danger' : 'success';
  const scaleHours = Math.max(estHours / ESTIMATE_FRACTION, actualHours);
  const getOffset = (hours: number) => `${(100 * hours) / scaleHours}%` as const;

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="headline" style={styles.title}>
          {title}
        </Text>
        <Text variant="subheadStrong" color={color} isTabular>
          {formatDurationDifference(actualHours - estHours)}
        </Text>
      </View>
      {captions.map((caption, index) => (
        <Text key={index} variant="caption" color="textSecondary">
          {caption}
        </Text>
      ))}
      <View aria-hidden style={styles.track}>
        <View
          style={[styles.bar, { width: getOffset(actualHours), backgroundColor: colors[color] }]}
        />
        <View style={[styles.tick, { left: getOffset(estHours) }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginBottom: 2,
  },
  title: { flexShrink: 1 },
  track: {
    marginTop: 10,
    marginBottom: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  bar: { height: 6, minWidth: 6, borderRadius: RADIUS.pill },
  tick: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
