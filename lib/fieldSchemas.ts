// The field types that stored records share. A restored backup is validated against them.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { removeNulCharacters } from '@/lib/text/sanitize';

export const textSchema = v.pipe(v.string(), v.transform(removeNulCharacters));
export const requiredTextSchema = v.pipe(textSchema, v.trim(), v.nonEmpty());
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));
export const wholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** `yyyy-MM-dd` */
export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => isValid(parseISO(text))),
);

/** Converted to UTC, so that timestamps compare as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);
