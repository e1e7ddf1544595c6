import { formatExcerpt } from './listeningTest';

test.each([
  ['The tour starts here.', 'The tour starts here.'],
  ['and ends at the gate.', '…and ends at the gate.'],
  ['When the tour ends,', 'When the tour ends…'],
])('formats "%s" as "%s"', (lineText, expectedText) => {
  expect(formatExcerpt(lineText)).toBe(expectedText);
});
