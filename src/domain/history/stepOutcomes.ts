import { groupBy } from '../collections';
import { memoizeByIdentity } from '../memoize';
import type { Project } from '../model/project';
import { getSum } from '../statistics';

/** A shorter record means that Start and Finish were tapped together, so it measures nothing. */
const MIN_MEASURED_HOURS = 1 / 60;

/** What one step took in one run, summed over its attempts. */
export interface StepOutcome {
  projectId: string;
  lineageId: string;
  stepTitle: string;
  assigneeName: string | null;
  estHours: number;
  actualHours: number;
  queueHours: number;
}

/** The outcomes of the project's measured steps, starting with the one recorded last. */
export const getStepOutcomes = memoizeByIdentity((project: Project): StepOutcome[] => {
  const measuredRecords = project.runRecords
    .filter((record) => record.actualHours >= MIN_MEASURED_HOURS)
    .reverse();
  return [...groupBy(measuredRecords, (record) => record.lineageId).values()].map((attempts) => {
    const [lastAttempt] = attempts;
    return {
      projectId: project.id,
      lineageId: lastAttempt.lineageId,
      stepTitle: lastAttempt.stepTitle,
      assigneeName: lastAttempt.assigneeName,
      estHours: lastAttempt.estHours,
      actualHours: getSum(attempts.map((attempt) => attempt.actualHours)),
      queueHours: getSum(attempts.map((attempt) => attempt.queueHours)),
    };
  });
});
