import type { Step } from '../model/project';
import type { Instant } from '../time';

export type StepStatus = 'waiting' | 'ready' | 'in_progress' | 'done';

export interface ScheduledStep {
  step: Step;
  status: StepStatus;
  /** When the project start, "Not before" and the predecessors allow the step to start. */
  readyAt: Instant;
  plannedStart: Instant;
  plannedEnd: Instant;
  /** The end that successors wait for: `max(plannedEnd, now)` while in progress. */
  expectedEnd: Instant;
  /** The instant after which an in-progress or ready work step is late; otherwise null. */
  lateAt: Instant | null;
  isLate: boolean;
  /** Hours spent so far, in the project's calendar for a work step. */
  spentHours: number;
}

export interface Schedule {
  now: Instant;
  /** In map order. */
  steps: ScheduledStep[];
  stepsById: ReadonlyMap<string, ScheduledStep>;
  /** Null when the project has no steps. */
  expectedFinish: Instant | null;
  progressPercent: number;
  lateCount: number;
  /** True when there is at least one step and every step is done. */
  isComplete: boolean;
}
