export const ERROR_TYPES = [
  'plural',
  'verbEnding',
  'spelling',
  'number',
  'omission',
  'substitution',
] as const;

/** Why an answer lost its mark. */
export type ErrorType = (typeof ERROR_TYPES)[number];

export const ERROR_ADVICE: Record<ErrorType, { label: string; title: string; tip: string }> = {
  plural: {
    label: 'Plurals',
    title: 'Listen for the final -s',
    tip: 'In the test, mixing up singular and plural loses the mark.',
  },
  verbEnding: {
    label: 'Verb endings',
    title: 'Check the form of the verb',
    tip: 'Endings such as -ed, -ing and -s are quiet, so let the grammar guide you.',
  },
  spelling: {
    label: 'Spelling',
    title: 'Check your spelling',
    tip: 'UK and US spellings both count, but one wrong letter loses the mark.',
  },
  number: {
    label: 'Numbers',
    title: 'Listen to the whole number',
    tip: 'Note each digit and any unit, and use the stress to tell fifTEEN from FIFty.',
  },
  omission: {
    label: 'Missed words',
    title: 'Never leave a gap',
    tip: 'A wrong answer costs nothing extra in the test, so always write your best guess.',
  },
  substitution: {
    label: 'Different words',
    title: 'That was a different word',
    tip: 'Replay the line, and notice how the word joins its neighbours.',
  },
};

/** Lists the types that occur, most frequent first. */
export function countErrorTypes(
  errorTypes: readonly ErrorType[],
): { errorType: ErrorType; count: number }[] {
  return [...new Set(errorTypes)]
    .map((errorType) => ({
      errorType,
      count: errorTypes.filter((type) => type === errorType).length,
    }))
    .sort((first, second) => second.count - first.count);
}
