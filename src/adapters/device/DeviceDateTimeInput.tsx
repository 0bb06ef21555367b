import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimeInputProps } from '../../services/deviceComponents';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACE, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { mergePickedPart } from './mergePickedPart';

/** The system's compact picker on iOS. Android has only dialogs, so a button opens one. */
export function DeviceDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, displayText, accessibilityLabel, onChange } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const pickerProps = {
    mode,
    value: new Date(value),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(mergePickedPart(mode, value, picked)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.target}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={colors.accent}
          accessibilityLabel={accessibilityLabel}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={displayText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock() })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Text>{displayText}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
