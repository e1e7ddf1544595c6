import Papa from 'papaparse';

import type { MyWord } from '@/lib/vocabulary/myWord';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula in a cell of several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function formatWordsCsv(words: readonly MyWord[]): string {
  const fields = ['Word', 'Meaning', 'English meaning', 'Example', 'Box'];
  const data = words.map(({ word, meaning, meaningEn, sourceLineText, box }) => [
    word,
    meaning,
    meaningEn,
    sourceLineText,
    box,
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
