import { expect, type Locator, type Page, test } from '@playwright/test';

import type { Settings } from '@/lib/settings/settings';

export const HOMETOWN_PATH = '/video/demo0000001';

const RESTORE_TIMEOUT_MS = 120_000;
const ANIMATION_DURATION_MS = 500;

/** Opens the app past the first-run screen. The settings apply to the first load only. */
export async function openApp(
  page: Page,
  path = '/',
  settings: Partial<Settings> = {},
): Promise<void> {
  const storedSettings = JSON.stringify({
    state: { hasAcceptedTerms: true, ...settings },
    version: 1,
  });
  await page.addInitScript(
    `localStorage['clipband.settings'] ??= ${JSON.stringify(storedSettings)}`,
  );
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export function getControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getControl(page, 'button', name).click();
}

export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return getControl(page, 'tab', name).click();
}

/** Holds a word until the Word Sheet opens. */
export async function longPressWord(page: Page, word: string): Promise<void> {
  await page.getByText(word, { exact: true }).first().hover();
  await page.mouse.down();
  await page.locator('[role="dialog"]').waitFor();
  await page.mouse.up();
}

/** Picks a stand-in's outcome in the dev panel. */
export async function chooseOutcome(
  page: Page,
  groupName: string,
  outcomeName: string,
): Promise<void> {
  await pressButton(page, 'Stand-ins');
  await page
    .getByRole('radiogroup', { name: groupName })
    .getByRole('radio', { name: outcomeName, exact: true })
    .click();
  await page.keyboard.press('Escape');
}

export async function restoreBackup(page: Page, backupText: string): Promise<void> {
  await openTab(page, 'Me');
  await pressButton(page, /^Settings/);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore backup'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(backupText),
  });
  await page.getByText('Backup restored').waitFor({ timeout: RESTORE_TIMEOUT_MS });
}

export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: `output/screenshots/${name}-${variant}.png`,
    style: '[aria-label="Stand-ins"][role="button"] { display: none }',
  });
}
