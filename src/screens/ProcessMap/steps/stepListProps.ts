import type { Project } from '../../../domain/model/project';
import type { ScheduledStep } from '../../../domain/schedule/types';

export interface StepListProps {
  project: Project;
  scheduledSteps: ScheduledStep[];
  onOpenStep: (stepId: string) => void;
  onOpenMoveMenu: (stepId: string) => void;
}
