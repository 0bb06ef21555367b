import type { Project } from '../model/project';
import type { Instant } from '../time';

/** Caches `compute` by the identity of `project`, for the latest `now` only. */
export function memoizeByProject<Value>(compute: (project: Project, now: Instant) => Value) {
  const cache = new WeakMap<Project, { now: Instant; value: Value }>();
  return (project: Project, now: Instant): Value => {
    const entry = cache.get(project);
    if (entry?.now === now) return entry.value;
    const value = compute(project, now);
    cache.set(project, { now, value });
    return value;
  };
}
