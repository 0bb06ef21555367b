import { getAssigneeLabel, STATUS_LABELS } from '../../domain/format/stepLabels';
import type { Project } from '../../domain/model/project';
import type { ScheduledStep } from '../../domain/schedule/types';

/** What a screen reader says for a drawn step: "Rough cut, Jun, In progress, late", then `details`. */
export function describeStep(
  project: Project,
  { step, status, isLate }: ScheduledStep,
  details: readonly (string | false | undefined)[],
): string {
  return [
    step.title,
    getAssigneeLabel(project, step),
    STATUS_LABELS[status],
    isLate && 'late',
    ...details,
  ]
    .filter(Boolean)
    .join(', ');
}
