import fc from 'fast-check';
import { createReplyDraft } from '../../src/domain/ai/createReplyDraft';
import { getPromptSteps } from '../../src/domain/ai/promptSteps';
import { addComment, deleteComment } from '../../src/domain/comments/comments';
import { applyDraft } from '../../src/domain/drafts/applyDraft';
import { parseStepList } from '../../src/domain/drafts/stepList/parseStepList';
import {
  addMember,
  deleteMember,
  reassignOpenSteps,
  renameMember,
} from '../../src/domain/members/members';
import { applyProjectInput } from '../../src/domain/projects/projectInput';
import { createSuccess } from '../../src/domain/result';
import { getSchedule } from '../../src/domain/schedule/getSchedule';
import { correctStepTimes } from '../../src/domain/steps/correctTimes';
import { setLateReason } from '../../src/domain/steps/lateReason';
import { getReworkTargets, requestRework } from '../../src/domain/steps/rework';
import { addStep, deleteStep, updateStep } from '../../src/domain/steps/stepEdits';
import { getStepFormValues, validateStepForm } from '../../src/domain/steps/stepInput';
import { moveStep, relinkChain } from '../../src/domain/steps/stepOrder';
import { finishStep, reopenStep, startStep } from '../../src/domain/steps/transitions';
import { HOUR_MS } from '../../src/domain/time';
import { buildCalendar } from '../support/calendars';
import { unwrapResult } from '../support/builders';

const STEP_LISTS = [
  'Plan\nBuild\nCheck',
  'title,assignee,hours,after\nA,Mina,2,\nB,Jun,1,A\nC,Mina,3,A\nD,Sora,1,"B, C"',
];

const CALENDARS = [
  null,
  buildCalendar(),
  buildCalendar({
    timeZone: 'Europe/Berlin',
    startMinute: 22 * 60,
    endMinute: 6 * 60,
    daysOff: ['2027-01-13'],
  }),
];

export function selectItem(items, index: number) {
  return items[index % items.length];
}

/** A step in `status` if there is one, so that most transitions are accepted. */
function selectStep(project, index: number, now: number, status?: string) {
  const { steps } = getSchedule(project, now);
  const matchingSteps = steps.filter((entry) => entry.status === status);
  return (selectItem(matchingSteps, index) ?? selectItem(steps, index))?.step;
}

function createTransition(transition, status?: string, eventType?: string) {
  return (project, [index], now) => {
    const stepId = selectStep(project, index, now, status)?.id;
    return {
      update: (current, context) => transition(current, stepId, context),
      event: eventType && { type: eventType, stepId },
    };
  };
}

function createEdit(edit) {
  return (_project, parameters) => ({
    update: (current, context) => edit(current, parameters, context),
  });
}

/** Changes some fields of a step's form and saves it. */
function createStepEdit(buildValues) {
  return createEdit((project, [index, value], context) => {
    const step = selectStep(project, index, context.now);
    if (!step) return createSuccess(project);
    const values = {
      ...getStepFormValues(project, step),
      ...buildValues(project, value, context.now),
    };
    const input = validateStepForm(project, step, values, context.now);
    return input.ok ? updateStep(project, step.id, input.value, context) : createSuccess(project);
  });
}

function createProjectEdit(buildInput) {
  return createEdit((project, [, value], context) =>
    applyProjectInput(project, buildInput(value, context.now), context),
  );
}

/** An AI reply that changes two steps at once, which no form can. */
function reviseSteps(project, firstIndex: number, secondIndex: number, now: number) {
  const steps = getPromptSteps(project, now);
  const first = selectItem(steps, firstIndex);
  const second = selectItem(steps, secondIndex);
  return steps.map(({ id, after }) => {
    if (id === first.id) return { id, kind: first.isDelay ? 'work' : 'delay' };
    return id === second.id ? { id, after: [...after, first.id] } : { id };
  });
}

const selectMemberId = (project, index) => selectItem(project.members, index)?.id ?? null;

/** Every change that a user can make to one project, as the arguments of `updateProject`. */
export const PROJECT_ACTIONS = {
  start: createTransition(startStep, 'ready', 'stepStarted'),
  finish: createTransition(finishStep, 'in_progress', 'stepFinished'),
  reopen: createTransition(reopenStep, 'done'),
  deleteStep: createTransition(deleteStep),
  requestRework(project, [index, value], now) {
    const senderId = selectStep(project, index, now, 'in_progress')?.id;
    const targetId = selectItem(getReworkTargets(project, senderId), value)?.id;
    return {
      update: (current, context) =>
        requestRework(current, { senderId, targetId, reason: 'Typo' }, context),
      event: { type: 'reworkRequested', stepId: targetId },
    };
  },
  addComment(project, [index, value], now) {
    const input = {
      stepId: selectStep(project, index, now)?.id,
      authorId: selectMemberId(project, value),
      text: 'Noted',
    };
    return {
      update: (current, context) => addComment(current, input, context),
      event: { type: 'commentAdded' },
    };
  },
  deleteComment: createEdit((project, [index]) =>
    deleteComment(project, selectItem(project.comments, index)?.id),
  ),
  setLateReason: createEdit((project, [index]) =>
    setLateReason(project, selectItem(project.runRecords, index)?.id, 'No key'),
  ),
  correctTimes: createEdit((project, [index, value], context) => {
    const step = selectStep(
      project,
      index,
      context.now,
      selectItem(['done', 'in_progress'], value),
    );
    const startedAt = context.now - value * HOUR_MS;
    const finishedAt = step?.finishedAt ? startedAt + index * HOUR_MS : null;
    return correctStepTimes(project, step?.id, { startedAt, finishedAt }, context);
  }),
  addStep: createEdit((project, [index, value], context) => {
    const predecessorIds = project.steps.slice(index, index + 2).map(({ id }) => id);
    const kind = selectItem(['work', 'work', 'delay'], value);
    return addStep(project, { kind, title: 'New', estHours: 1 + value, predecessorIds }, context);
  }),
  setEstimate: createStepEdit((_project, value) => ({ estHours: `${value}:15` })),
  setNotBefore: createStepEdit((_project, value, now) => ({
    earliestStartAt: now + (value - 4) * HOUR_MS,
  })),
  setKind: createStepEdit((_project, value) => ({
    kind: selectItem(['work', 'delay'], value),
  })),
  setAssignee: createStepEdit((project, value) => ({ assigneeId: selectMemberId(project, value) })),
  setPredecessors: createStepEdit((project, value) => ({
    predecessorIds: project.steps.slice(value, value + (value % 3)).map(({ id }) => id),
  })),
  moveStep: createEdit((project, [index, value], { now }) =>
    moveStep(project, selectStep(project, index, now)?.id, value),
  ),
  relinkChain: createEdit((project, _parameters, context) => relinkChain(project, context)),
  applyDraft: createEdit((project, [index, value], context) => {
    const draft = unwrapResult(parseStepList(selectItem(STEP_LISTS, index)));
    const mode = selectItem(['replace', 'append'], value);
    return applyDraft(project, draft, { mode, shouldAddMembers: value < 6 }, context);
  }),
  applyRevision: createEdit((project, [index, value], context) => {
    const draft = createReplyDraft(reviseSteps(project, index, value, context.now), project.steps);
    const options = { mode: 'replace', shouldAddMembers: true };
    return applyDraft(project, unwrapResult(draft), options, context);
  }),
  addMember: createEdit((project, [index], context) =>
    addMember(project, `Member ${index}`, context),
  ),
  renameMember: createEdit((project, [index, value]) =>
    renameMember(project, selectMemberId(project, index), `Member ${value}`),
  ),
  reassignSteps: createEdit((project, [index, value], context) =>
    reassignOpenSteps(
      project,
      selectMemberId(project, index),
      selectMemberId(project, value),
      context,
    ),
  ),
  deleteMember: createEdit((project, [index]) =>
    deleteMember(project, selectMemberId(project, index)),
  ),
  setStart: createProjectEdit((value, now) => ({ startAt: now + (value - 4) * HOUR_MS })),
  setDueDate: createProjectEdit((value, now) => ({ dueAt: now + value * 8 * HOUR_MS })),
  setCalendar: createProjectEdit((value) => ({ calendar: selectItem(CALENDARS, value) })),
  setLeveling: createProjectEdit((value) => ({ resourceLeveling: value % 2 === 0 })),
  setArchived: createEdit((project, [, value]) =>
    createSuccess({ ...project, isArchived: value < 2 }),
  ),
};

/** Favours the transitions, so that sequences get far into a process. */
export const projectActionNameArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom('start', 'finish') },
  { weight: 1, arbitrary: fc.constantFrom('requestRework', 'reopen') },
  { weight: 4, arbitrary: fc.constantFrom(...Object.keys(PROJECT_ACTIONS)) },
);
