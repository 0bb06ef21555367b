import { screen } from '@testing-library/react-native';
import { buildProject, buildSteps, MONDAY_0900 } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { goBack, openProject, tapControl, typeText } from '../support/userActions';

const TABLE = 'title,assignee,hours,after\nWrite,Ravi,2,\nEdit,,,Write';
const STARTED_STEPS = buildSteps('a:1 b:2:a', { a: { startedAt: MONDAY_0900 } });

async function openPasteSteps(fields = {}) {
  const { services } = await renderApp({ projects: [buildProject(fields)] });
  await openProject();
  await tapControl('Map');
  await tapControl('Paste steps');
  return services;
}

async function previewText(text: string, fields = {}) {
  await openPasteSteps(fields);
  typeText('Step list', text);
  await tapControl('Preview');
}

async function applyText(text: string, fields = {}) {
  await previewText(text, fields);
  await tapControl('Apply to map');
}

async function chooseFile(file) {
  const services = await openPasteSteps();
  services.mediaPicker.queueFile(file);
  await tapControl('Choose a file');
  return services;
}

describe('preview', () => {
  test.each(['Unassigned · 1h · After 1', 'No estimate, so 1h', 'Ravi would be a new member'])(
    'shows "%s"',
    async (expectedText) => {
      await previewText(TABLE);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('an error names the row and keeps the text', async () => {
    const text = 'title,after\nWrite,\nEdit,Shoot';

    await previewText(text);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Row 3, “Edit”.*“Shoot”/);
    expect(screen.getByLabelText('Step list')).toHaveDisplayValue(text);
  });

  test('Back returns to the typed text', async () => {
    await previewText(TABLE);

    await goBack();

    expect(screen.getByLabelText('Step list')).toHaveDisplayValue(TABLE);
  });

  test('leaving with typed text asks first', async () => {
    await openPasteSteps();
    typeText('Step list', 'Write');

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test.each(['Try it with a list', 'Try it with a table'])(
    '"%s" gives a valid list',
    async (label) => {
      await openPasteSteps();

      await tapControl(label);
      await tapControl('Preview');

      expect(screen.getByRole('button', { name: 'Apply to map' })).toBeOnTheScreen();
    },
  );
});

describe('apply', () => {
  test('plain lines become a chain on an empty map', async () => {
    await applyText('- Write\n- Edit');

    expect(screen.getByText('Unassigned · 1h · After Write')).toBeOnTheScreen();
  });

  test('a confirmed new member gets the step', async () => {
    await applyText(TABLE);

    await tapControl('Add 1 member');

    expect(screen.getByText('Ravi · 2h')).toBeOnTheScreen();
  });

  test('a declined new member leaves the step unassigned', async () => {
    await applyText(TABLE);

    await tapControl('Leave their steps unassigned');

    expect(screen.getByText('Unassigned · 2h')).toBeOnTheScreen();
  });

  test('Append can link to a step on the map', async () => {
    await applyText('title,hours,after\nShip,4,A', { steps: STARTED_STEPS });

    await tapControl(/^Append/);

    expect(screen.getByText('Unassigned · 4h · After A')).toBeOnTheScreen();
  });

  test('Replace confirms with counts before it removes started work', async () => {
    await applyText('Ship', { steps: STARTED_STEPS });

    await tapControl(/^Replace/);

    expect(screen.getByText(/removes 2 steps \(1 started or done\)/)).toBeOnTheScreen();
  });

  test('a cancelled Replace stays on the preview', async () => {
    await applyText('Ship', { steps: STARTED_STEPS });
    await tapControl(/^Replace/);

    await tapControl('Cancel');

    expect(screen.getByRole('button', { name: 'Apply to map' })).toBeOnTheScreen();
  });

  test('Undo restores the replaced steps', async () => {
    await applyText('Ship', { steps: STARTED_STEPS });
    await tapControl(/^Replace/);
    await tapControl('Remove and replace');
    expect(screen.getByText('1 step · 1h of work')).toBeOnTheScreen();

    await tapControl('Undo');

    expect(screen.getByText('2 steps · 3h of work')).toBeOnTheScreen();
  });
});

describe('files', () => {
  test('a picked file opens in the preview', async () => {
    await chooseFile({ name: 'plan.csv', content: `\uFEFF${TABLE}` });

    expect(screen.getByText('Ravi · 2h')).toBeOnTheScreen();
  });

  test('the temporary copy is removed', async () => {
    const { fileSystem } = await chooseFile({ name: 'plan.csv', content: TABLE });

    expect(await fileSystem.listFiles(fileSystem.getTemporaryDirectory())).toEqual([]);
  });

  test('a file over 1 MB is refused', async () => {
    await chooseFile({ name: 'plan.csv', sizeBytes: 1_000_001 });

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 1 MB/);
  });

  test('a refused file can be corrected in the field', async () => {
    await chooseFile({ name: 'plan.csv', content: 'title,hours\nWrite,soon' });

    expect(screen.getByLabelText('Step list')).toHaveDisplayValue('title,hours\nWrite,soon');
  });

  test('a refused file never overwrites typed text', async () => {
    const { mediaPicker } = await openPasteSteps();
    typeText('Step list', 'Typed');
    mediaPicker.queueFile({ name: 'plan.csv', content: 'title,hours\nWrite,soon' });

    await tapControl('Choose a file');

    expect(screen.getByLabelText('Step list')).toHaveDisplayValue('Typed');
  });
});
