import { launchChromium } from '../../scripts/browser/launchChromium';
import { openPhonePage } from '../../scripts/browser/phonePage';
import { startPreview } from '../../scripts/browser/startPreview';
import { findAccessibilityViolations } from '../../scripts/screenshots/pageChecks';

let browser;
let preview;
let phone;

beforeAll(async () => {
  preview = await startPreview('dev-server');
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  preview?.stop();
});

beforeEach(async () => {
  phone = await openPhonePage(browser);
});

afterEach(() => phone.page.close());

async function tapControls(...names) {
  for (const name of names) await phone.tapControl(name);
}

async function startExample() {
  await phone.openApp(preview.url);
  await tapControls('Start from an example', 'Episode 14', 'Start Write script');
}

test('a project with a parallel branch goes from the empty list to complete without a warning', async () => {
  await phone.openApp(preview.url);
  await phone.tapControl('Create');
  await phone.typeText('Name', 'Newsletter');
  await tapControls('Save', 'Paste steps');
  await phone.typeText(
    /^Step list/,
    'title,who,after\nPlan,Mina,\nWrite,Jun,Plan\nDraw,Mina,Plan\nEdit,Jun,"Write, Draw"\nSend,Mina,Edit',
  );
  await tapControls('Preview', 'Apply to map', /^Add 2 members/, /board/);
  for (const title of ['Plan', 'Write', 'Draw', 'Edit', 'Send'])
    await tapControls(`Start ${title}`, `Finish ${title}`);

  await phone.waitForText('Every step is done');
  expect(phone.consoleProblems).toEqual([]);
});

test('acceptance 12: records survive a reload', async () => {
  await startExample();
  await phone.tapControl('Finish Write script');

  await phone.openApp(preview.url);
  await phone.tapControl('History');

  await expect(phone.waitForText('Write script')).resolves.toBeUndefined();
});

test('a scenario leaves the stored data untouched', async () => {
  await startExample();
  const readStorage = () =>
    phone.page.evaluate('JSON.stringify(Object.entries(localStorage).sort())');
  const storedData = await readStorage();

  await phone.openApp(`${preview.url}?scenario=typical`);
  await tapControls('Episode 14', 'Start Design thumbnail');

  expect(await readStorage()).toBe(storedData);
});

test('a double tap on Finish finishes one step and starts none', async () => {
  await startExample();

  await phone.page.getByLabel('Finish Write script').dblclick({ delay: 80 });

  await phone.tapControl('Done');
  expect(
    await phone.page.getByRole('button', { name: /^(Start|Finish) / }).allInnerTexts(),
  ).toEqual(['Start', 'Start']);
});

test('the board has no serious accessibility violation', async () => {
  await phone.openApp(`${preview.url}?scenario=typical`);
  await phone.tapControl('Episode 14');
  await phone.waitForText(/^Likely/);

  expect(await findAccessibilityViolations(phone.page)).toEqual([]);
});
