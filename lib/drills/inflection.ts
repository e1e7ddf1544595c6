import irregularVerbs from 'english-verbs-irregular/dist/verbs.json';
import { plural, singular } from 'pluralize';

import { normalizeText } from '@/lib/text/normalize';
import { splitWords } from '@/lib/text/tokenize';

import { convertToUsSpelling } from './spelling';
import { isContraction, isFunctionWord } from './wordClasses';

const IRREGULAR_BASES = new Map([
  ...Object.entries(irregularVerbs).flatMap(([base, forms]) =>
    forms.flat().map((form) => [form, base] as const),
  ),
  ...Object.entries({ am: 'be', is: 'be', are: 'be', being: 'be' }),
  ...Object.entries({ has: 'have', having: 'have', does: 'do', dying: 'die', lying: 'lie' }),
]);
/** Common verbs that are seldom nouns, so that their final -s is no plural. */
const UNAMBIGUOUS_VERBS = new Set(
  splitWords(`
    accept achieve add affect agree allow appear apply argue arrive ask attract avoid become begin
    believe belong bring build buy carry choose come connect consider contain continue create decide
    depend describe determine develop discuss earn eat employ enable encourage enjoy ensure exist
    expect explain feel find follow forget get give go grow happen hear improve include indicate
    introduce involve keep know learn listen live lose make meet occur pay prefer prevent produce
    protect prove provide put read receive recommend reduce reflect rely remain remember represent
    require reveal say see seem sell send serve sing sit speak spend suggest take teach tell tend
    think try understand vary want write
  `),
);
const SUBJECT_PRONOUNS = new Set(splitWords('i he she it we they who'));
const NON_PLURAL_PATTERN =
  /(ous|ics|wards|^always|^sometimes|^perhaps|^whereas|^besides|^thus|^plus)$/;
const NON_VERB_PATTERN = /(thing|eed|^morning|^evening|^hundred)$/;

/** Lists a term with each word that it may be an inflection of. Some are not real words. */
export function listBaseForms(term: string): string[] {
  const bases = [term, IRREGULAR_BASES.get(term) ?? term];
  if (isFunctionWord(term)) return bases;
  const [, stem] = /^(.*[aeiouy].*)(?:ed|ing)$/.exec(term) ?? [];
  if (stem === undefined) return [...bases, singular(term), term.replace(/ves$/, 've')];
  // walked, lived, stopped and studied
  return [...bases, stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y')];
}

function canBeNoun(term: string): boolean {
  return !isFunctionWord(term) && !isContraction(term) && !UNAMBIGUOUS_VERBS.has(singular(term));
}

export function areFormsOfOneNoun(firstTerm: string, secondTerm: string): boolean {
  if (!canBeNoun(firstTerm) || !canBeNoun(secondTerm)) return false;
  // Each direction has gaps: the package's singular of `cookies` is `cooky`.
  return [singular, plural].some(
    (inflect) =>
      convertToUsSpelling(inflect(firstTerm)) === convertToUsSpelling(inflect(secondTerm)),
  );
}

export function areFormsOfOneVerb(firstTerm: string, secondTerm: string): boolean {
  const terms = [firstTerm, secondTerm];
  // `stoped` for `stopped` has the right ending.
  if (['ed', 'ing', 's'].some((ending) => terms.every((term) => term.endsWith(ending))))
    return false;
  const secondBases = listBaseForms(secondTerm);
  return listBaseForms(firstTerm).some((base) => secondBases.includes(base));
}

/** The word after a subject pronoun is a verb, even where it looks like a plural: `she works`. */
export function isSubjectPronoun(word: string): boolean {
  return SUBJECT_PRONOUNS.has(normalizeText(word));
}

export function isPluralNoun(term: string): boolean {
  return canBeNoun(term) && singular(term) !== term && !NON_PLURAL_PATTERN.test(term);
}

export function isInflectedVerb(term: string): boolean {
  if (isFunctionWord(term) || NON_VERB_PATTERN.test(term)) return false;
  if (term.endsWith('s')) return UNAMBIGUOUS_VERBS.has(singular(term));
  return !isPluralNoun(term) && listBaseForms(term).some((base) => base !== term);
}
