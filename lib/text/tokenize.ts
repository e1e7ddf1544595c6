export interface WordToken {
  word: string;
  /** The offset of `word` in the text. */
  startIndex: number;
  /** Punctuation before the word, such as an opening quote. */
  prefix: string;
  /** Punctuation after the word, without the space before the next word. */
  suffix: string;
}

const ALPHANUMERIC_RUN = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
const JOINERS = [
  String.raw`['’‘´\x60\-‐‑&@]`,
  // 1,500, 3.5, 9:30 and 1/2
  String.raw`(?<=\p{N})[.,:/٫٬](?=\p{N})`,
  // a.m., U.K. and example.com
  String.raw`\.(?=\p{Ll}|\p{Lu}(?!\p{Ll}))`,
].join('|');
// £5, £ 5, -5 and .5
const NUMBER_PREFIX = String.raw`(?:\p{Sc} ?|(?<!\S)[-−.])(?=\p{N})`;
// 5%, 5 % and 5€
const NUMBER_SUFFIX = String.raw`(?<=\p{N}) ?(?:[%٪％]|\p{Sc}(?! ?\p{N}))`;
const WORD_PATTERN = new RegExp(
  `(?:${NUMBER_PREFIX})?${ALPHANUMERIC_RUN}(?:(?:${JOINERS})${ALPHANUMERIC_RUN})*(?:${NUMBER_SUFFIX})?`,
  'gu',
);

/** A contraction, a hyphenated word and a price are each one word. */
export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/** Returns the words of `splitWords` with the punctuation around them. */
export function tokenizeText(text: string): WordToken[] {
  const separators = text.split(WORD_PATTERN);
  const lastIndex = separators.length - 2;
  return [...text.matchAll(WORD_PATTERN)].map((match, index) => {
    const [before = '', after = ''] = separators.slice(index, index + 2);
    return {
      word: match[0],
      startIndex: match.index,
      prefix: index === 0 ? before.trimStart() : (/\s(\S*)$/.exec(before)?.[1] ?? ''),
      suffix: (index === lastIndex ? after : after.replace(/\s\S*$/, '')).trimEnd(),
    };
  });
}
