import { createContext, useContext } from 'react';
import type { TimeFormatter } from '../../domain/format/timeFormatter';

export const TimeFormatterContext = createContext<TimeFormatter | null>(null);

export function useTimeFormatter(): TimeFormatter {
  const formatter = useContext(TimeFormatterContext);
  if (!formatter) throw new Error('useTimeFormatter was called outside TimeFormatterContext.');
  return formatter;
}
