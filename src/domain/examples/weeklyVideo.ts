import type { ExampleProcess } from './types';

export const WEEKLY_VIDEO: ExampleProcess = {
  id: 'weekly-video',
  name: 'Episode 14',
  summary: 'A weekly video, from script to publishing',
  memberNames: ['Mina', 'Jun', 'Sora', 'Theo'],
  workingHours: null,
  resourceLeveling: false,
  steps: [
    {
      title: 'Write script',
      assignee: 'Mina',
      estHours: 3,
      predecessorTitles: [],
      notes: 'Aim for eight minutes, about 1,200 words.',
    },
    {
      title: 'Shoot',
      assignee: 'Theo',
      estHours: 4,
      predecessorTitles: ['Write script'],
      notes: 'Copy the cards to the shared drive before you finish.',
    },
    { title: 'Rough cut', assignee: 'Jun', estHours: 2, predecessorTitles: ['Shoot'] },
    {
      title: 'Record voice-over',
      assignee: 'Sora',
      estHours: 1.5,
      predecessorTitles: ['Write script'],
    },
    { title: 'Design thumbnail', assignee: 'Theo', estHours: 1, predecessorTitles: ['Shoot'] },
    {
      title: 'Review draft',
      assignee: 'Mina',
      estHours: 1,
      predecessorTitles: ['Rough cut', 'Record voice-over'],
      notes: 'Check names, captions and music rights.',
    },
    {
      title: 'Publish',
      assignee: 'Sora',
      estHours: 0.5,
      predecessorTitles: ['Review draft', 'Design thumbnail'],
    },
  ],
};
