import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from './browser/launchChromium';
import { openPhonePage } from './browser/phonePage';
import { startPreview } from './browser/startPreview';
import { findAccessibilityViolations } from './screenshots/pageChecks';
import type { ScreenState } from './screenshots/screenState';
import { getDefaultVariantNames, VARIANTS } from './screenshots/variants';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--only REGEX] [--variant standard|narrow|large-text|keyboard]...';
const STATES_DIRECTORY = path.join(__dirname, 'screenshots', 'states');
const ANIMATION_TIMEOUT_MS = 700;
const MAX_PAGE_COUNT = 4;

async function loadStates(): Promise<ScreenState[]> {
  const modules: { STATES: ScreenState[] }[] = await Promise.all(
    readdirSync(STATES_DIRECTORY).map((name) => import(path.join(STATES_DIRECTORY, name))),
  );
  return modules.flatMap(({ STATES }) => STATES);
}

/** Writes the light and the dark picture, and returns the problems found on the way. */
async function captureState(
  browser: Browser,
  url: string,
  state: ScreenState,
  variantName: string,
  directory: string,
) {
  const variant = VARIANTS[variantName];
  if (!variant) throw new Error(`Unknown variant "${variantName}". ${USAGE}`);
  const phone = await openPhonePage(browser, { ...variant, deviceScaleFactor: 2 });
  const fileStem = path.join(
    directory,
    variantName === 'standard' ? state.name : `${state.name}.${variantName}`,
  );
  const problems: string[] = [];
  try {
    await phone.openApp(`${url}?scenario=${state.scenario}&textScale=${variant.textScale}`);
    for (const name of state.taps ?? []) await phone.tapControl(name);
    await state.prepare?.(phone);
    for (const colorScheme of ['light', 'dark'] as const) {
      await phone.page.emulateMedia({ colorScheme });
      await phone.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await phone.page.screenshot({ path: `${fileStem}.${colorScheme}.png` });
    }
    problems.push(...(await findAccessibilityViolations(phone.page)));
  } catch (error) {
    problems.push(String(error));
    await phone.page.screenshot({ path: `${fileStem}.failed.png` });
  }
  await phone.page.close();
  return state.expectsConsoleErrors ? problems : [...problems, ...new Set(phone.consoleProblems)];
}

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      variant: { type: 'string', multiple: true },
    },
  });
  if (!positionals[0]) throw new Error(USAGE);
  const directory = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  mkdirSync(directory, { recursive: true });
  const states = (await loadStates()).filter(({ name }) => new RegExp(values.only).test(name));

  const preview = await startPreview('development');
  const browser = await launchChromium();
  const jobs = states.flatMap((state) =>
    (values.variant ?? getDefaultVariantNames(state.name)).map((variantName) => ({
      state,
      variantName,
    })),
  );
  async function runJobs() {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const { state, variantName } = job;
      const problems = await captureState(browser, preview.url, state, variantName, directory);
      console.log([`${state.name} (${variantName})`, ...problems].join('\n  ✗ '));
      if (problems.length > 0) process.exitCode = 1;
    }
  }
  try {
    await Promise.all(
      Array.from({ length: Math.min(availableParallelism(), MAX_PAGE_COUNT) }, runJobs),
    );
  } finally {
    preview.stop();
    await browser.close();
  }
}

void captureScreenshots();
