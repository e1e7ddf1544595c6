import { splitWords, tokenizeText } from './tokenize';

test.each([
  ["She's a part-time nurse.", ["She's", 'a', 'part-time', 'nurse']],
  ['It isn’t £1,500.50, or 15%.', ['It', 'isn’t', '£1,500.50', 'or', '15%']],
  ['Come at 9:30 a.m. to the U.K. café', ['Come', 'at', '9:30', 'a.m', 'to', 'the', 'U.K', 'café']],
  ['Wait—no...maybe and/or', ['Wait', 'no', 'maybe', 'and', 'or']],
  ['From -5 to .5, 15 % or 20 €', ['From', '-5', 'to', '.5', '15 %', 'or', '20 €']],
  ['… 😀', []],
])('splits %j into its words', (text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});

test('keeps punctuation with the word that it touches', () => {
  const tokens = tokenizeText('He said – "yes, (please)."');

  expect(tokens.map(({ prefix, word, suffix }) => [prefix, word, suffix])).toEqual([
    ['', 'He', ''],
    ['', 'said', ' –'],
    ['"', 'yes', ','],
    ['(', 'please', ')."'],
  ]);
});
