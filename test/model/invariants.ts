import { findCurrentRecord } from '../../src/domain/model/lookups';
import { projectSchema } from '../../src/domain/model/project';
import { findInvariantViolation } from '../../src/domain/projects/invariants';
import { getSchedule } from '../../src/domain/schedule/getSchedule';
import { findBlockingPredecessor } from '../../src/domain/steps/rework';
import { listScheduleNotifications } from '../../src/notifications/scheduleNotifications';
import { MAX_PENDING_COUNT } from '../../src/notifications/updateNotificationCenter';
import { loadProjects } from '../../src/persistence/loadDocuments';
import { readAttachments } from '../storage/support';

const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

/** What a restore checks: no cycle, dangling id, duplicate record or negative hours. */
function expectRestorable(project) {
  expect(findInvariantViolation(project)).toBeNull();
  expect(projectSchema.safeParse(project).error).toBeUndefined();
}

function expectConsistentProgress(project) {
  const workSteps = project.steps.filter(({ kind }) => kind === 'work');
  const blockedSteps = workSteps.filter(
    (step) => step.startedAt !== null && findBlockingPredecessor(project, step, step.startedAt),
  );
  expect(blockedSteps).toEqual([]);
  expect(workSteps.map(({ id }) => findCurrentRecord(project, id)?.finishedAt ?? null)).toEqual(
    workSteps.map(({ finishedAt }) => finishedAt),
  );
}

function expectValidSchedule(project, now: number) {
  const { steps, expectedFinish, isComplete } = getSchedule(project, now);
  expect(
    steps.filter((entry) => !(entry.spentHours >= 0 && entry.plannedEnd >= entry.plannedStart)),
  ).toEqual([]);
  if (steps.length > 0 && !isComplete) expect(expectedFinish).toBeGreaterThanOrEqual(now);
}

function expectPendingNotifications({ services, store }, now: number) {
  const { projects, settings } = store.getState();
  const expectedNotifications = projects.items
    // The copy bypasses the caches that the incremental reconciliation filled.
    .flatMap((project) =>
      settings.notifySchedule ? listScheduleNotifications({ ...project }, now) : [],
    )
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt || compareIds(first, second))
    .slice(0, MAX_PENDING_COUNT);
  expect(services.notifications.getPendingNotifications().sort(compareIds)).toEqual(
    expectedNotifications.sort(compareIds),
  );
}

function expectStoredState({ services, store }) {
  const projects = [...store.getState().projects.items].sort(compareIds);
  expect(loadProjects(services.storage).projects.sort(compareIds)).toEqual(projects);
  const recordedPaths = projects.flatMap(({ files }) =>
    files.map(({ relativePath }) => relativePath),
  );
  expect(Object.keys(readAttachments(services)).sort()).toEqual(recordedPaths.sort());
}

const validatedProjects = new WeakSet();

export function expectProjectInvariants(project, now: number) {
  if (!validatedProjects.has(project)) {
    expectRestorable(project);
    expectConsistentProgress(project);
    validatedProjects.add(project);
  }
  expectValidSchedule(project, now);
}

export function expectAppInvariants(app) {
  const now = app.services.clock.getNow();
  for (const project of app.store.getState().projects.items) expectProjectInvariants(project, now);
  expectPendingNotifications(app, now);
  expectStoredState(app);
}
