import * as v from 'valibot';

import { idSchema, timestampSchema, wholeNumberSchema } from '@/lib/fieldSchemas';

export const watchEntrySchema = v.object({
  videoId: idSchema,
  positionMs: wholeNumberSchema,
  /** The furthest point that the learner has reached. */
  watchedFraction: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  watchedAt: timestampSchema,
});

export type WatchEntry = v.InferOutput<typeof watchEntrySchema>;
