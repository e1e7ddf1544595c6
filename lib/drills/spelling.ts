import spellingList from 'american-english';

/** The list pairs these with a different word, or with a spelling that examiners reject. */
const FALSE_PAIR_PATTERN = /^(philtres?|groynes?|tonnes?|flier|gaug\w+|(mini)?buses|gases)$/;
const ENDING_PATTERN = /(s|ed|ing|ly)$/;
const ADDITIONAL_SPELLINGS = new Map(
  Object.entries({
    acknowledgement: 'acknowledgment',
    adviser: 'advisor',
    benefitted: 'benefited',
    burnt: 'burned',
    centring: 'centering',
    chilli: 'chili',
    doughnut: 'donut',
    dreamt: 'dreamed',
    enrolment: 'enrollment',
    focussed: 'focused',
    focussing: 'focusing',
    gaol: 'jail',
    initialisation: 'initialization',
    learnt: 'learned',
    liquorice: 'licorice',
    maths: 'math',
    misspelt: 'misspelled',
    mr: 'mister',
    mum: 'mom',
    ok: 'okay',
    optimisation: 'optimization',
    skilful: 'skillful',
    skilfully: 'skillfully',
    smelt: 'smelled',
    speciality: 'specialty',
    specialities: 'specialties',
    spelt: 'spelled',
    spilt: 'spilled',
    spoilt: 'spoiled',
    whisky: 'whiskey',
    wilful: 'willful',
    wilfully: 'willfully',
  }),
);
/** These US spellings are also other, commoner words: a `check` is seldom a `cheque`. */
const AMBIGUOUS_US_SPELLINGS = new Map(
  Object.entries({
    cheque: 'check',
    cheques: 'checks',
    draught: 'draft',
    draughts: 'drafts',
    kerb: 'curb',
    kerbs: 'curbs',
    storey: 'story',
    storeys: 'stories',
  }),
);

function findUsSpelling(term: string): string | undefined {
  if (ADDITIONAL_SPELLINGS.has(term)) return ADDITIONAL_SPELLINGS.get(term);
  // The package looks words up in a plain object, which inherits `constructor`.
  if (!spellingList.hasUSDifference(term) || term in Object.prototype) return undefined;
  if (FALSE_PAIR_PATTERN.test(term) || AMBIGUOUS_US_SPELLINGS.has(term)) return undefined;
  const usSpelling = spellingList.toUS(term).trim();
  // A few listed pairs differ in inflection, such as `snowploughs` and `snowplow`.
  const hasSameEnding = ENDING_PATTERN.exec(term)?.[0] === ENDING_PATTERN.exec(usSpelling)?.[0];
  return hasSameEnding ? usSpelling : undefined;
}

/** Takes a lower-case term. A plural or possessive follows the spelling of its stem. */
export function convertToUsSpelling(term: string): string {
  const stem = term.replace(/'?s$/, '');
  return findUsSpelling(term) ?? (findUsSpelling(stem) ?? stem) + term.slice(stem.length);
}

/** Takes the terms of `splitTerms`, which are in US spelling already. */
export function isAcceptedTerm(expectedTerm: string, actualTerm: string): boolean {
  return expectedTerm === actualTerm || AMBIGUOUS_US_SPELLINGS.get(expectedTerm) === actualTerm;
}
