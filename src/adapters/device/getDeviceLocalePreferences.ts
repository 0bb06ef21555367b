import { getLocales, uses24HourClock } from 'react-native-localize';
import type { LocalePreferences } from '../../domain/format/timeFormatter';

export function getDeviceLocalePreferences(): LocalePreferences {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    uses24HourClock: uses24HourClock(),
  };
}
