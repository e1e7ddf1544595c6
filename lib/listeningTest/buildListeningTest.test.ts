import { buildTalkLines, TALK_ANSWERS, TALK_TEXTS } from '@/test/support/listeningTest';

import { buildListeningTest } from './buildListeningTest';

function buildTest(texts, lineDurationMs?) {
  return buildListeningTest(buildTalkLines(texts, lineDurationMs), () => 0);
}

function listAnswers(texts, lineDurationMs?) {
  return buildTest(texts, lineDurationMs).questions.map(({ blank }) => blank.expectedText);
}

test('asks ten questions in the order in which they are spoken', () => {
  expect(listAnswers(TALK_TEXTS)).toEqual(TALK_ANSWERS);
});

test.each([
  ['no lines', [], 6000],
  ['nine lines', TALK_TEXTS.slice(1), 6000],
  ['answers that leave no time to type', TALK_TEXTS, 4000],
  ['speech that is spread over more than five minutes', TALK_TEXTS, 30_000],
])('builds no test from %s', (_, texts, lineDurationMs) => {
  expect(buildTest(texts, lineDurationMs)).toBeNull();
});

test('finds the passage in a long video, with one line of lead-in', () => {
  const fillerTexts = new Array(100).fill('Yes.');

  const { passage } = buildTest([...fillerTexts, ...TALK_TEXTS, ...fillerTexts]);

  expect(passage).toEqual({ startMs: 595_000, endMs: 661_000 });
});

test.each([
  ['a number to a noun', 'The theatre has 240 seats.', '240'],
  ['a whole date to a noun', 'The festival starts on 14 March.', '14 March'],
  ['a noun to an adverb', 'They quickly crossed the bridge.', 'bridge'],
])('prefers %s', (_, text, expectedAnswer) => {
  expect(listAnswers(TALK_TEXTS.with(0, text))[0]).toBe(expectedAnswer);
});

test.each([
  ['a name', 'This is by Okonkwo.'],
  ['a hyphenated word', 'It is all part-time.'],
  ['the pronoun one', 'This is the one.'],
  ['a sound description', 'That is all (applause).'],
  ['a vague word', 'That is the thing.'],
  ['a word that its own line repeats', 'A bridge is a bridge.'],
  ['a word without context', 'A bridge.'],
])('never asks for %s', (_, text) => {
  expect(buildTest(TALK_TEXTS.with(0, text))).toBeNull();
});

test.each([
  ['the same word', 'The garden has 240 of them.'],
  ['its singular', 'The ticket has 240 of them.'],
  ['its possessive', "The museum's has 240 of them."],
  ['its hyphenated form', 'The sand-wich has 240 of them.'],
  ['its US spelling', 'The harbor has 240 of them.'],
  ['its number in words', 'Fifteen of them are on the bridge.'],
])('rejects a line that shows another answer as %s', (_, text) => {
  expect(buildTest(TALK_TEXTS.with(0, text))).toBeNull();
});
