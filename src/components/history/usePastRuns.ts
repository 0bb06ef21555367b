import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  getPastStepStatistics,
  getRecentRuns,
  type PastStepStatistics,
} from '../../domain/history/pastRuns';
import { useAppSelector } from '../../store/hooks';
import { selectProjects } from '../../store/selectors';

/**
 * Statistics by lineage id over the recent runs of a process, without `excludedProjectId`.
 * The map keeps its identity until one of those runs changes.
 */
export function usePastRuns(
  processId: string,
  excludedProjectId?: string,
): ReadonlyMap<string, PastStepStatistics> {
  const runs = useAppSelector(
    (state) =>
      selectProjects(state).filter(
        (project) => project.processId === processId && project.id !== excludedProjectId,
      ),
    shallowEqual,
  );
  return useMemo(() => getPastStepStatistics(getRecentRuns(runs, processId)), [runs, processId]);
}
