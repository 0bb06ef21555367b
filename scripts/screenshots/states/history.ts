import { createScroller } from '../createScroller';
import type { ScreenState } from '../screenState';

export const STATES: ScreenState[] = [
  { name: 'history-empty', scenario: 'not-started', taps: ['History'] },
  { name: 'history-records', scenario: 'typical', taps: ['History'] },
  { name: 'history-large', scenario: 'large', taps: ['History'] },
  { name: 'history-long-text', scenario: 'history-long-text', taps: ['History'] },
  { name: 'history-project-picker', scenario: 'typical', taps: ['History', 'All projects'] },
  { name: 'history-member-picker', scenario: 'typical', taps: ['History', 'Everyone'] },
  {
    name: 'history-sent-back',
    scenario: 'typical',
    taps: ['History', 'Everyone', /^Jun$/, 'All projects'],
    async prepare(phone) {
      await phone.page.getByRole('radio', { name: 'Episode 10' }).click();
    },
  },
  {
    name: 'history-no-match',
    scenario: 'typical',
    taps: ['History', 'Everyone', /^Jun$/, 'All projects'],
    async prepare(phone) {
      await phone.page.getByRole('radio', { name: 'Episode 14' }).click();
    },
  },
  { name: 'history-add-reason', scenario: 'history-first-run', taps: ['History', /Add a reason/] },
  { name: 'history-insights', scenario: 'typical', taps: ['History', 'Insights'] },
  {
    name: 'history-insights-waiting',
    scenario: 'typical',
    taps: ['History', 'Insights'],
    prepare: createScroller('Waiting between steps'),
  },
  {
    name: 'history-insights-first-run',
    scenario: 'history-first-run',
    taps: ['History', 'Insights'],
  },
  {
    name: 'history-insights-long-text',
    scenario: 'history-long-text',
    taps: ['History', 'Insights'],
  },
  { name: 'forecast-sheet', scenario: 'typical', taps: ['Episode 14', /^Likely/] },
];
