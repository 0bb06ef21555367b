import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';

/**
 * Like `useAppSelector`, but keeps its last value while the screen is covered. A screen that reads
 * every project uses it, so that a tap on the screen above does not pay for all of them.
 */
export function useFocusedSelector<Value>(selectValue: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  const [retained, setRetained] = useState<{ value: Value }>();
  const value = useAppSelector((state) =>
    isFocused || !retained ? selectValue(state) : retained.value,
  );
  if (!retained || retained.value !== value) setRetained({ value });
  return value;
}
