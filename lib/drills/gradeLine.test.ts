import { gradeDictation, scoreBlanks } from './gradeLine';

function listMistakes(lineText, typedText) {
  return gradeDictation(lineText, typedText)
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ expectedText, actualText, errorType }) => [expectedText, actualText, errorType]);
}

test('a missing word costs one mark and does not shift the rest', () => {
  expect(listMistakes('We walk to the old market', 'we walk to old market')).toEqual([
    ['the', '', 'omission'],
  ]);
});

test('an extra word costs nothing', () => {
  expect(listMistakes('We walk to work', 'we often walk to work')).toEqual([]);
});

test('pairs a wrong word with the missed word that it resembles', () => {
  expect(listMistakes('Most of the residents walk', 'most resident walk')).toEqual([
    ['of', '', 'omission'],
    ['the', '', 'omission'],
    ['residents', 'resident', 'plural'],
  ]);
});

test('a missing -s after a subject pronoun is a verb ending', () => {
  expect(listMistakes('She works here', 'she work here')).toEqual([
    ['works', 'work', 'verbEnding'],
  ]);
});

test("totals the line's words, however a number is typed", () => {
  const score = scoreBlanks(gradeDictation('It costs twenty five pounds', 'it costs £25'));

  expect(score).toEqual({ type: 'listen', correct: 5, total: 5, errorTypes: [] });
});
