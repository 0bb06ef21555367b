import { MEMBER_COLORS } from '../../src/domain/members/memberColors';
import { createProject, createStep } from '../../src/domain/model/factories';
import type { Member, Project, RunRecord, Step } from '../../src/domain/model/project';
import { DAY_MS, HOUR_MS, type Instant } from '../../src/domain/time';

const MEMBER_NAMES = ['Mina', 'Jun', 'Sora', 'Theo', 'Ravi', 'Noor'];
const VERBS = ['Plan', 'Order', 'Prepare', 'Build', 'Check', 'Finish'];
const NOUNS = [
  'the frame',
  'the roof',
  'the wiring',
  'the floors',
  'the walls',
  'the doors',
  'the stairs',
];
const BRANCH_COUNT = 3;
const PROCESS_COUNT = 10;

interface ProjectOptions {
  index: number;
  stepCount: number;
  /** The first steps are done, and the one after them is in progress. */
  doneCount: number;
  /** When the last done step was finished. */
  lastFinishAt: Instant;
}

/** Parallel chains, with a link between two of them at every fifth step. */
function getPredecessorIndexes(stepIndex: number): number[] {
  const indexes =
    stepIndex % 5 === 0
      ? [stepIndex - BRANCH_COUNT, stepIndex - BRANCH_COUNT - 1]
      : [stepIndex - BRANCH_COUNT];
  return indexes.filter((index) => index >= 0);
}

function createRecord(
  step: Step,
  member: Member | undefined,
  startedAt: Instant,
  actualHours: number,
): RunRecord {
  return {
    id: `${step.id}-record`,
    stepId: step.id,
    lineageId: step.lineageId,
    stepTitle: step.title,
    assigneeId: step.assigneeId,
    assigneeName: member?.name ?? null,
    estHours: step.estHours,
    actualHours,
    queueHours: 0.25,
    startedAt,
    finishedAt: startedAt + actualHours * HOUR_MS,
    lateReason: null,
    rework: null,
  };
}

/** A deterministic project of any size, for benchmarks and the `large` scenario. */
function generateProject({ index, stepCount, doneCount, lastFinishAt }: ProjectOptions): Project {
  const id = `generated-${index}`;
  const processId = `process-${index % PROCESS_COUNT}`;
  const members = MEMBER_NAMES.map((name, memberIndex) => ({
    id: `${id}-member-${memberIndex}`,
    name,
    color: MEMBER_COLORS[memberIndex] ?? MEMBER_COLORS[0],
  }));
  const getEstHours = (stepIndex: number) => 1 + ((stepIndex * 7) % 4);
  const getActualHours = (stepIndex: number) =>
    getEstHours(stepIndex) * (0.75 + ((stepIndex * 5 + index * 3) % 7) / 8);

  let startAt = lastFinishAt;
  for (let stepIndex = 0; stepIndex < doneCount; stepIndex++)
    startAt -= getActualHours(stepIndex) * HOUR_MS;

  const runRecords: RunRecord[] = [];
  const steps = Array.from({ length: stepCount }, (_, stepIndex) => {
    const member = members[stepIndex % members.length];
    const step = createStep({
      id: `${id}-step-${stepIndex}`,
      lineageId: `${processId}-step-${stepIndex}`,
      title: `${VERBS[stepIndex % VERBS.length]} ${NOUNS[stepIndex % NOUNS.length]} ${stepIndex + 1}`,
      assigneeId: member?.id ?? null,
      estHours: getEstHours(stepIndex),
      predecessorIds: getPredecessorIndexes(stepIndex).map(
        (predecessorIndex) => `${id}-step-${predecessorIndex}`,
      ),
    });
    if (stepIndex > doneCount) return step;
    const startedAt = runRecords.at(-1)?.finishedAt ?? startAt;
    if (stepIndex === doneCount) return { ...step, startedAt };
    const record = createRecord(step, member, startedAt, getActualHours(stepIndex));
    runRecords.push(record);
    return { ...step, startedAt, finishedAt: record.finishedAt };
  });

  return createProject({
    id,
    processId,
    name: `House ${index}`,
    startAt,
    createdAt: startAt,
    updatedAt: lastFinishAt,
    members,
    steps,
    runRecords,
  });
}

interface WorkspaceOptions {
  projectCount: number;
  archivedCount: number;
  /** The size of the first project, "Big build". Every other active one has 30 steps. */
  firstStepCount: number;
  archivedStepCount?: number;
  now: Instant;
}

/** Active projects that are a third done, followed by finished and archived ones. */
export function generateProjects({
  projectCount,
  archivedCount,
  firstStepCount,
  archivedStepCount = 30,
  now,
}: WorkspaceOptions): Project[] {
  return Array.from({ length: projectCount }, (_, index) => {
    const isArchived = index >= projectCount - archivedCount;
    const activeStepCount = index === 0 ? firstStepCount : 30;
    const stepCount = isArchived ? archivedStepCount : activeStepCount;
    const project = generateProject({
      index,
      stepCount,
      doneCount: isArchived ? stepCount : Math.floor(stepCount / 3),
      lastFinishAt: isArchived ? now - index * DAY_MS : now - 0.5 * HOUR_MS - index * 1000,
    });
    return { ...project, isArchived, name: index === 0 ? 'Big build' : project.name };
  });
}
