import { Text, View } from 'react-native';
import { mergePickedPart } from '../../src/adapters/device/mergePickedPart';
import type { DateTimeInputProps } from '../../src/services/deviceComponents';

/** A test picks with `fireEvent(screen.getByLabelText(label), 'pick', instant)`. */
export function FakeDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, displayText, accessibilityLabel, onChange } = props;
  const pickHandler = {
    onPick: (picked: number) => onChange(mergePickedPart(mode, value, new Date(picked))),
  };
  return (
    <View accessible role="button" accessibilityLabel={accessibilityLabel} {...pickHandler}>
      <Text>{displayText}</Text>
    </View>
  );
}
