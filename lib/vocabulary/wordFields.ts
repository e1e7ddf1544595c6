import * as v from 'valibot';

import { splitWords } from '@/lib/text/tokenize';

export const MAX_WORD_LENGTH = 60;
export const MAX_MEANING_LENGTH = 300;

const singleLineSchema = v.pipe(
  v.string(),
  v.normalize(),
  v.transform((text) => text.replace(/\s+/g, ' ')),
  v.trim(),
);
const meaningSchema = v.pipe(
  singleLineSchema,
  v.maxLength(MAX_MEANING_LENGTH, `A meaning can have up to ${MAX_MEANING_LENGTH} characters.`),
);

/** The fields that the learner types. */
export const wordFieldsSchema = v.object({
  word: v.pipe(
    singleLineSchema,
    v.check((text) => splitWords(text).length > 0, 'Type a word or phrase.'),
    v.maxLength(MAX_WORD_LENGTH, `A word can have up to ${MAX_WORD_LENGTH} characters.`),
  ),
  meaning: v.pipe(meaningSchema, v.nonEmpty('Type a meaning, in any language.')),
  meaningEn: v.pipe(
    meaningSchema,
    v.transform((text) => text || null),
  ),
});

export type WordFieldTexts = v.InferInput<typeof wordFieldsSchema>;
export type WordEdit = v.InferOutput<typeof wordFieldsSchema> & { id: string };
