import { getWritingDirection, isSameMeaning } from './meanings';

test.each([
  ['Grande', 'grande', true],
  ['very big.', 'very big', true],
  ['ma', 'má', false],
])('isSameMeaning(%s, %s) is %s', (first, second, expected) => {
  expect(isSameMeaning(first, second)).toBe(expected);
});

test.each([
  ['ميناء', 'rtl'],
  ['1. (נמל)', 'rtl'],
  ['بندرگاہ (port)', 'rtl'],
  ['port (ميناء)', 'ltr'],
  ['港口', 'ltr'],
])('%s is written %s', (meaning, expected) => {
  expect(getWritingDirection(meaning)).toBe(expected);
});
