import { findMember } from '../model/lookups';
import type { Project, Step } from '../model/project';
import type { StepStatus } from '../schedule/types';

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
