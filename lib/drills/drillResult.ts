import * as v from 'valibot';

import { idSchema, textSchema, timestampSchema, wholeNumberSchema } from '@/lib/fieldSchemas';

import { ERROR_TYPES } from './errorTypes';

export const drillResultSchema = v.pipe(
  v.object({
    id: idSchema,
    videoId: idSchema,
    lineIndex: wholeNumberSchema,
    lineStartMs: wholeNumberSchema,
    lineText: textSchema,
    type: v.picklist(['listen', 'speak']),
    correct: wholeNumberSchema,
    /** Counts blanks for Listen and words for Speak. */
    total: wholeNumberSchema,
    /** One element per wrong answer of a Listen drill. */
    errorTypes: v.array(v.picklist(ERROR_TYPES)),
    /** What each wrong answer of a Listen drill should have been. */
    missedAnswers: v.optional(v.array(textSchema)),
    at: timestampSchema,
  }),
  v.check(({ correct, total }) => correct <= total, 'correct must not exceed total'),
);

export type DrillResult = v.InferOutput<typeof drillResultSchema>;

export type DrillScore = Pick<DrillResult, 'type' | 'correct' | 'total' | 'errorTypes'>;
