import {
  CARDINAL_VALUES,
  CARDINALS_BY_ORDINAL,
  DIGIT_VALUES,
  SCALE_VALUES,
  spellCardinal,
} from './numberWords';

// Each parser takes terms joined by spaces, and returns null unless the whole phrase matches.

const SCALE = `(?:${[...SCALE_VALUES.keys()].join('|')})`;
const IMPLICIT_ONE_PATTERN = new RegExp(`^(?:a )?(?=${SCALE}\\b)`);
const OPTIONAL_AND_PATTERN = new RegExp(`(?<=${SCALE}) and(?= )`, 'g');
const SCALED_AMOUNT_PATTERN = new RegExp(`^(.+) (${SCALE})$`);
const NUMERAL_PATTERN = /^(0|[1-9]\d{0,14}|[1-9]\d{0,2}(,\d{2,3}){0,3},\d{3})(\.\d+)?$/;

function sumNumberWords(words: string[]): number {
  let total = 0;
  let group = 0;
  for (const word of words) {
    const value = CARDINAL_VALUES.get(word) ?? NaN;
    if (value > 100) {
      total += group * value;
      group = 0;
    } else {
      group = value === 100 ? group * value : group + value;
    }
  }
  return total + group;
}

/** Parses `1,500`, `3.5`, `a hundred and five` or `fifteen hundred`. */
export function parseCardinal(phrase: string): number | null {
  if (NUMERAL_PATTERN.test(phrase)) return Number(phrase.replaceAll(',', ''));
  const words = phrase.replace(IMPLICIT_ONE_PATTERN, 'one ').replace(OPTIONAL_AND_PATTERN, '');
  const value = sumNumberWords(words.split(' '));
  if (!Number.isSafeInteger(value)) return null;

  // Spelling the sum again rejects a sequence that is not one number, such as `five six`.
  const spellings = [spellCardinal(value)];
  if (value > 1000 && value < 10_000) {
    const hundreds = `${spellCardinal(Math.floor(value / 100))} hundred`;
    spellings.push(value % 100 === 0 ? hundreds : `${hundreds} ${spellCardinal(value % 100)}`);
  }
  return spellings.includes(words) ? value : null;
}

/** Parses `twenty first`. */
export function parseOrdinalWords(phrase: string): number | null {
  const words = phrase.split(' ');
  const lastCardinal = CARDINALS_BY_ORDINAL.get(words.pop() ?? '');
  return lastCardinal === undefined ? null : parseCardinal([...words, lastCardinal].join(' '));
}

/** Parses `020 7946` or `oh double seven`. The result is text, to keep leading zeros. */
export function parseDigitString(phrase: string): string | null {
  if (/^\d[\d ]*$/.test(phrase)) return phrase.replaceAll(' ', '');
  const digits = phrase
    .replace(/\bdouble (\w+)/g, '$1 $1')
    .replace(/\b(?:triple|treble) (\w+)/g, '$1 $1 $1')
    .split(' ')
    .map((word) => DIGIT_VALUES.get(word));
  return digits.includes(undefined) ? null : digits.join('');
}

function parseDecimal(phrase: string): number | null {
  const [, halvedPhrase] = /^(.+) and a half$/.exec(phrase) ?? [];
  if (halvedPhrase) return parseDecimal(`${halvedPhrase} point five`);

  const [, integerPhrase = '0', fractionPhrase] = /^(?:(.+) )?point (.+)$/.exec(phrase) ?? [];
  if (fractionPhrase === undefined) return parseCardinal(phrase);
  const integer = DIGIT_VALUES.get(integerPhrase) ?? parseCardinal(integerPhrase);
  const fraction = parseDigitString(fractionPhrase) ?? parseTwoDigits(fractionPhrase);
  return integer === null || fraction === null ? null : parseCardinal(`${integer}.${fraction}`);
}

/** Parses a cardinal, `three point five`, `two and a half`, `2.5 million` or `half a million`. */
export function parseAmount(phrase: string): number | null {
  const decimal = parseDecimal(phrase);
  if (decimal !== null) return decimal;

  const [, factorPhrase = '', scaleWord = ''] = SCALED_AMOUNT_PATTERN.exec(phrase) ?? [];
  const scale = SCALE_VALUES.get(scaleWord);
  const factor = factorPhrase === 'half a' ? 0.5 : parseDecimal(factorPhrase);
  if (scale === undefined || factor === null || factor >= Math.min(scale, 1000)) return null;
  return Math.round(factor * scale);
}

/** Parses `oh five` or `ninety eight`. */
function parseTwoDigits(phrase: string): string | null {
  const digits = parseDigitString(phrase);
  const text = digits?.startsWith('0') ? digits : String(parseCardinal(phrase));
  return /^\d\d$/.test(text) ? text : null;
}

/** Parses the two halves of a spoken year, clock time or price, such as `nineteen oh five`. */
export function parseNumberPair(phrase: string): [string, string] | null {
  const words = phrase.split(' ');
  for (const splitIndex of [1, 2]) {
    const firstHalf = String(parseCardinal(words.slice(0, splitIndex).join(' ')));
    const secondHalf = parseTwoDigits(words.slice(splitIndex).join(' '));
    if (/^[1-9]\d?$/.test(firstHalf) && secondHalf !== null) return [firstHalf, secondHalf];
  }
  return null;
}
