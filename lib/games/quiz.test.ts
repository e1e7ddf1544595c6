import { buildNumberedWords } from '@/test/support/wordFactories';

import { buildQuizOptions, buildQuizSequence } from './quiz';

const SAMPLE_COUNT = 200;

describe.each([5, 6, 9, 10])('a Quiz of %i words', (wordCount) => {
  const words = buildNumberedWords(wordCount);
  const sequences = Array.from({ length: SAMPLE_COUNT }, () =>
    buildQuizSequence(words, Math.random),
  );

  test('has ten questions', () => {
    expect(sequences.filter((sequence) => sequence.length !== 10)).toEqual([]);
  });

  test('uses every word before repeating one', () => {
    expect(
      sequences.filter((sequence) => new Set(sequence.slice(0, wordCount)).size < wordCount),
    ).toEqual([]);
  });

  test('never repeats a word consecutively', () => {
    expect(
      sequences.filter((sequence) => sequence.some((word, index) => word === sequence[index + 1])),
    ).toEqual([]);
  });
});

test('a shared meaning appears once among the options', () => {
  const options = buildQuizOptions(
    'grande',
    ['Grande', 'puerto', 'mercado', 'alquiler'],
    Math.random,
  );

  expect(options.sort()).toEqual(['alquiler', 'grande', 'mercado', 'puerto']);
});
