import { buildMyWord } from '@/test/support/wordFactories';

import { formatWordsCsv } from './wordsCsv';

test.each([
  ['=1+1', `"'=1+1"`],
  ['@SUM(A1)\nsecond line', `"'@SUM(A1)\nsecond line"`],
  ['a "port", 😀', '"a ""port"", 😀"'],
])('writes the meaning %j as text', (meaning, expectedCell) => {
  const word = buildMyWord({ word: 'harbour', meaning, meaningEn: null, sourceLineText: null });

  expect(formatWordsCsv([word])).toBe(
    `\ufeffWord,Meaning,English meaning,Example,Box\r\nharbour,${expectedCell},,,learning`,
  );
});
