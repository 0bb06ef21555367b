import type { WorkCalendar } from '../model/project';

export interface ExampleStep {
  title: string;
  /** A name from `memberNames`; null makes it a delay step. */
  assignee: string | null;
  estHours: number;
  /** Each names a step that is listed earlier. */
  predecessorTitles: string[];
  notes?: string;
}

export interface ExampleProcess {
  id: string;
  name: string;
  summary: string;
  memberNames: string[];
  workingHours: Omit<WorkCalendar, 'timeZone' | 'daysOff'> | null;
  resourceLeveling: boolean;
  steps: ExampleStep[];
}
