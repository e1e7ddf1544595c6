import { type Page, test } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import {
  getControl,
  HOMETOWN_PATH,
  openApp,
  openTab,
  pressButton,
  restoreBackup,
  saveScreenshot,
} from '@/e2e/actions';
import { formatLocalDate } from '@/lib/localDate';
import { buildBackupContent, buildDrillResult } from '@/test/support/backupFactory';
import { buildMyWords } from '@/test/support/wordFactories';

const getDay = (dayOffset: number) => formatLocalDate(addDays(new Date(), dayOffset));
const ERROR_TYPES = [...Array(9).fill('plural'), ...Array(5).fill('spelling'), 'number', 'number'];

/** A learner in the sixth day of a streak. */
async function restoreProgress(page: Page) {
  const watchedAt = addDays(new Date(), -1).toISOString();
  const content = buildBackupContent({
    settings: { targetLang: 'es', targetBand: 6.5, examDate: getDay(41) },
    favourites: [],
    notes: [],
    words: buildMyWords(),
    drillResults: [
      ...ERROR_TYPES.map((errorType, index) =>
        buildDrillResult({
          id: `result${index}`,
          videoId: 'demo0000001',
          correct: 3,
          total: 4,
          errorTypes: [errorType],
        }),
      ),
      buildDrillResult({
        videoId: 'demo0000001',
        type: 'speak',
        correct: 5,
        total: 6,
        errorTypes: [],
      }),
    ],
    practiceDays: [3, 24, 14, 20, 7, 17].map((lineCount, index) => ({
      localDate: getDay(-index),
      utcOffsetMinutes: 0,
      wordCount: 10,
      lineCount,
    })),
    watchHistory: [
      { videoId: 'demo0000001', positionMs: 28_000, watchedFraction: 0.4, watchedAt },
      { videoId: 'demo0000003', positionMs: 104_000, watchedFraction: 1, watchedAt },
    ],
  });
  await restoreBackup(page, JSON.stringify(content));
  await page.goto('/');
}

test('Welcome, Me and Settings on a fresh install', async ({ page }) => {
  await openApp(page, '/', { hasAcceptedTerms: false });
  await saveScreenshot(page, 'welcome');
  await getControl(page, 'link', /terms/).click();
  await saveScreenshot(page, 'terms');
  await pressButton(page, 'Back');
  await pressButton(page, 'Agree and start');

  await pressButton(page, 'Remove ads');
  await saveScreenshot(page, 'remove-ads');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await saveScreenshot(page, 'me-empty');
  await pressButton(page, /^Settings/);
  await saveScreenshot(page, 'settings');
  await getControl(page, 'button', /^Terms/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');
  await pressButton(page, /^Study goal/);
  await getControl(page, 'switch', 'Daily reminder').click();
  await saveScreenshot(page, 'study-goal');
});

test('plan, progress and history', async ({ page }) => {
  await openApp(page);
  await restoreProgress(page);
  await getControl(page, 'button', "Continue today's practice").waitFor();
  await saveScreenshot(page, 'home-with-progress');
  await pressButton(page, "Continue today's practice");
  await saveScreenshot(page, 'daily-plan');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await saveScreenshot(page, 'me');
  await pressButton(page, /^History/);
  await saveScreenshot(page, 'history');
});

test('notes', async ({ page }) => {
  await openApp(page, `${HOMETOWN_PATH}?t=11`);
  await pressButton(page, 'Notes');
  await saveScreenshot(page, 'notes-empty');
  await pressButton(page, 'New note');
  await getControl(page, 'textbox', 'Note').fill(
    '"That said" introduces the other side.\nTry it in Part 3.',
  );
  await saveScreenshot(page, 'note-editor');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'note-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save note');
  await saveScreenshot(page, 'notes');
});

test('phrase search', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Browse');
  await page.getByRole('searchbox').fill('for example');
  await pressButton(page, /^Hear it in videos/);
  await saveScreenshot(page, 'phrase-search');
});
