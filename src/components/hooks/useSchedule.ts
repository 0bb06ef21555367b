import type { Project } from '../../domain/model/project';
import { getSchedule } from '../../domain/schedule/getSchedule';
import type { Schedule } from '../../domain/schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/selectors';

/** The caller re-renders once a minute. */
export function useNow() {
  return useAppSelector(selectNow);
}

/** The caller re-renders once a minute. */
export function useSchedule(project: Project): Schedule {
  return getSchedule(project, useNow());
}
