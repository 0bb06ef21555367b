import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACE } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'subheadStrong' : 'subhead'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.fill },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control - 3,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: SHADOW.raised },
}));
