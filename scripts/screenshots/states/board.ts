import { createScroller } from '../createScroller';
import type { ScreenState } from '../screenState';

const EPISODE = 'Episode 14';
const LONG_NAME = /^신제품/;

export const STATES: ScreenState[] = [
  { name: 'projects-first-use', scenario: 'empty' },
  { name: 'projects-examples', scenario: 'empty', taps: ['Start from an example'] },
  { name: 'projects-typical', scenario: 'typical' },
  { name: 'projects-long-text', scenario: 'long-text' },
  { name: 'projects-many', scenario: 'large' },
  { name: 'projects-past-due', scenario: 'past-due' },
  { name: 'projects-all-archived', scenario: 'all-archived' },
  { name: 'projects-archived', scenario: 'typical', taps: ['Archived'] },
  { name: 'recovery', scenario: 'render-error', taps: ['Create'], expectsConsoleErrors: true },
  { name: 'my-steps-first-use', scenario: 'typical', taps: ['My steps'] },
  { name: 'my-steps-typical', scenario: 'typical', taps: ['My steps', 'Theo'] },
  { name: 'my-steps-empty', scenario: 'complete', taps: ['My steps', 'Theo'] },
  { name: 'board-typical', scenario: 'typical', taps: [EPISODE] },
  {
    name: 'board-late-reason',
    scenario: 'typical',
    taps: [EPISODE, 'Finish Rough cut'],
    prepare: (phone) => phone.waitForText('What held this up?'),
  },
  {
    name: 'board-handoff',
    scenario: 'typical',
    taps: [EPISODE, 'Finish Rough cut', 'Skip', 'Finish Record voice-over'],
  },
  { name: 'board-one-member', scenario: 'typical', taps: [EPISODE, 'Sora'] },
  { name: 'board-menu', scenario: 'typical', taps: [EPISODE, 'More'] },
  { name: 'board-no-steps', scenario: 'no-steps', taps: [EPISODE] },
  { name: 'board-not-started', scenario: 'not-started', taps: [EPISODE] },
  { name: 'board-overlap', scenario: 'typical', taps: ['Spring catalogue'] },
  { name: 'board-past-due', scenario: 'past-due', taps: ['Kitchen refit'] },
  { name: 'board-complete', scenario: 'complete', taps: ['Episode 13', 'Done'] },
  { name: 'board-archived', scenario: 'typical', taps: ['Archived', 'Episode 13'] },
  { name: 'board-long-text', scenario: 'long-text', taps: [LONG_NAME] },
  { name: 'board-many', scenario: 'large', taps: ['Big build', 'Done'] },
  { name: 'step-late', scenario: 'typical', taps: [EPISODE, 'Rough cut'] },
  { name: 'step-ready', scenario: 'typical', taps: [EPISODE, 'Design thumbnail'] },
  { name: 'step-waiting', scenario: 'typical', taps: [EPISODE, 'Review draft'] },
  {
    name: 'step-done',
    scenario: 'complete',
    taps: ['Episode 13', 'Done', 'Rough cut'],
    prepare: createScroller('Post'),
  },
  { name: 'step-wait', scenario: 'past-due', taps: ['Kitchen refit', 'Units on order'] },
  { name: 'step-long-text', scenario: 'long-text', taps: [LONG_NAME, /^Rough cut/] },
  {
    name: 'step-reopen-refused',
    scenario: 'complete',
    taps: ['Episode 13', 'Done', 'Shoot', 'Reopen'],
  },
  { name: 'step-send-back-target', scenario: 'typical', taps: [EPISODE, 'Rough cut', 'Send back'] },
  {
    name: 'step-send-back-reason',
    scenario: 'typical',
    taps: [EPISODE, 'Rough cut', 'Send back', 'Shoot', 'Send back'],
  },
  {
    name: 'step-sent-back',
    scenario: 'typical',
    taps: [EPISODE, 'Rough cut', 'Send back', 'Shoot'],
    async prepare(phone) {
      await phone.typeText('What needs to change?', 'The close-ups are out of focus.');
      await phone.tapControl('Send back');
      await phone.tapControl('Shoot');
    },
  },
  {
    name: 'step-forgotten-finish',
    scenario: 'typical',
    taps: [EPISODE, 'Finish Rough cut', 'Forgot to tap Finish?'],
  },
  {
    name: 'step-correct-times',
    scenario: 'complete',
    taps: ['Episode 13', 'Done', 'Shoot', 'Correct the times'],
  },
  {
    name: 'step-comments',
    scenario: 'typical',
    taps: [EPISODE, 'Rough cut'],
    async prepare(phone) {
      await phone.typeText('Add a comment', 'Take 3 has the cleanest sound.');
      await phone.tapControl('Post');
      await phone.typeText('Add a comment', 'The intro still needs music');
      await createScroller('Post')(phone);
    },
  },
];
