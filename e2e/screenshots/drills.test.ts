import { expect, type Page, test } from '@playwright/test';

import {
  chooseOutcome,
  getControl,
  HOMETOWN_PATH,
  openApp,
  openTab,
  pressButton,
  saveScreenshot,
} from '@/e2e/actions';

/** Opens on a line of 25 words. */
const LONGEST_LINE_PATH = '/video/demo0000009?t=35';
const KEYBOARD_HEIGHT = 260;
const SPEECH_DURATION_MS = 1500;

function holdMicrophone(page: Page): Promise<void> {
  return getControl(page, 'button', 'Hold to speak').click({ delay: SPEECH_DURATION_MS });
}

test('Listen drill and summary', async ({ page }) => {
  await openApp(page, HOMETOWN_PATH);
  await openTab(page, 'Practise');
  await saveScreenshot(page, 'player-practise');
  await pressButton(page, /^Practise this video/);
  await getControl(page, 'textbox', 'Blank 1 of 2').fill('lived');
  await page.keyboard.press('Enter');
  await page.keyboard.type('year');
  await saveScreenshot(page, 'listen');
  await pressButton(page, 'Check');
  await saveScreenshot(page, 'listen-checked');
  await pressButton(page, /^Speed/);
  await saveScreenshot(page, 'drill-speed');
  await pressButton(page, 'Done');

  await pressButton(page, 'Next line');
  await pressButton(page, 'Switch to dictation');
  await page.getByRole('textbox').fill('the old harbor has been transform into thriveing market');
  await saveScreenshot(page, 'dictation');
  await pressButton(page, 'Check');
  await saveScreenshot(page, 'dictation-checked');

  await openTab(page, 'Speak');
  await holdMicrophone(page);
  while (await getControl(page, 'heading', 'Summary').isHidden()) {
    await pressButton(page, 'Next line');
  }
  await saveScreenshot(page, 'drill-summary');
});

test('Listen drill on the longest line, with the keyboard open', async ({ page, viewport }) => {
  await openApp(page, LONGEST_LINE_PATH, { hasSeenCaptionsHint: true });
  await pressButton(page, 'Listen');
  await saveScreenshot(page, 'listen-long-line');
  await getControl(page, 'textbox', 'Blank 1 of 8').click();
  if (viewport)
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });

  for (let blankNumber = 2; blankNumber <= 8; blankNumber += 1) {
    await page.keyboard.type('answer\n');
    const blank = getControl(page, 'textbox', `Blank ${blankNumber} of 8`);
    await expect(blank).toBeFocused();
    await expect(blank).toBeInViewport({ ratio: 1 });
  }
  await saveScreenshot(page, 'listen-keyboard');
});

test('Speak drill', async ({ page, context }) => {
  await openApp(page, HOMETOWN_PATH);
  await pressButton(page, 'Speak');
  await saveScreenshot(page, 'speak');
  await getControl(page, 'button', 'Hold to speak').hover();
  await page.mouse.down();
  await saveScreenshot(page, 'speak-listening');
  await page.mouse.up();
  await saveScreenshot(page, 'speak-scored');

  await chooseOutcome(page, 'Speech recognition', 'Denied');
  await pressButton(page, 'Hold to speak');
  await getControl(page, 'button', 'Open settings').waitFor();
  await saveScreenshot(page, 'speak-denied');
  await chooseOutcome(page, 'Speech recognition', 'No speech');
  await context.setOffline(true);
  await holdMicrophone(page);
  await saveScreenshot(page, 'speak-offline');
});

test('Speak drill on the longest line', async ({ page }) => {
  await openApp(page, LONGEST_LINE_PATH);
  await pressButton(page, 'Speak');
  await holdMicrophone(page);
  await expect(page.getByText('/ 25 words')).toBeInViewport();
  await saveScreenshot(page, 'speak-long-line');
});

test('Record Compare and Recordings', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');
  await pressButton(page, /^Recordings/);
  await page.getByText('No recordings yet').waitFor();
  await saveScreenshot(page, 'recordings-empty');

  await page.goto(HOMETOWN_PATH);
  await pressButton(page, 'Record');
  await saveScreenshot(page, 'record');
  await pressButton(page, 'Start recording');
  await page.getByText('0:02 / 0:30').waitFor();
  await saveScreenshot(page, 'record-live');
  await pressButton(page, 'Stop recording');
  await saveScreenshot(page, 'record-compare');
  await pressButton(page, 'Save');
  await page.getByText('Recording saved').waitFor();

  await page.goto('/');
  await openTab(page, 'Me');
  await pressButton(page, /^Recordings/);
  await pressButton(page, /^Play: /);
  await saveScreenshot(page, 'recordings');
});
