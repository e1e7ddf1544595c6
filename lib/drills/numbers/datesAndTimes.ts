import { parseCardinal, parseNumberPair, parseOrdinalWords } from './parseNumber';

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const MONTH = `(${MONTH_NAMES.join('|')})`;
const DAY_FIRST_PATTERN = new RegExp(`^(.+?) (?:of )?${MONTH}$`);
const MONTH_FIRST_PATTERN = new RegExp(`^${MONTH} (?:the )?(.+)$`);
const RELATIVE_TIME_PATTERN = /^(?:a (?=quarter))?(.+?)( minutes?)? (past|to) (.+)$/;
const NAMED_MINUTES = new Map([
  ['quarter', 15],
  ['half', 30],
]);

/** Lists `3 may`, `may 3rd` and `third of may` as `may 3`. */
export function listDateForms(phrase: string): string[] {
  const monthFirstPhrase = phrase.replace(DAY_FIRST_PATTERN, '$2 $1');
  const [, month, dayPhrase] = MONTH_FIRST_PATTERN.exec(monthFirstPhrase) ?? [];
  if (dayPhrase === undefined) return [];
  const isNumeral = /^\d\d?(st|nd|rd|th)?$/.test(dayPhrase);
  const day = isNumeral ? parseInt(dayPhrase, 10) : parseOrdinalWords(dayPhrase);
  return day !== null && day <= 31 ? [`${month} ${day}`] : [];
}

function listRelativeTimeForms(phrase: string): string[] {
  const [, offsetPhrase = '', minutesUnit, direction, hourPhrase = ''] =
    RELATIVE_TIME_PATTERN.exec(phrase) ?? [];
  const offset = NAMED_MINUTES.get(offsetPhrase) ?? parseCardinal(offsetPhrase);
  const hour = parseCardinal(hourPhrase);
  if (!offset || !hour || offset > 30 || hour > 12) return [];
  if (direction === 'past') return [`${hour}:${String(offset).padStart(2, '0')}`];
  // `two to three` is a range.
  if (offset % 5 !== 0 && !minutesUnit) return [];
  return [`${hour === 1 ? 12 : hour - 1}:${60 - offset}`];
}

/** Lists `09.30`, `nine thirty` and `half past nine` as `9:30`. */
export function listTimeForms(phrase: string): string[] {
  const [, hour, minutes] = /^0?(\d\d?)[:.]([0-5]\d)$/.exec(phrase) ?? [];
  // Recognizers write the `nine` of `at nine` as `9:00`.
  if (hour) return minutes === '00' ? [`${hour}:00`, hour] : [`${hour}:${minutes}`];

  if (phrase.endsWith(" o'clock")) {
    const wholeHour = parseCardinal(phrase.replace(/(:00)? o'clock$/, ''));
    return wholeHour === null ? [] : [`${wholeHour}:00`];
  }
  const pair = parseNumberPair(phrase);
  return pair ? [pair.join(':')] : listRelativeTimeForms(phrase);
}
