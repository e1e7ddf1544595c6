import { plural } from 'pluralize';

import { parseAmount, parseCardinal, parseNumberPair } from './parseNumber';

/** The symbol of each currency that has hundredths, and the words for them. */
const MINOR_UNITS = new Map([
  ['£', ['p', 'pence', 'penny']],
  ['$', ['¢', 'cent', 'cents']],
  ['€', ['cent', 'cents']],
]);
const COUNTABLE_UNITS = Object.entries({
  pound: '£',
  dollar: '$',
  euro: '€',
  rupee: '₹',
  kilometer: 'km',
  meter: 'm',
  centimeter: 'cm',
  millimeter: 'mm',
  kilogram: 'kg',
  gram: 'g',
  milliliter: 'ml',
});
const INVARIANT_UNITS = Object.entries({
  percent: '%',
  euro: '€',
  yen: '¥',
  yuan: '¥',
  won: '₩',
  dong: '₫',
  baht: '฿',
});
const SCALE_ABBREVIATIONS = new Map(Object.entries({ k: 'thousand', m: 'million', bn: 'billion' }));
const SYMBOL_ENTRIES = [...COUNTABLE_UNITS, ...INVARIANT_UNITS].map(
  ([, symbol]) => [symbol, symbol] as const,
);
const SINGULAR_SYMBOLS = new Map([...SYMBOL_ENTRIES, ...INVARIANT_UNITS, ...COUNTABLE_UNITS]);
const PLURAL_SYMBOLS = new Map([
  ...SYMBOL_ENTRIES,
  ...INVARIANT_UNITS,
  ...COUNTABLE_UNITS.map(([name, symbol]) => [plural(name), symbol] as const),
]);

export const UNIT_TERMS = [
  ...SINGULAR_SYMBOLS.keys(),
  ...PLURAL_SYMBOLS.keys(),
  ...[...MINOR_UNITS.values()].flat(),
];

interface Quantity {
  amount: number;
  symbol: string;
}

/** Parses `£ 25`, `a dollar` or `ten per cent`. `25 pound` is rejected, as endings must be exact. */
function parseQuantity(phrase: string, { isModifier = false } = {}): Quantity | null {
  const terms = phrase
    .replace(/(?<=^\p{Sc} \S+ )\w+$/u, (term) => SCALE_ABBREVIATIONS.get(term) ?? term)
    .replace(/^(\p{Sc}) (.+)$/u, '$2 $1')
    .replace(/^a (?=pound$|dollar$|euro$)/, 'one ')
    .replace(/ per cent$/, ' percent')
    .split(' ');
  const unit = terms.pop() ?? '';
  const amount = parseAmount(terms.join(' '));
  const symbol = (amount === 1 || isModifier ? SINGULAR_SYMBOLS : PLURAL_SYMBOLS).get(unit);
  return amount === null || symbol === undefined ? null : { amount, symbol };
}

/** Parses `fifty pence`, `three pounds fifty` or `three pounds and fifty pence` in one currency. */
function parseMinorUnitCount(phrase: string, symbol: string, minorUnits: string[]): number | null {
  const terms = phrase.split(' ');
  if (minorUnits.includes(terms.at(-1) ?? '')) {
    terms.pop();
    const count = parseCardinal(terms.join(' '));
    if (count !== null) return count;
  }
  const splitIndex = terms.findLastIndex((term) => UNIT_TERMS.includes(term)) + 1;
  const major = parseQuantity(terms.slice(0, splitIndex).join(' '));
  const count = parseCardinal(terms.slice(splitIndex).join(' ').replace(/^and /, ''));
  if (major?.symbol !== symbol || count === null || count >= 100) return null;
  return major.amount * 100 + count;
}

/** Before a noun, a unit is singular: `a ten pound note` is `a £10 note`. */
export function listModifierForms(phrase: string): string[] {
  const quantity = parseQuantity(phrase, { isModifier: true });
  return quantity ? [`${quantity.amount}-${quantity.symbol}`] : [];
}

/** Lists a price, percentage or measure as `<amount> <symbol>`, once per currency that fits. */
export function listQuantityForms(phrase: string): string[] {
  if (/^per ?cent$/.test(phrase)) return ['%'];
  const quantity = parseQuantity(phrase);
  if (quantity) return [`${quantity.amount} ${quantity.symbol}`];

  const pair = parseNumberPair(phrase);
  return [...MINOR_UNITS].flatMap(([symbol, minorUnits]) => {
    const count = pair ? Number(pair.join('')) : parseMinorUnitCount(phrase, symbol, minorUnits);
    return count === null ? [] : [`${count / 100} ${symbol}`];
  });
}
