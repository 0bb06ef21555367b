import type { PhonePage } from '../../browser/phonePage';
import { createScroller } from '../createScroller';
import type { ScreenState } from '../screenState';

const LONG_NAME = /^신제품 출시 영상/;
const EDIT_PROJECT_TAPS = ['More', 'Edit project'];
const NEW_STEP_TAPS = ['Episode 14', 'Map', 'Add step'];
const MEMBERS_TAPS = ['Episode 14', 'Members'];
const RUN_AGAIN_TAPS = [/^Episode/, 'Run again'];

async function submitInvalidStep(phone: PhonePage) {
  await phone.typeText('Estimate', 'a while');
  await phone.typeText('Notes', 'Bring the spare battery');
  await phone.tapControl('Save');
}

async function submitLongNotes(phone: PhonePage) {
  await phone.typeText('Notes', 'Bring the spare battery. '.repeat(90));
  await phone.typeText('Title', 'Pack');
  await phone.tapControl('Save');
}

async function addAnotherStep(phone: PhonePage) {
  await phone.typeText('Title', 'Add subtitles');
  await phone.tapControl('Save and add another');
}

async function submitDuplicateMember(phone: PhonePage) {
  await phone.typeText('Name', 'mina');
  await phone.tapControl('Add');
}

const PROJECT_EDITOR_STATES: ScreenState[] = [
  { name: 'project-editor-first', scenario: 'empty', taps: ['Create'] },
  {
    name: 'project-editor-error',
    scenario: 'empty',
    taps: ['Create', 'Set a due date', 'Working hours', 'Custom', 'Save'],
  },
  { name: 'project-editor-presets', scenario: 'empty', taps: ['Create', 'Working hours'] },
  { name: 'project-editor-sources', scenario: 'typical', taps: ['New project', 'Start from'] },
  {
    name: 'project-editor-copy',
    scenario: 'typical',
    taps: ['New project', 'Start from', 'Kitchen refit'],
  },
  {
    name: 'project-editor-night-shift',
    scenario: 'night-shift-abroad',
    taps: ['Night edit', ...EDIT_PROJECT_TAPS],
    prepare: createScroller('Working hours'),
  },
  {
    name: 'project-editor-long-text',
    scenario: 'long-text',
    taps: [LONG_NAME, ...EDIT_PROJECT_TAPS],
  },
  {
    name: 'project-editor-delete',
    scenario: 'typical',
    taps: ['Episode 14', ...EDIT_PROJECT_TAPS, 'Delete project'],
  },
];

const STEP_EDITOR_STATES: ScreenState[] = [
  { name: 'step-editor-first', scenario: 'no-steps', taps: NEW_STEP_TAPS },
  { name: 'step-editor-new', scenario: 'not-started', taps: NEW_STEP_TAPS },
  {
    name: 'step-editor-wait',
    scenario: 'not-started',
    taps: [...NEW_STEP_TAPS, 'Wait', 'Not before'],
  },
  {
    name: 'step-editor-error',
    scenario: 'not-started',
    taps: NEW_STEP_TAPS,
    prepare: submitInvalidStep,
  },
  {
    name: 'step-editor-notes-error',
    scenario: 'not-started',
    taps: NEW_STEP_TAPS,
    prepare: submitLongNotes,
  },
  {
    name: 'step-editor-another',
    scenario: 'not-started',
    taps: NEW_STEP_TAPS,
    prepare: addAnotherStep,
  },
  { name: 'step-editor-past-runs', scenario: 'typical', taps: ['Episode 14', 'Rough cut', 'Edit'] },
  {
    name: 'step-editor-done',
    scenario: 'typical',
    taps: ['Episode 14', 'Map', 'Shoot', 'Edit'],
    prepare: createScroller('Estimate'),
  },
  {
    name: 'step-editor-predecessors',
    scenario: 'typical',
    taps: ['Episode 14', 'Rough cut', 'Edit', 'After'],
  },
  {
    name: 'step-editor-long-text',
    scenario: 'long-text',
    taps: [LONG_NAME, 'Map', /^Review draft/, 'Edit'],
  },
  {
    name: 'step-editor-many',
    scenario: 'at-limits',
    taps: ['Festival', 'Map', 'Build stall 2', 'After'],
  },
  { name: 'step-editor-limit', scenario: 'at-limits', taps: ['Festival', 'Map', 'Add step'] },
];

const MEMBERS_STATES: ScreenState[] = [
  { name: 'members-empty', scenario: 'no-steps', taps: MEMBERS_TAPS },
  { name: 'members-typical', scenario: 'typical', taps: MEMBERS_TAPS },
  { name: 'members-add', scenario: 'typical', taps: [...MEMBERS_TAPS, 'Add member'] },
  {
    name: 'members-error',
    scenario: 'typical',
    taps: [...MEMBERS_TAPS, 'Add member'],
    prepare: submitDuplicateMember,
  },
  { name: 'members-menu', scenario: 'typical', taps: [...MEMBERS_TAPS, 'Sora'] },
  { name: 'members-reassign', scenario: 'typical', taps: [...MEMBERS_TAPS, 'Sora', 'Delete'] },
  { name: 'members-long-text', scenario: 'long-text', taps: [LONG_NAME, 'Members'] },
  { name: 'members-limit', scenario: 'at-limits', taps: ['Festival', 'Members', 'Add member'] },
];

const RUN_AGAIN_STATES: ScreenState[] = [
  { name: 'run-again-typical', scenario: 'complete', taps: RUN_AGAIN_TAPS },
  {
    name: 'run-again-usual',
    scenario: 'complete',
    taps: [...RUN_AGAIN_TAPS, 'Tomorrow', 'Use the usual durations'],
  },
  {
    name: 'run-again-long-text',
    scenario: 'long-text',
    taps: [LONG_NAME, 'More', 'Run again', 'Use the usual durations'],
  },
];

export const STATES = [
  ...PROJECT_EDITOR_STATES,
  ...STEP_EDITOR_STATES,
  ...MEMBERS_STATES,
  ...RUN_AGAIN_STATES,
];
