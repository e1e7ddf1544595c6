import * as v from 'valibot';

import { ERROR_TYPES } from './errorTypes';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const drillResultSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    videoId: v.pipe(v.string(), v.nonEmpty()),
    lineIndex: countSchema,
    lineStartMs: countSchema,
    lineText: v.string(),
    type: v.picklist(['listen', 'speak']),
    correct: countSchema,
    /** Counts blanks for Listen and words for Speak. */
    total: countSchema,
    /** One element per wrong answer of a Listen drill. */
    errorTypes: v.array(v.picklist(ERROR_TYPES)),
    at: v.pipe(v.string(), v.isoTimestamp()),
    /** The phone's calendar day at that time. */
    localDate: v.pipe(v.string(), v.isoDate()),
  }),
  v.check(({ correct, total }) => correct <= total, 'correct must not exceed total'),
);

export type DrillResult = v.InferOutput<typeof drillResultSchema>;

export type DrillScore = Pick<DrillResult, 'type' | 'correct' | 'total' | 'errorTypes'>;
