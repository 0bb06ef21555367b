import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { forecastFinish, type Forecast } from '../../domain/forecast/forecastFinish';
import type { Project } from '../../domain/model/project';
import type { Instant } from '../../domain/time';
import { useAppStore } from '../../store/hooks';
import { selectProjects } from '../../store/selectors';
import { runInSlices } from './runInSlices';

/** Null until the first result. After a change, the previous forecast stays until the next is ready. */
export function useForecast(project: Project, now: Instant): Forecast | null {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [forecast, setForecast] = useState<Forecast | null>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    // Other projects change only on other screens, and regaining focus runs this again.
    const projects = selectProjects(store.getState());
    return runInSlices(forecastFinish(project, projects, now), setForecast);
  }, [isFocused, now, project, store]);

  return forecast;
}
