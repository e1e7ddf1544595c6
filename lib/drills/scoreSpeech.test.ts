import fc from 'fast-check';

import { scoreSpeech } from './scoreSpeech';

const wordsArbitrary = fc.array(fc.constantFrom('old', 'new', 'town', 'road', 'is'), {
  maxLength: 7,
});

function countCommonSubsequence([first, ...rest]: string[], otherWords: string[]): number {
  if (first === undefined) return 0;
  const matchIndex = otherWords.indexOf(first);
  return Math.max(
    countCommonSubsequence(rest, otherWords),
    matchIndex === -1 ? 0 : 1 + countCommonSubsequence(rest, otherWords.slice(matchIndex + 1)),
  );
}

test.each([
  ["She's a part-time nurse.", "she's a part time nurse", 4, 4],
  ['Take bus number six', 'take bus number 6', 4, 4],
  ['It costs twenty five pounds', 'it costs £25', 5, 5],
  ['It costs £25', 'it costs twenty five pounds', 3, 3],
  ['A ten pound note', 'a £10 note', 4, 4],
  ['Meet at nine thirty a.m.', 'meet at 9:30 AM', 5, 5],
  ['between one hundred and two hundred', 'between 100 and 200', 6, 6],
  ['The town centre', 'well the old town center I think', 3, 3],
  ['I like green tea', 'tea green like I', 1, 4],
  ['A part-time job', 'a part of the time job', 2, 3],
  ["I don't know", 'I do not know', 2, 3],
  ['Room fifteen', 'room 50', 1, 2],
  ['Good morning', '', 0, 2],
])('scores %j recognized as %j with %i of %i', (line, recognized, matchedCount, totalCount) => {
  expect(scoreSpeech(line, recognized)).toMatchObject({ matchedCount, totalCount });
});

test('marks which words of the line matched', () => {
  const { lineWords } = scoreSpeech('I have lived here', 'I have leave here');

  expect(lineWords.map(({ isMatched }) => isMatched)).toEqual([true, true, false, true]);
});

test('marks which recognized words matched', () => {
  const { recognizedWords } = scoreSpeech('twenty five pounds', 'about £25');

  expect(recognizedWords.map(({ isMatched }) => isMatched)).toEqual([false, true]);
});

test('agrees with an exhaustive search for the longest common subsequence', () => {
  const property = fc.property(wordsArbitrary, wordsArbitrary, (lineWords, recognizedWords) => {
    expect(scoreSpeech(lineWords.join(' '), recognizedWords.join(' '))).toMatchObject({
      matchedCount: countCommonSubsequence(lineWords, recognizedWords),
      totalCount: lineWords.length,
    });
  });

  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('gives any text full marks against itself', () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const property = fc.property(textArbitrary, (text) => {
    const { matchedCount, totalCount } = scoreSpeech(text, text);
    expect(matchedCount).toBe(totalCount);
  });

  fc.assert(property, { seed: 4, numRuns: 500 });
});
