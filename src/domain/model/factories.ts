import type { Project, Step } from './project';

type StepFields = Pick<Step, 'id' | 'title' | 'estHours'> & Partial<Step>;

/** An unstarted work step that begins its own lineage, unless `fields` says otherwise. */
export function createStep(fields: StepFields): Step {
  return {
    lineageId: fields.id,
    kind: 'work',
    notes: '',
    assigneeId: null,
    predecessorIds: [],
    earliestStartAt: null,
    unblockedAt: null,
    startedAt: null,
    finishedAt: null,
    resumption: null,
    ...fields,
  };
}

type ProjectFields = Pick<Project, 'id' | 'name' | 'startAt' | 'createdAt'> & Partial<Project>;

/** An empty project that begins its own process, unless `fields` says otherwise. */
export function createProject(fields: ProjectFields): Project {
  return {
    processId: fields.id,
    description: '',
    dueAt: null,
    updatedAt: fields.createdAt,
    isArchived: false,
    calendar: null,
    resourceLeveling: false,
    baseline: null,
    members: [],
    steps: [],
    runRecords: [],
    comments: [],
    files: [],
    chatMessages: [],
    ...fields,
  };
}
