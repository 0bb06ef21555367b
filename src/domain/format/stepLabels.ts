import { findMember } from '../model/lookups';
import type { Project, Step } from '../model/project';
import type { StepStatus } from '../schedule/types';
import { formatCount, formatDuration } from './quantities';

export const STATUS_LABELS: Record<StepStatus, string> = {
  waiting: 'Waiting',
  ready: 'Ready',
  in_progress: 'In progress',
  done: 'Done',
};

/** "Mina", "Unassigned", or "Wait" for a delay step. */
export function getAssigneeLabel(project: Project, step: Step): string {
  if (step.kind === 'delay') return 'Wait';
  return findMember(project, step.assigneeId)?.name ?? 'Unassigned';
}

/** "2h 30m", or "10 days" for a delay step of several whole days. `parseEstimate` reads both. */
export function formatEstimate({ kind, estHours }: Pick<Step, 'kind' | 'estHours'>): string {
  const isWholeDays = kind === 'delay' && estHours >= 48 && estHours % 24 === 0;
  return isWholeDays ? formatCount(estHours / 24, 'day') : formatDuration(estHours);
}
