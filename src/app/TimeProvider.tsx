import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../components/hooks/useServices';
import { TimeFormatterContext } from '../components/hooks/useTimeFormatter';
import { createTimeFormatter } from '../domain/format/timeFormatter';
import { clockTicked, lifecycleChanged } from '../store/clockSlice';
import { useAppDispatch } from '../store/hooks';

/** Keeps the store's `now` and the time formatter current. Late flags derive from that `now`. */
export function TimeProvider({ children }: { children: ReactNode }) {
  const { clock, lifecycle, getLocalePreferences } = useServices();
  const dispatch = useAppDispatch();
  const [formatter, setFormatter] = useState(() => createTimeFormatter(getLocalePreferences()));

  useEffect(() => {
    const refreshNow = () => dispatch(clockTicked(clock.getNow()));
    refreshNow();
    const unsubscribeFromMinutes = clock.subscribeToMinutes(refreshNow);
    const unsubscribeFromState = lifecycle.subscribeToState((state) => {
      if (state === 'foreground') {
        refreshNow();
        // The locale, the clock format and the time zone can change while the app is away.
        setFormatter(createTimeFormatter(getLocalePreferences()));
      }
      dispatch(lifecycleChanged(state));
    });
    return () => {
      unsubscribeFromMinutes();
      unsubscribeFromState();
    };
  }, [clock, dispatch, getLocalePreferences, lifecycle]);

  return <TimeFormatterContext value={formatter}>{children}</TimeFormatterContext>;
}
