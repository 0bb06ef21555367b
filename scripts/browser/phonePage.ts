import type { Browser, Locator, Page } from 'playwright-core';

const LAUNCH_TIMEOUT_MS = 180_000;

interface PhoneOptions {
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
}

function findControl(page: Page, name: string | RegExp): Locator {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'] as const;
  const text = page.getByText(name, { exact: true });
  return roles
    .flatMap((role) => [
      page.getByRole(role, { name, exact: true }),
      page.getByRole(role).filter({ has: text }),
    ])
    .reduce((controls, locator) => controls.or(locator));
}

/** A browser page at phone size, operated by accessible names as a user would. */
export async function openPhonePage(
  browser: Browser,
  { width = 390, height = 844, deviceScaleFactor = 1 }: PhoneOptions = {},
) {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(20_000);

  const consoleProblems: string[] = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
  });

  return {
    page,
    /** Console warnings, console errors and uncaught errors so far. */
    consoleProblems,
    async openApp(url: string) {
      await page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
      await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    },
    /** Taps the first control that has this label or contains this text. */
    tapControl: (name: string | RegExp) => findControl(page, name).first().click(),
    typeText: (label: string | RegExp, text: string) =>
      page.getByRole('textbox', { name: label, exact: true }).fill(text),
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}

export type PhonePage = Awaited<ReturnType<typeof openPhonePage>>;
