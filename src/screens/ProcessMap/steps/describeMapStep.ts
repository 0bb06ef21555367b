import { formatCount, formatDuration } from '../../../domain/format/quantities';
import { formatEstimate, getAssigneeLabel } from '../../../domain/format/stepLabels';
import { findStep } from '../../../domain/model/lookups';
import type { Project, Step } from '../../../domain/model/project';
import type { ScheduledStep } from '../../../domain/schedule/types';

/** "After Rough cut + 1". */
function describePredecessors(project: Project, { predecessorIds }: Step): string | null {
  const predecessor = findStep(project, predecessorIds[0] ?? '');
  if (!predecessor) return null;
  const otherCount = predecessorIds.length - 1;
  return `After ${predecessor.title}${otherCount > 0 ? ` + ${otherCount}` : ''}`;
}

/** "Jun · 2h · After Shoot". */
export function describeMapStep(
  project: Project,
  { step, status, spentHours }: ScheduledStep,
): string {
  return [
    getAssigneeLabel(project, step),
    formatEstimate(step),
    status === 'done' && `Took ${formatDuration(spentHours)}`,
    describePredecessors(project, step),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "7 steps · 13h of work". Delay steps are not work. */
export function describeMapSize({ steps }: Project): string {
  const workHours = steps.reduce(
    (sum, step) => sum + (step.kind === 'work' ? step.estHours : 0),
    0,
  );
  return `${formatCount(steps.length, 'step')} · ${formatDuration(workHours)} of work`;
}
