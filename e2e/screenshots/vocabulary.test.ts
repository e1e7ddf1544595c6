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

const LONG_WORD = 'environmentally';
const MEANINGS = {
  [LONG_WORD]:
    'in a way that relates to the natural world and to the effect that human activity has on its condition',
  thriving: 'مزدهر، ينمو بقوة (للأعمال)',
  harbour: 'puerto',
  resident: 'someone who lives in a particular place for a long time',
  rent: 'alquiler',
};

async function addWords(page, words) {
  await openTab(page, 'Vocabulary');
  for (const word of words) {
    await pressButton(page, 'Add a word');
    await getControl(page, 'textbox', 'Word').fill(word);
    await getControl(page, 'textbox', 'Meaning').fill(MEANINGS[word]);
    await pressButton(page, 'Save word');
    await getControl(page, 'heading', 'My words').waitFor();
  }
  await page.getByText('Added to my words').waitFor({ state: 'hidden' });
}

async function pressButtons(page, names) {
  for (const name of names) await pressButton(page, name);
}

test('Vocabulary tab and word editor', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Vocabulary');
  await page.getByText('No words yet').waitFor();
  await saveScreenshot(page, 'vocabulary-empty');
  await pressButtons(page, ['Add a word', 'Save word']);
  await saveScreenshot(page, 'word-editor-errors');
  await pressButton(page, 'Back');

  await addWords(page, Object.keys(MEANINGS).slice(0, 4));
  await saveScreenshot(page, 'vocabulary');
  await pressButtons(page, ['Learning: 4', 'Search my words']);
  await page.getByRole('searchbox').fill('en');
  await saveScreenshot(page, 'vocabulary-search');
});

test('Flashcards with a word from a video', async ({ page }) => {
  await openApp(page, HOMETOWN_PATH, { targetLang: 'es', hasSeenWordHint: true });
  await pressButton(page, /^The old harbour/);
  await longPressWord(page, 'thriving');
  await pressButton(page, 'Add to my words');
  await page.getByText('Added to my words').waitFor();
  await page.getByText('Added to my words').waitFor({ state: 'hidden' });
  await pressButton(page, 'Back');
  await openTab(page, 'Vocabulary');

  await pressButton(page, /^Flashcards/);
  await saveScreenshot(page, 'flashcard-front');
  await pressButton(page, 'Tap to flip');
  await saveScreenshot(page, 'flashcard-back');
  await pressButtons(page, ['Play this line', 'Back', 'Know']);
  await getControl(page, 'button', 'Done').waitFor();
  await saveScreenshot(page, 'round-perfect');

  await pressButtons(page, ['Done', /Reviewing$/]);
  await saveScreenshot(page, 'word-editor');
});

test('Complete with a 15-letter word', async ({ page }) => {
  const tileNames = [...LONG_WORD].map((letter) => `Letter ${letter}`);
  await openApp(page);
  await addWords(page, [LONG_WORD]);

  await pressButtons(page, [/^Complete/, ...tileNames.slice(0, 9)]);
  await saveScreenshot(page, 'complete');
  await pressButtons(page, tileNames.slice(9));
  await saveScreenshot(page, 'complete-correct');

  await pressButtons(page, ['Close', /^Flashcards/, 'Tap to flip']);
  await saveScreenshot(page, 'flashcard-long');
});

test('Match and Quiz', async ({ page }) => {
  await openApp(page);
  await addWords(page, Object.keys(MEANINGS));

  await pressButtons(page, [/^Match/, 'rent', MEANINGS.rent, 'harbour']);
  await saveScreenshot(page, 'match');
  await pressButtons(page, [MEANINGS.thriving, LONG_WORD, MEANINGS.harbour]);
  await pressButtons(page, Object.entries(MEANINGS).slice(0, 4).flat());
  await getControl(page, 'button', 'Practise these').waitFor();
  await saveScreenshot(page, 'round-missed-words');

  await pressButtons(page, ['Close', /^Quiz/]);
  await page.getByLabel('Options').waitFor();
  await saveScreenshot(page, 'quiz');
  await page.getByLabel('Options').getByRole('button').first().click();
  await saveScreenshot(page, 'quiz-answered');
});
