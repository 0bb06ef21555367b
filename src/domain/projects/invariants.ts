import { MAX_EST_HOURS, MAX_MEMBER_COUNT, MAX_STEP_COUNT } from '../limits';
import type { Project, Step } from '../model/project';
import { sortTopologically } from '../stepGraph';

function findDuplicate(values: readonly string[]): string | undefined {
  const visitedValues = new Set<string>();
  for (const value of values) {
    if (visitedValues.has(value)) return value;
    visitedValues.add(value);
  }
  return undefined;
}

function findLimitViolation({ steps, members }: Project): string | null {
  if (steps.length > MAX_STEP_COUNT) return `It has more than ${MAX_STEP_COUNT} steps.`;
  if (members.length > MAX_MEMBER_COUNT) return `It has more than ${MAX_MEMBER_COUNT} members.`;
  return null;
}

function findDuplicateId(project: Project): string | null {
  const itemsByLabel = {
    members: project.members,
    steps: project.steps,
    records: project.runRecords,
    comments: project.comments,
    files: project.files,
    messages: project.chatMessages,
  };
  for (const [label, items] of Object.entries(itemsByLabel)) {
    const id = findDuplicate(items.map((item) => item.id));
    if (id !== undefined) return `Two ${label} share the id “${id}”.`;
  }
  return null;
}

function findDanglingId(project: Project): string | null {
  const { steps, members, runRecords, comments, files } = project;
  const stepIds = new Set(steps.map(({ id }) => id));
  const missingStepId = [
    ...steps.flatMap(({ predecessorIds }) => predecessorIds),
    ...[...runRecords, ...comments, ...files].map(({ stepId }) => stepId),
  ].find((id) => id !== null && !stepIds.has(id));
  if (missingStepId) return `It links to a missing step, “${missingStepId}”.`;

  const memberIds = new Set(members.map(({ id }) => id));
  const missingMemberId = [
    ...[...steps, ...runRecords].map(({ assigneeId }) => assigneeId),
    ...comments.map(({ authorId }) => authorId),
  ].find((id) => id !== null && !memberIds.has(id));
  return missingMemberId ? `It links to a missing member, “${missingMemberId}”.` : null;
}

function findCycle({ steps }: Project): string | null {
  const hasCycle = sortTopologically(steps).length < steps.length;
  return hasCycle ? 'Its steps wait for each other in a loop.' : null;
}

function findDuplicateRecord({ runRecords }: Project): string | null {
  const stepId = findDuplicate(
    runRecords.flatMap((record) => (record.rework === null ? (record.stepId ?? []) : [])),
  );
  return stepId === undefined ? null : `The step “${stepId}” has two current records.`;
}

function findStepViolation(step: Step): string | null {
  const { title, startedAt, finishedAt } = step;
  if (step.estHours > MAX_EST_HOURS) return `“${title}” is longer than ${MAX_EST_HOURS} hours.`;
  if (findDuplicate(step.predecessorIds)) return `“${title}” follows the same step twice.`;
  if (step.kind === 'delay') {
    const hasWorkFields = step.assigneeId !== null || startedAt !== null;
    return hasWorkFields ? `The wait “${title}” has an assignee or a start time.` : null;
  }
  if (finishedAt === null) return null;
  if (startedAt === null) return `“${title}” finished without a start.`;
  return finishedAt < startedAt ? `“${title}” finished before its start.` : null;
}

/**
 * The first inconsistency that the app cannot work with, as a sentence about the project. A started
 * step with an open predecessor is not one: a rework request leads to that state.
 */
export function findInvariantViolation(project: Project): string | null {
  return (
    findLimitViolation(project) ??
    findDuplicateId(project) ??
    findDanglingId(project) ??
    findCycle(project) ??
    findDuplicateRecord(project) ??
    project.steps.map(findStepViolation).find(Boolean) ??
    null
  );
}
