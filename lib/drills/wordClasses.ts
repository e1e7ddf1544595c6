import { normalizeText } from '@/lib/text/normalize';
import { splitWords, type WordToken } from '@/lib/text/tokenize';

import { MONTH_NAMES } from './numbers/datesAndTimes';

const FUNCTION_WORDS = new Set(
  splitWords(`
    a an the this that these those some any each every all both either neither no such another
    other much many more most few less own same
    i me my mine you your yours he him his she her hers it its we us our ours they them their theirs
    myself yourself himself herself itself ourselves themselves
    who whom whose which what when where why how there here
    am is are was were be been being do does did have has had having
    can cannot could may might must shall should will would
    about above across after against along among around as at before behind below between by down
    during for from in into like of off on onto out over per since through to towards under until up
    upon with within without
    and but or nor so yet if because although though while whether than then unless
    not very too also just only even still quite really now well
    yes yeah ok okay oh ah uh um er hmm gonna wanna
  `),
);
const CALENDAR_WORDS = new Set([
  ...MONTH_NAMES,
  ...splitWords('monday tuesday wednesday thursday friday saturday sunday'),
]);
const TITLE_PATTERN = /^(Mr|Mrs|Ms|Dr|Prof|St)$/;

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(normalizeText(word));
}

/** A possessive counts too: it sounds like a plural, so it is as unfair a blank. */
export function isContraction(word: string): boolean {
  return normalizeText(word).includes("'");
}

export function isCalendarWord(word: string): boolean {
  return CALENDAR_WORDS.has(normalizeText(word).replace(/s$/, ''));
}

export function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word) && !isCalendarWord(word);
}

/** A capital letter shows a name only inside a sentence. */
export function isName({ word, prefix }: WordToken, previousToken?: WordToken): boolean {
  if (!isCapitalized(word) || isFunctionWord(word)) return false;
  if (TITLE_PATTERN.test(word) || TITLE_PATTERN.test(previousToken?.word ?? '')) return true;
  return previousToken !== undefined && !/[.!?:"“]/.test(previousToken.suffix + prefix);
}
