import { expect, test } from '@playwright/test';

import { getControl, HOMETOWN_PATH, openApp, openTab, pressButton } from '@/e2e/actions';
import { E2E_API_URL } from '@/e2e/environment';

test('an opened video keeps its subtitles after a restart without the server', async ({ page }) => {
  await openApp(page, HOMETOWN_PATH);
  await getControl(page, 'tab', /^Words \(/).waitFor();

  await page.route(`${E2E_API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getControl(page, 'button', 'I have lived here for years.')).toBeVisible();
});

test('the list scrolls to keep the highlighted line in view', async ({ page }) => {
  await openApp(page, HOMETOWN_PATH);

  for (let pressCount = 0; pressCount < 14; pressCount += 1) await pressButton(page, 'Next line');

  await expect(page.locator('[role="button"][aria-selected="true"]')).toBeInViewport();
});

test('a swipe removes a favourite', async ({ page }) => {
  await openApp(page, HOMETOWN_PATH);
  await getControl(page, 'switch', 'Favourite').click();
  await pressButton(page, 'Back');
  await openTab(page, 'Favourites');
  const { y } = await getControl(page, 'button', /your hometown/).boundingBox();

  await page.mouse.move(340, y + 40);
  await page.mouse.down();
  await page.mouse.move(100, y + 40, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('No favourite videos yet')).toBeVisible();
});
