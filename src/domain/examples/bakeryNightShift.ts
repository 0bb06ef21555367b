import type { ExampleProcess } from './types';

export const BAKERY_NIGHT_SHIFT: ExampleProcess = {
  id: 'bakery-night-shift',
  name: 'Bakery night shift',
  summary: 'Bread and pastries on one shared phone, out by dawn',
  memberNames: ['Ada', 'Kofi', 'Lena'],
  workingHours: null,
  resourceLeveling: true,
  steps: [
    {
      title: 'Weigh out the orders',
      assignee: 'Ada',
      estHours: 0.5,
      after: [],
      notes: 'Wholesale orders close at 21:00. Add 10% for the shop.',
    },
    {
      title: 'Mix bread dough',
      assignee: 'Kofi',
      estHours: 0.75,
      after: ['Weigh out the orders'],
      notes: 'The dough should leave the mixer at 24 °C.',
    },
    { title: 'Dough rises', assignee: null, estHours: 2, after: ['Mix bread dough'] },
    {
      title: 'Roll and shape croissants',
      assignee: 'Lena',
      estHours: 1.5,
      after: ['Weigh out the orders'],
    },
    {
      title: 'Croissants prove',
      assignee: null,
      estHours: 2,
      after: ['Roll and shape croissants'],
    },
    { title: 'Shape loaves', assignee: 'Kofi', estHours: 1, after: ['Dough rises'] },
    { title: 'Loaves prove', assignee: null, estHours: 1, after: ['Shape loaves'] },
    { title: 'Bake croissants', assignee: 'Lena', estHours: 0.75, after: ['Croissants prove'] },
    {
      title: 'Bake loaves',
      assignee: 'Kofi',
      estHours: 1.25,
      after: ['Loaves prove', 'Bake croissants'],
      notes: 'Steam for the first ten minutes.',
    },
    { title: 'Loaves cool', assignee: null, estHours: 0.75, after: ['Bake loaves'] },
    { title: 'Clean down', assignee: 'Lena', estHours: 1, after: ['Bake loaves'] },
    { title: 'Pack and load the van', assignee: 'Ada', estHours: 0.75, after: ['Loaves cool'] },
  ],
};
