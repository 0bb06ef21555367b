import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildMember,
  buildProject,
  buildRunRecord,
  buildStep,
  getJanuaryTime,
  getMondayTime,
  MONDAY_0900,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { openProject, tapControl, typeText } from '../support/userActions';

const NOW = getMondayTime('15:00');

const LAUNCH = buildProject({
  runRecords: [
    buildRunRecord({ stepId: 'cut', assigneeName: 'Jun', estHours: 2, actualHours: 3.25 }),
    buildRunRecord({ stepId: 'script', assigneeName: 'Mina', estHours: 3, actualHours: 2.5 }),
  ],
});
const CATALOGUE = buildProject({
  id: 'catalogue',
  name: 'Catalogue',
  isArchived: true,
  runRecords: [
    buildRunRecord({
      stepId: 'print',
      assigneeName: 'mina',
      finishedAt: getJanuaryTime(6, '10:00'),
    }),
  ],
});

async function openHistory(projects = [LAUNCH, CATALOGUE]) {
  const app = await renderApp({ projects, now: NOW });
  await tapControl('History');
  return app;
}

function getListedTitles() {
  return screen.queryAllByText(/^(CUT|SCRIPT|PRINT)$/).map((element) => element.props.children);
}

async function chooseOption(chipLabel, name) {
  await tapControl(chipLabel);
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTimers();
}

test('acceptance 6: a step finished after its estimate is late in History', async () => {
  const project = buildProject({
    members: [buildMember()],
    steps: [buildStep({ assigneeId: 'mina', startedAt: MONDAY_0900 })],
  });
  await renderApp({ projects: [project], now: getMondayTime('11:00') });
  await openProject();
  await tapControl('Finish A');
  await tapControl('Skip');

  await tapControl('History');

  expect(screen.getByText('Mina · planned 1h · took 2h')).toBeOnTheScreen();
  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test('without records it says how to get one', async () => {
  await openHistory([buildProject()]);
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});

test('records of all projects, archived ones included, are listed by period', async () => {
  await openHistory();
  const texts = screen.getAllByText(/^(Today|Last week|CUT|SCRIPT|PRINT)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Today',
    'SCRIPT',
    'CUT',
    'Last week',
    'PRINT',
  ]);
});

test('the totals add up the listed records', async () => {
  await openHistory();
  for (const total of ['6h', '6h 45m', '+45m', '3 finished steps, 1 late']) {
    expect(screen.getByText(total)).toBeOnTheScreen();
  }
});

test('opened from a board, it lists that project only', async () => {
  await renderApp({ projects: [LAUNCH, CATALOGUE], now: NOW });
  await openProject();
  await tapControl('History');
  expect(getListedTitles()).toEqual(['SCRIPT', 'CUT']);
});

test('the member filter treats one name across projects as one person', async () => {
  await openHistory();
  await chooseOption('Everyone', 'Mina');
  expect(getListedTitles()).toEqual(['SCRIPT', 'PRINT']);
});

test('filters that match nothing can be cleared', async () => {
  await openHistory();
  await chooseOption('Everyone', 'Jun');
  await chooseOption('All projects', 'Catalogue');
  expect(getListedTitles()).toEqual([]);

  await tapControl('Show all history');

  expect(getListedTitles()).toEqual(['SCRIPT', 'CUT', 'PRINT']);
});

test('a late reason can be added later', async () => {
  await openHistory();
  await tapControl(/Add a reason/);
  typeText('Reason', 'Footage was still uploading.');
  await tapControl('Save');
  expect(screen.getByText('Late: Footage was still uploading.')).toBeOnTheScreen();
});

test('an attempt that was sent back shows its reason', async () => {
  const rework = { requestedAt: NOW, reason: 'No captions.' };
  await openHistory([buildProject({ runRecords: [buildRunRecord({ rework })] })]);
  expect(screen.getByText('Sent back: No captions.')).toBeOnTheScreen();
});

test('the export holds the filtered records', async () => {
  const { services } = await openHistory();
  await chooseOption('All projects', 'Catalogue');

  await tapControl('Export as CSV');

  const [file] = services.sharing.sharedFiles;
  expect(file).toMatchObject({ name: 'Catalogue history.csv', mimeType: 'text/csv' });
  expect(Buffer.from(file.bytes).toString().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^Catalogue,PRINT,mina,/),
  ]);
});

test('a failed export is reported', async () => {
  const { services } = await openHistory();
  services.sharing.setNextOutcome('failed');
  await tapControl('Export as CSV');
  expect(screen.getByText('Couldn’t open the share sheet. Try again.')).toBeOnTheScreen();
});
