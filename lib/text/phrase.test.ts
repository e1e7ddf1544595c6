import { findPhraseRange } from './phrase';

test('finds a phrase whatever its case and punctuation', () => {
  expect(findPhraseRange('Well. That said, rents rose.', 'that said rents')).toEqual({
    startIndex: 6,
    endIndex: 22,
  });
});

test.each(['rent', '', '%'])('finds no whole word for %j', (phrase) => {
  expect(findPhraseRange('Rents rose.', phrase)).toBeNull();
});
