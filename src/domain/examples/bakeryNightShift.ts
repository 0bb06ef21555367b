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
      predecessorTitles: [],
      notes: 'Wholesale orders close at 21:00. Add 10% for the shop.',
    },
    {
      title: 'Mix bread dough',
      assignee: 'Kofi',
      estHours: 0.75,
      predecessorTitles: ['Weigh out the orders'],
      notes: 'The dough should leave the mixer at 24 °C.',
    },
    { title: 'Dough rises', assignee: null, estHours: 2, predecessorTitles: ['Mix bread dough'] },
    {
      title: 'Roll and shape croissants',
      assignee: 'Lena',
      estHours: 1.5,
      predecessorTitles: ['Weigh out the orders'],
    },
    {
      title: 'Croissants prove',
      assignee: null,
      estHours: 2,
      predecessorTitles: ['Roll and shape croissants'],
    },
    { title: 'Shape loaves', assignee: 'Kofi', estHours: 1, predecessorTitles: ['Dough rises'] },
    { title: 'Loaves prove', assignee: null, estHours: 1, predecessorTitles: ['Shape loaves'] },
    {
      title: 'Bake croissants',
      assignee: 'Lena',
      estHours: 0.75,
      predecessorTitles: ['Croissants prove'],
    },
    {
      title: 'Bake loaves',
      assignee: 'Kofi',
      estHours: 1.25,
      predecessorTitles: ['Loaves prove', 'Bake croissants'],
      notes: 'Steam for the first ten minutes.',
    },
    { title: 'Loaves cool', assignee: null, estHours: 0.75, predecessorTitles: ['Bake loaves'] },
    { title: 'Clean down', assignee: 'Lena', estHours: 1, predecessorTitles: ['Bake loaves'] },
    {
      title: 'Pack and load the van',
      assignee: 'Ada',
      estHours: 0.75,
      predecessorTitles: ['Loaves cool'],
    },
  ],
};
