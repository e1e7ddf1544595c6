/** The Hebrew and Arabic blocks, with their presentation forms. */
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** Equal keys mean equal meanings. Accents count: Vietnamese `ma` and `má` are different words. */
export function getMeaningKey(meaning: string): string {
  return meaning.normalize().toLowerCase().replace(/\.$/, '');
}

export function isSameMeaning(first: string, second: string): boolean {
  return getMeaningKey(first) === getMeaningKey(second);
}

/** A saved meaning has no language code, so its first letter decides. */
export function getWritingDirection(meaning: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_START_PATTERN.test(meaning) ? 'rtl' : 'ltr';
}
