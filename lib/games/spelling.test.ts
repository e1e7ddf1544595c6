import { buildLetterTiles, isSpellable } from './spelling';

test.each([
  ['go', false],
  ['tax', true],
  ['environmentally', true],
  ['responsibilities', false],
  ['cafe\u0301', true],
  ['give up', false],
  ['part-time', false],
  ['1990', false],
])('isSpellable(%s) is %s', (word, expected) => {
  expect(isSpellable(word)).toBe(expected);
});

test('the tiles are the letters of the word in lower case', () => {
  expect(buildLetterTiles('Level', Math.random).sort()).toEqual(['e', 'e', 'l', 'l', 'v']);
});

test('the tiles never spell the answer', () => {
  const orders = Array.from({ length: 200 }, () => buildLetterTiles('see', Math.random).join(''));

  expect(orders).not.toContain('see');
});

test('a word of equal letters keeps its only order', () => {
  expect(buildLetterTiles('zzz', Math.random)).toEqual(['z', 'z', 'z']);
});
