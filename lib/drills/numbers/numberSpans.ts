import { toOrdinal } from 'number-to-words';
import { singular } from 'pluralize';

import { listDateForms, listTimeForms, MONTH_NAMES } from './datesAndTimes';
import { CARDINAL_VALUES, CARDINALS_BY_ORDINAL, DIGIT_VALUES } from './numberWords';
import {
  parseAmount,
  parseCardinal,
  parseDigitString,
  parseNumberPair,
  parseOrdinalWords,
} from './parseNumber';
import { listModifierForms, listQuantityForms, UNIT_TERMS } from './quantities';

/** Fits a card number that is read digit by digit, and a spelled number below a billion. */
const MAX_SPAN_LENGTH = 20;
const MIN_DIGIT_STRING_LENGTH = 3;
const NUMBER_WORDS = [...CARDINAL_VALUES.keys(), ...CARDINALS_BY_ORDINAL.keys(), 'quarter'];
/** Frequent words that form no number without another term. */
const LINKING_TERMS = ['a', 'and', 'of', 'the', 'to'];
const NUMBER_TERMS = new Set([
  ...NUMBER_WORDS.flatMap((word) => [word, `${word.replace(/y$/, 'ie')}s`]),
  ...DIGIT_VALUES.keys(),
  ...UNIT_TERMS,
  ...MONTH_NAMES,
  ...LINKING_TERMS,
  ..."point half double triple treble k bn per past minute minutes o'clock".split(' '),
]);

export interface NumberSpan {
  /** The index after the span's last term. */
  endIndex: number;
  /** One canonical form per reading: `nine thirty` is both `9:30` and `930`. */
  forms: string[];
}

/** `one five` is not 15 and `10-15` is not 1015, but longer groups are a code or phone number. */
function listDigitStringForms(phrase: string): string[] {
  const digits = parseDigitString(phrase);
  // Alone, `oh` is an exclamation.
  if (digits === null || /^oh?$/.test(phrase)) return [];
  const isLong = digits.length >= MIN_DIGIT_STRING_LENGTH && !/^\d\d? \d\d?$/.test(phrase);
  return isLong || digits.startsWith('0') || phrase.startsWith('double') ? [digits] : [];
}

function listPlainForms(phrase: string): string[] {
  const spokenPair = /\d/.test(phrase) ? null : parseNumberPair(phrase);
  const value = parseAmount(phrase) ?? spokenPair?.join('');
  return value === undefined ? [] : [String(value)];
}

function listOrdinalForms(phrase: string): string[] {
  if (/^[\d,]+(st|nd|rd|th)$/.test(phrase)) return [phrase.replaceAll(',', '')];
  const value = parseOrdinalWords(phrase);
  return value === null ? [] : [toOrdinal(value)];
}

function listDecadeForms(phrase: string): string[] {
  if (/^\d+0s$/.test(phrase)) return [phrase];
  if (!/(ties| tens| hundreds| thousands)$/.test(phrase)) return [];
  return listPlainForms(phrase.replace(/\w+$/, singular)).map((year) => `${year}s`);
}

function listFractionForms(phrase: string): string[] {
  if (/^\d+\/\d+$/.test(phrase)) return [phrase];
  const [, numeratorWord = '', part = '', ending] = /^(\w+) (\w+?)(s?)$/.exec(phrase) ?? [];
  const numerator = numeratorWord === 'a' ? 1 : parseCardinal(numeratorWord);
  const denominator = parseOrdinalWords(
    part.replace('half', 'second').replace('quarter', 'fourth'),
  );
  if (numerator === null || denominator === null || part === 'second') return [];
  return ending === (numerator === 1 ? '' : 's') ? [`${numerator}/${denominator}`] : [];
}

const FORM_READERS = [
  listPlainForms,
  listDigitStringForms,
  listOrdinalForms,
  listDecadeForms,
  listFractionForms,
  listQuantityForms,
  listTimeForms,
  listDateForms,
];

/** Lists every number that starts at `startIndex`, shortest first. */
export function findNumberSpans(terms: readonly string[], startIndex: number): NumberSpan[] {
  const spans: NumberSpan[] = [];
  const spanTerms: string[] = [];
  for (const term of terms.slice(startIndex, startIndex + MAX_SPAN_LENGTH)) {
    if (!NUMBER_TERMS.has(term) && !/^\d/.test(term)) break;
    spanTerms.push(term);
    if (spanTerms.every((spanTerm) => LINKING_TERMS.includes(spanTerm))) continue;
    const phrase = spanTerms.join(' ');
    const forms = FORM_READERS.flatMap((listForms) => listForms(phrase));
    const endIndex = startIndex + spanTerms.length;
    if (endIndex < terms.length) forms.push(...listModifierForms(phrase));
    if (forms.length > 0) spans.push({ endIndex, forms });
  }
  return spans;
}

export function containsNumber(terms: readonly string[]): boolean {
  return terms.some((term, index) => /\d/.test(term) || findNumberSpans(terms, index).length > 0);
}
