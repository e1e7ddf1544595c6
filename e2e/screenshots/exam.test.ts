import { expect, test } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import {
  getControl,
  HOMETOWN_PATH,
  openApp,
  openTab,
  pressButton,
  saveScreenshot,
} from '@/e2e/actions';

const SHORT_LESSON_PATH = '/video/demo0000005';
const KEYBOARD_HEIGHT = 260;
const PASSAGE_TIMEOUT_MS = 80_000;

test('Listening test', async ({ page, viewport }) => {
  test.slow();
  // Selects the same gaps in every run.
  await page.addInitScript('Math.random = () => 0.5');
  await openApp(page, HOMETOWN_PATH);
  await openTab(page, 'Practise');
  await pressButton(page, /^Listening test/);
  await saveScreenshot(page, 'test-reading');
  await pressButton(page, 'Got it');
  await pressButton(page, 'Start now');
  await getControl(page, 'textbox', 'Answer 1 of 10').click();
  await saveScreenshot(page, 'test-listening');

  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
  const answers = ['lived', 'markets', 'my hometown', 'waterfront', 'comunity', 'countryside'];
  for (const [index, answer] of answers.entries()) {
    await page.keyboard.type(`${answer}\n`);
    const nextGap = getControl(page, 'textbox', `Answer ${index + 2} of 10`);
    await expect(nextGap).toBeFocused();
    await expect(nextGap).toBeInViewport({ ratio: 1 });
  }
  await saveScreenshot(page, 'test-keyboard');
  await page.setViewportSize(viewport);

  await page.locator('iframe').click();
  await saveScreenshot(page, 'test-paused');
  await pressButton(page, 'Resume');
  await getControl(page, 'button', 'Finish').click({ timeout: PASSAGE_TIMEOUT_MS });
  await saveScreenshot(page, 'test-finish');
  await pressButton(page, 'Finish anyway');
  await saveScreenshot(page, 'test-marks');
  await page.getByText('Over the word limit').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'test-reasons');
});

test('Listening test without enough speech', async ({ page }) => {
  await openApp(page, SHORT_LESSON_PATH);
  await openTab(page, 'Practise');
  await page.getByText(/too little speech/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'test-disabled');
});

test('Practise my mistakes', async ({ page }) => {
  await openApp(page, HOMETOWN_PATH);
  await openTab(page, 'Practise');
  await pressButton(page, /^Practise my mistakes/);
  await saveScreenshot(page, 'mistakes-empty');
  await pressButton(page, 'Done');
  await pressButton(page, 'Listen');
  await getControl(page, 'textbox', 'Blank 1 of 2').click();
  await page.keyboard.type('lived\nyear\n');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await page.clock.setSystemTime(addDays(new Date(), 1));
  await openTab(page, 'Me');
  await getControl(page, 'button', 'Practise my mistakes').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'mistakes-entry');
  await pressButton(page, 'Practise my mistakes');
  await getControl(page, 'textbox', 'Blank 1 of 1').fill('years');
  await saveScreenshot(page, 'mistakes-missed-line');
  await pressButton(page, 'Check');
  await pressButton(page, 'Next line');
  await saveScreenshot(page, 'mistakes-new-line');
  for (let lineNumber = 2; lineNumber <= 10; lineNumber += 1) {
    await pressButton(page, 'Check');
    await pressButton(page, 'Next line');
  }
  await saveScreenshot(page, 'mistakes-summary');
});
