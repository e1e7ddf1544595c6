import type { BlankCandidate } from '@/lib/drills/blanks';
import { findNumberSpans } from '@/lib/drills/numbers/numberSpans';
import { splitTerms } from '@/lib/drills/terms';
import { isCalendarWord, isFunctionWord } from '@/lib/drills/wordClasses';
import { splitWords, type WordToken } from '@/lib/text/tokenize';

const NUMBER_OR_DATE_SCORE = 8;
const MIN_LONG_WORD_LENGTH = 6;
/** Excludes hyphenated words, whose word count cannot be heard, as well as names and addresses. */
const PLAIN_WORD_PATTERN = /^[a-z]{4,14}$/;
/** Alone, these are more often a pronoun or a linking word than a quantity. */
const WEAK_NUMBER_PATTERN = /^(one|first|third|(a |one )?second|half)$/i;
/** The text does not show how `#1` or `/help` is spoken, or whether `(laughs)` is at all. */
const SYMBOL_PATTERN = /[#/([\p{S}]/u;
const DETERMINERS = new Set(splitWords('a an the my your his her its our their of some these'));
/** Frequent words that carry no fact, so that the exam never asks for them. */
const VAGUE_WORDS = new Set(
  splitWords(`
    thing things stuff kind kinds sort lots ways people something anything everything nothing
    someone anyone everyone somebody anybody everybody nobody somewhere anywhere ones others else
    going goes went gone come comes came coming gets getting make makes made making take takes took
    know knows knew think thought want wants wanted need needs mean means said says saying look
    looks looking give gives done used uses using called able sure right good great nice little
    maybe perhaps always never often sometimes again already almost anyway however instead rather
    pretty ever once next back away enough whatever hello thank thanks please sorry alright gotta
    kinda fact course example time hand ought whereas anyways therefore throughout
  `),
);

/** False for a word that only contains a number, such as `mp3` or `one-way`. */
function isQuantity(text: string): boolean {
  const terms = splitWords(text).flatMap(splitTerms);
  const isOneNumber = findNumberSpans(terms, 0).at(-1)?.endIndex === terms.length;
  return isOneNumber && !WEAK_NUMBER_PATTERN.test(text);
}

function scoreContentWord(
  { expectedText, startIndex }: BlankCandidate,
  tokens: readonly WordToken[],
): number {
  if (!PLAIN_WORD_PATTERN.test(expectedText) || VAGUE_WORDS.has(expectedText)) return 0;
  if (expectedText.endsWith('ly')) return 1;
  // A word that follows a determiner and ends its phrase is usually a noun.
  const followsDeterminer = tokens
    .slice(Math.max(0, startIndex - 2), startIndex)
    .some(({ word }) => DETERMINERS.has(word.toLowerCase()));
  const endsPhrase =
    tokens[startIndex]?.suffix !== '' || isFunctionWord(tokens[startIndex + 1]?.word ?? '');
  const isLongWord = expectedText.length >= MIN_LONG_WORD_LENGTH;
  return 2 + [followsDeterminer, endsPhrase, isLongWord].filter(Boolean).length;
}

/** Rates how much a blank resembles an exam answer. Zero marks one that must not be asked. */
export function scoreGap(blank: BlankCandidate, tokens: readonly WordToken[]): number {
  const { wordClass, expectedText, startIndex } = blank;
  if (SYMBOL_PATTERN.test(tokens[startIndex]?.prefix ?? '')) return 0;
  if (wordClass === 'number') return isQuantity(expectedText) ? NUMBER_OR_DATE_SCORE : 0;
  if (wordClass !== 'content') return 0;
  return isCalendarWord(expectedText) ? NUMBER_OR_DATE_SCORE : scoreContentWord(blank, tokens);
}
