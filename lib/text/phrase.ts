import { normalizeText } from './normalize';
import { splitWords, tokenizeText } from './tokenize';

/** Finds the first occurrence of whole words in `text`, whatever their case and punctuation. */
export function findPhraseRange(
  text: string,
  phrase: string,
): { startIndex: number; endIndex: number } | null {
  const phraseWords = splitWords(phrase).map(normalizeText);
  const tokens = tokenizeText(text);
  const textWords = tokens.map(({ word }) => normalizeText(word));
  const firstIndex = textWords.findIndex((_, index) =>
    phraseWords.every((word, offset) => textWords[index + offset] === word),
  );
  const firstToken = tokens[firstIndex];
  const lastToken = tokens[firstIndex + phraseWords.length - 1];
  if (!firstToken || !lastToken) return null;
  return {
    startIndex: firstToken.startIndex,
    endIndex: lastToken.startIndex + lastToken.word.length,
  };
}
