import { createProject, createStep } from '../../src/domain/model/factories';
import type { Member, Project, RunRecord, Step } from '../../src/domain/model/project';

/** An instant in January 2027, in the local time zone. The 11th is a Monday. */
export function getJanuaryTime(day: number, time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2027, 0, day, hours, minutes).getTime();
}

export function getMondayTime(time: string): number {
  return getJanuaryTime(11, time);
}

export const MONDAY_0900 = getMondayTime('09:00');

export function buildMember(fields: Partial<Member> = {}): Member {
  const name = fields.name ?? 'Mina';
  return { id: name.toLowerCase(), name, color: '#D6336C', ...fields };
}

/** The title defaults to the id in upper case. */
export function buildStep(fields: Partial<Step> = {}): Step {
  const id = fields.id ?? 'a';
  return createStep({ id, title: id.toUpperCase(), estHours: 1, ...fields });
}

export function buildRunRecord(fields: Partial<RunRecord> = {}): RunRecord {
  const stepId = fields.stepId ?? 'a';
  return {
    id: `record-${stepId}`,
    stepId,
    lineageId: stepId,
    stepTitle: stepId.toUpperCase(),
    assigneeId: null,
    assigneeName: null,
    estHours: 1,
    actualHours: 1,
    queueHours: 0,
    startedAt: MONDAY_0900,
    finishedAt: getMondayTime('10:00'),
    lateReason: null,
    rework: null,
    ...fields,
  };
}

export function buildProject(fields: Partial<Project> = {}): Project {
  return createProject({
    id: 'project',
    name: 'Launch',
    startAt: MONDAY_0900,
    createdAt: getMondayTime('08:00'),
    ...fields,
  });
}

/** Parses `a:2 b:2:a c:4:a+b`, where each step is `id:hours:predecessors`. */
export function buildSteps(notation: string, fieldsById: Record<string, Partial<Step>> = {}) {
  return notation.split(' ').map((token) => {
    const [id, hours, predecessors] = token.split(':');
    const predecessorIds = predecessors?.split('+') ?? [];
    return buildStep({ id, estHours: Number(hours), predecessorIds, ...fieldsById[id] });
  });
}

let idCount = 0;

export function buildContext(now = MONDAY_0900) {
  return { now, createId: () => `id-${++idCount}` };
}

/** The value of a successful result; throws the error of a failed one. */
export function unwrapResult(result) {
  if (!result.ok) throw new Error(`Expected a successful result: ${JSON.stringify(result.error)}`);
  return result.value;
}
