import { expect, test } from '@playwright/test';

import { getControl, HOMETOWN_PATH, openApp, pressButton } from '@/e2e/actions';

test('a line is drilled without a reload of the player', async ({ page }) => {
  const playerBody = page.frameLocator('iframe').locator('body');
  // A document gets a new time origin each time that it loads.
  const getPlayerLoadTime = () => playerBody.evaluate(() => performance.timeOrigin);
  await openApp(page, HOMETOWN_PATH);
  await playerBody.locator('*').first().waitFor({ state: 'attached' });
  const initialLoadTime = await getPlayerLoadTime();

  await pressButton(page, 'Listen');
  await getControl(page, 'textbox', 'Blank 1 of 2').click();
  await page.keyboard.type('lived\nyears\n');

  await expect(page.getByText('2 / 2 correct')).toBeVisible();
  expect(await getPlayerLoadTime()).toBe(initialLoadTime);
});
