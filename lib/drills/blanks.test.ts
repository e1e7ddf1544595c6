import fc from 'fast-check';

import { getBlankCount, selectBlanks } from './blanks';

const lineArbitrary = fc.array(
  fc.constantFrom('the', 'rents,', 'rose', "isn't", 'London', 'part-time', '£25,', '“quiet”'),
  { minLength: 1, maxLength: 25, size: 'max' },
);
const randomArbitrary = fc
  .infiniteStream(fc.nat(999))
  .map((values) => () => values.next().value / 1000);

function listAnswers(lineText, isEligible?) {
  return selectBlanks(lineText, () => 0, isEligible).map(({ expectedText }) => expectedText);
}

test.each([
  [1, 1],
  [4, 1],
  [6, 2],
  [25, 8],
])('gives a line of %i words %i blanks', (wordCount, blankCount) => {
  expect(getBlankCount(wordCount)).toBe(blankCount);
});

test('blanks content words before function words', () => {
  expect(listAnswers('I have lived here for years')).toEqual(['lived', 'years']);
});

test('blanks names and contractions last', () => {
  expect(listAnswers("She's with Dr. Lee")).toEqual(['with']);
});

test('makes one blank of a number of several words', () => {
  expect(listAnswers("It's twenty five pounds.")).toEqual(['twenty five pounds']);
});

test('keeps numbers apart across punctuation', () => {
  expect(listAnswers('It is twenty, five or so')).toEqual(['twenty', 'five']);
});

test.each([
  ['plural', 'shops'],
  ['verbEnding', 'closed'],
  ['number', 'six'],
  ['spelling', 'yesterday'],
])('finds the word that practises %s', (errorType, expectedText) => {
  const answers = listAnswers('six shops closed yesterday', ({ errorTypes }) =>
    errorTypes.includes(errorType),
  );

  expect(answers).toEqual([expectedText]);
});

test('blanks 30% of any line, and at least one word', () => {
  const property = fc.property(lineArbitrary, randomArbitrary, (words, random) => {
    const blanks = selectBlanks(words.join(' '), random);
    expect(blanks).toHaveLength(Math.max(1, Math.round(0.3 * words.length)));
  });

  fc.assert(property, { seed: 4 });
});

test('returns the blanks of any line in order and without overlap', () => {
  const property = fc.property(lineArbitrary, randomArbitrary, (words, random) =>
    selectBlanks(words.join(' '), random).every(
      (blank, index, blanks) => index === 0 || blank.startIndex >= blanks[index - 1].endIndex,
    ),
  );

  fc.assert(property, { seed: 4 });
});
