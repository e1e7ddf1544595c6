import { buildVideoWord } from '@/test/support/factories';

import { buildWordIndex, getWordMark } from './wordIndex';

const CRITERION = buildVideoWord({ word: 'criterion', forms: ['criteria'] });

test('finds the headword of an inflected form', () => {
  expect(buildWordIndex([CRITERION]).get('criteria').word).toBe('criterion');
});

test("prefers an exact entry to another entry's inflection", () => {
  const words = [
    buildVideoWord({ word: 'building', forms: [] }),
    buildVideoWord({ word: 'build', forms: ['building'] }),
  ];

  expect(buildWordIndex(words).get('building').word).toBe('building');
});

test.each([
  ['Criteria', [], 'listed'],
  ['Criteria', ['criterion'], 'saved'],
  ['Harbour', ['harbour'], 'saved'],
  ['Harbour', [], null],
])('marks %s, with %j saved, as %s', (word, savedForms, expectedMark) => {
  expect(getWordMark(word, buildWordIndex([CRITERION]), new Set(savedForms))).toBe(expectedMark);
});
