import { createWordDatabase } from '@/test/support/wordDatabase';
import { buildMyWord, buildMyWords, buildNumberedWords, TODAY } from '@/test/support/wordFactories';

import { loadRound } from './loadRound';

const THREE_MEANINGS = {
  big: 'grande',
  large: 'Grande',
  huge: 'grande',
  rent: 'alquiler',
  port: 'puerto',
};

async function loadRoundFrom(words, kind) {
  return loadRound(await createWordDatabase(words), { kind }, TODAY, Math.random);
}

test.each([
  ['flashcards', 0, 'Save 1 word'],
  ['match', 4, 'Save 1 more word'],
  ['quiz', 3, 'Save 2 more words'],
])('%s is disabled with %i words', async (kind, wordCount, disabledHint) => {
  expect(await loadRoundFrom(buildNumberedWords(wordCount), kind)).toEqual({ disabledHint });
});

test('Quiz is disabled with three distinct meanings', async () => {
  expect(await loadRoundFrom(buildMyWords(THREE_MEANINGS), 'quiz')).toEqual({
    disabledHint: 'Needs 4 different meanings',
  });
});

test('Quiz takes distractors from saved words outside the round', async () => {
  const dueSynonyms = buildNumberedWords(10).map((word) => ({ ...word, meaning: 'igual' }));
  const laterWords = buildMyWords().map((word) => ({ ...word, dueDate: '2027-02-01' }));

  const round = await loadRoundFrom([...dueSynonyms, ...laterWords], 'quiz');

  expect(round.distinctMeanings).toHaveLength(6);
});

test('Complete counts only eligible words towards its minimum', async () => {
  expect(await loadRoundFrom(buildMyWords({ go: 'ir' }), 'complete')).toEqual({
    disabledHint: 'Save a word of 3–15 letters',
  });
});

test('Complete uses only eligible words', async () => {
  const round = await loadRoundFrom(buildMyWords({ go: 'ir', rent: 'alquiler' }), 'complete');

  expect(round.words).toMatchObject([{ word: 'rent' }]);
});

test.each([
  ['flashcards', 20],
  ['match', 5],
  ['quiz', 10],
])('a round of %s has %i of 30 saved words', async (kind, expectedCount) => {
  const round = await loadRoundFrom(buildNumberedWords(30), kind);

  expect(round.words).toHaveLength(expectedCount);
});

test('a round of Flashcards starts with the due word', async () => {
  const laterWords = buildNumberedWords(30).map((word) => ({ ...word, dueDate: '2027-01-09' }));

  const round = await loadRoundFrom([...laterWords, buildMyWord()], 'flashcards');

  expect(round.words[0].word).toBe('harbour');
});
