import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getJanuaryTime, MONDAY_0900 } from '../../../test/support/builders';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
// The library looks up its Android dialog modules at import; its Jest helper replaces their use.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: (name) => (name.endsWith('Picker') ? {} : registry.getEnforcing(name)),
  };
});

async function pickInstant(mode, timestamp) {
  const onChange = jest.fn();
  render(
    <DeviceDateTimeInput
      mode={mode}
      value={MONDAY_0900}
      displayText="Today"
      accessibilityLabel="Start"
      onChange={onChange}
    />,
  );
  const input = screen.getByLabelText('Start');
  if (Platform.OS === 'ios') {
    fireEvent(input, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  } else {
    mockAndroidDialogDateChange(new Date(timestamp));
    await act(async () => fireEvent.press(input));
  }
  return onChange.mock.lastCall[0];
}

test('picking a date keeps the time of day', async () => {
  expect(await pickInstant('date', getJanuaryTime(20, '00:00'))).toBe(getJanuaryTime(20, '09:00'));
});

test('picking a time keeps the date and drops the seconds', async () => {
  const timestamp = getJanuaryTime(3, '23:45') + 31_000;

  expect(await pickInstant('time', timestamp)).toBe(getJanuaryTime(11, '23:45'));
});
