import { OFFICE_HOURS } from '../projects/calendarInput';
import type { ExampleProcess } from './types';

export const KITCHEN_REFIT: ExampleProcess = {
  id: 'kitchen-refit',
  name: 'Kitchen refit',
  summary: 'Four trades on weekdays, with drying and delivery waits',
  memberNames: ['Theo', 'Ravi', 'Noor', 'Ines'],
  workingHours: OFFICE_HOURS,
  resourceLeveling: true,
  steps: [
    {
      title: 'Measure and order units',
      assignee: 'Theo',
      estHours: 3,
      predecessorTitles: [],
      notes: 'Measure each wall at floor, worktop and ceiling height.',
    },
    {
      title: 'Units on order',
      assignee: null,
      estHours: 168,
      predecessorTitles: ['Measure and order units'],
    },
    {
      title: 'Strip out old kitchen',
      assignee: 'Theo',
      estHours: 8,
      predecessorTitles: ['Measure and order units'],
    },
    {
      title: 'Run new pipes',
      assignee: 'Ravi',
      estHours: 6,
      predecessorTitles: ['Strip out old kitchen'],
    },
    {
      title: 'Run new cables',
      assignee: 'Noor',
      estHours: 8,
      predecessorTitles: ['Strip out old kitchen'],
      notes: 'Photograph the cable runs before they are covered.',
    },
    {
      title: 'Plaster walls',
      assignee: 'Ines',
      estHours: 8,
      predecessorTitles: ['Run new pipes', 'Run new cables'],
    },
    { title: 'Plaster dries', assignee: null, estHours: 72, predecessorTitles: ['Plaster walls'] },
    {
      title: 'Paint walls and ceiling',
      assignee: 'Ines',
      estHours: 6,
      predecessorTitles: ['Plaster dries'],
    },
    { title: 'Lay floor', assignee: 'Ines', estHours: 8, predecessorTitles: ['Plaster dries'] },
    {
      title: 'Fit cabinets',
      assignee: 'Theo',
      estHours: 16,
      predecessorTitles: ['Units on order', 'Paint walls and ceiling', 'Lay floor'],
    },
    { title: 'Fit worktop', assignee: 'Theo', estHours: 5, predecessorTitles: ['Fit cabinets'] },
    {
      title: 'Connect sink and dishwasher',
      assignee: 'Ravi',
      estHours: 3,
      predecessorTitles: ['Fit worktop'],
    },
    { title: 'Tile splashback', assignee: 'Ines', estHours: 5, predecessorTitles: ['Fit worktop'] },
    {
      title: 'Tile adhesive sets',
      assignee: null,
      estHours: 24,
      predecessorTitles: ['Tile splashback'],
    },
    {
      title: 'Grout and seal',
      assignee: 'Ines',
      estHours: 2,
      predecessorTitles: ['Tile adhesive sets'],
    },
    {
      title: 'Connect sockets, hob and oven',
      assignee: 'Noor',
      estHours: 4,
      predecessorTitles: ['Grout and seal'],
    },
    {
      title: 'Walk through with the client',
      assignee: 'Theo',
      estHours: 1,
      predecessorTitles: ['Connect sink and dishwasher', 'Connect sockets, hob and oven'],
    },
  ],
};
