import { test } from '@playwright/test';

import { getControl, openApp, openTab, pressButton, saveScreenshot } from '@/e2e/actions';

test('Home and Browse', async ({ page, context }) => {
  await openApp(page);
  await getControl(page, 'button', /your hometown/).waitFor();
  await saveScreenshot(page, 'home');

  await openTab(page, 'Browse');
  await saveScreenshot(page, 'browse');
  await pressButton(page, 'Skill');
  await saveScreenshot(page, 'browse-filter');
  await getControl(page, 'radio', 'Speaking').click();
  await page.getByRole('searchbox').fill('zebra');
  await page.getByText('No videos found').waitFor();
  await saveScreenshot(page, 'browse-empty');

  await pressButton(page, 'Clear search');
  await context.setOffline(true);
  await saveScreenshot(page, 'browse-offline');
});

test('playlists and favourites', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Favourites');
  await saveScreenshot(page, 'favourites-empty');

  await openTab(page, 'Browse');
  await pressButton(page, 'See all: Playlists');
  await saveScreenshot(page, 'playlists');
  await pressButton(page, /^Speaking/);
  await getControl(page, 'switch', 'Favourite').click();
  await saveScreenshot(page, 'playlist');

  for (const videoId of ['demoRemoved', 'demo0000003', 'demo0000001']) {
    await page.goto(`/video/${videoId}`);
    await getControl(page, 'switch', 'Favourite').click({ delay: 500 });
  }
  await pressButton(page, 'Back');
  await openTab(page, 'Favourites');
  await saveScreenshot(page, 'favourites');
});
