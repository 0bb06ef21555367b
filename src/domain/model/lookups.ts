import { memoizeByIdentity } from '../memoize';
import type { Member, Project, RunRecord, Step } from './project';

const indexSteps = memoizeByIdentity(
  (steps: readonly Step[]) => new Map(steps.map((step) => [step.id, step])),
);

const indexCurrentRecords = memoizeByIdentity(
  (records: readonly RunRecord[]) =>
    new Map(
      records.filter(({ rework }) => rework === null).map((record) => [record.stepId, record]),
    ),
);

export function findStep(project: Project, stepId: string): Step | undefined {
  return indexSteps(project.steps).get(stepId);
}

/** The steps of `stepIds` that exist, in the given order. */
export function findSteps(project: Project, stepIds: readonly string[]): Step[] {
  return stepIds.flatMap((stepId) => findStep(project, stepId) ?? []);
}

export function findMember(project: Project, memberId: string | null): Member | undefined {
  return project.members.find((member) => member.id === memberId);
}

/** The record of the step's latest attempt, unless a rework request superseded it. */
export function findCurrentRecord(project: Project, stepId: string): RunRecord | undefined {
  return indexCurrentRecords(project.runRecords).get(stepId);
}

/** Compares whole minutes, as displayed, so that "1h of 1h" is never late. */
export function isRecordLate(record: Pick<RunRecord, 'actualHours' | 'estHours'>): boolean {
  return Math.round(record.actualHours * 60) > Math.round(record.estHours * 60);
}

export function hasWorkBegun(project: Project): boolean {
  return project.steps.some((step) => step.startedAt !== null) || project.baseline !== null;
}
