import * as v from 'valibot';

import { localDateSchema } from '@/lib/fieldSchemas';

export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5] as const;
export const TARGET_BANDS = [5, 5.5, 6, 6.5, 7, 7.5, 8, 8.5] as const;
export const DAILY_MINUTE_OPTIONS = [5, 10, 15, 30, 45] as const;

export const settingsSchema = v.object({
  /** Null until the learner chooses; the device language applies meanwhile. */
  targetLang: v.optional(
    v.nullable(v.pipe(v.string(), v.regex(/^[a-z]{2,3}(-[A-Za-z]+)?$/))),
    null,
  ),
  fontSize: v.optional(v.picklist(['s', 'm', 'l']), 'm'),
  adsRemoved: v.optional(v.boolean(), false),
  playbackRate: v.optional(v.picklist(PLAYBACK_RATES), 1),
  pausesAfterLine: v.optional(v.boolean(), false),
  hidesSubtitles: v.optional(v.boolean(), false),
  showsTranslations: v.optional(v.boolean(), false),
  listenMode: v.optional(v.picklist(['blanks', 'dictation']), 'blanks'),
  targetBand: v.optional(v.nullable(v.picklist(TARGET_BANDS)), null),
  examDate: v.optional(v.nullable(localDateSchema), null),
  dailyMinutes: v.optional(v.picklist(DAILY_MINUTE_OPTIONS), 10),
  reminderTime: v.optional(v.nullable(v.object({ hour: v.number(), minute: v.number() })), null),
  hasAcceptedTerms: v.optional(v.boolean(), false),
  hasSeenWordHint: v.optional(v.boolean(), false),
  hasSeenCaptionsHint: v.optional(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
