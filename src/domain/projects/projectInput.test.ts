import {
  buildContext,
  buildProject,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
  MONDAY_0900,
  unwrapResult,
} from '../../../test/support/builders';
import { buildMondayContext, getStatusesById, runSteps } from '../../../test/support/stepActions';
import {
  applyProjectInput,
  createProjectFromInput,
  getProjectFormValues,
  validateProjectForm,
} from './projectInput';

const values = { ...getProjectFormValues(null, getMondayTime('15:42')), name: 'Launch' };
const calendar = { timeZone: 'UTC', weekdays: [1], startMinute: 540, endMinute: 1020, daysOff: [] };

test('a new project starts today at 09:00, with every scheduling option off', () => {
  expect(values).toMatchObject({
    startAt: MONDAY_0900,
    dueAt: null,
    calendar: null,
    resourceLeveling: false,
  });
});

test('the name and the description are trimmed', () => {
  const result = validateProjectForm({
    ...values,
    name: ' Spring  launch ',
    description: ' Soon\n',
  });

  expect(result.value).toMatchObject({ name: 'Spring launch', description: 'Soon' });
});

test.each([
  ['name', ' ', 'Give the project a name.'],
  ['name', 'x'.repeat(61), 'Use 60 characters or fewer. This has 61.'],
  ['description', 'x'.repeat(501), 'Use 500 characters or fewer. This has 501.'],
  ['dueAt', MONDAY_0900, 'Choose a due date after the start.'],
  ['calendar', { ...calendar, weekdays: [] }, 'Choose at least one working day.'],
])('an invalid %s gets its own error (%#)', (field, value, expectedError) => {
  expect(validateProjectForm({ ...values, [field]: value }).error).toEqual({
    [field]: expectedError,
  });
});

test('working days and days off are sorted and unique', () => {
  const daysOff = ['2027-02-01', '2027-01-25', '2027-02-01'];

  const result = validateProjectForm({
    ...values,
    calendar: { ...calendar, weekdays: [5, 1, 5], daysOff },
  });

  expect(result.value.calendar).toMatchObject({
    weekdays: [1, 5],
    daysOff: ['2027-01-25', '2027-02-01'],
  });
});

test('saving the form again changes nothing', () => {
  const project = createProjectFromInput({ ...values, calendar }, buildContext());
  const context = buildContext(getJanuaryTime(20, '23:30'));
  const input = unwrapResult(validateProjectForm(getProjectFormValues(project, context.now)));

  expect(applyProjectInput(project, input, context).value).toEqual(project);
});

test('a later start keeps a delay step done once work after it has begun', () => {
  const steps = buildSteps('w:1 b:1:w', { w: { kind: 'delay' } });
  const project = runSteps(buildProject({ steps }), 'b 10:00');

  const result = applyProjectInput(
    project,
    { startAt: getMondayTime('20:00') },
    buildMondayContext('11:00'),
  );

  expect(getStatusesById(result.value, '11:00')).toEqual({ w: 'done', b: 'in_progress' });
});
