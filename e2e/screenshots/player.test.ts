import { test } from '@playwright/test';

import {
  getControl,
  HOMETOWN_PATH,
  longPressWord,
  openApp,
  openTab,
  pressButton,
  saveScreenshot,
} from '@/e2e/actions';

test('Player and Word Sheet', async ({ page }) => {
  await openApp(page, HOMETOWN_PATH);
  await getControl(page, 'button', 'Translate').waitFor();
  await saveScreenshot(page, 'player-first-visit');

  await pressButton(page, /^The old harbour/);
  await pressButton(page, 'Translate');
  await saveScreenshot(page, 'language-picker');
  await page.getByRole('searchbox').fill('span');
  await getControl(page, 'radio', /^Spanish/).click();

  await longPressWord(page, 'transformed');
  await saveScreenshot(page, 'word-sheet');
  await pressButton(page, 'Add to my words');
  await page.getByText('Added to my words').waitFor();
  await page.getByText('Added to my words').waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'player');

  await openTab(page, /^Words/);
  await saveScreenshot(page, 'player-words');
  await openTab(page, 'Subtitles');
  await pressButton(page, 'Playback options');
  await getControl(page, 'switch', 'Hide subtitles').click();
  await saveScreenshot(page, 'player-options');
  await pressButton(page, 'Done');
  await saveScreenshot(page, 'player-hidden-subtitles');
});

test('Player failures', async ({ page, context }) => {
  await openApp(page, '/video/demoRemoved', { hasSeenWordHint: true });
  await page.getByText('This video is no longer available').waitFor();
  await saveScreenshot(page, 'player-unavailable');

  await page.goto(HOMETOWN_PATH);
  await getControl(page, 'button', 'Translate').waitFor();
  await context.setOffline(true);
  await saveScreenshot(page, 'player-offline');
});
