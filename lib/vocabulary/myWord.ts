import { S_MAX, S_MIN } from 'ts-fsrs';
import * as v from 'valibot';

import {
  idSchema,
  localDateSchema,
  requiredTextSchema,
  textSchema,
  timestampSchema,
  wholeNumberSchema,
} from '@/lib/fieldSchemas';
import { formatLocalDate } from '@/lib/localDate';

export const WORD_BOXES = ['learning', 'reviewing', 'mastered'] as const;

export type WordBox = (typeof WORD_BOXES)[number];

const wordDraftSchema = v.object({
  word: requiredTextSchema,
  /** In the learner's language, or in English when there was no translation. */
  meaning: requiredTextSchema,
  meaningEn: v.nullable(textSchema),
  sourceVideoId: v.nullable(idSchema),
  sourceLineStartMs: v.nullable(wholeNumberSchema),
  sourceLineText: v.nullable(textSchema),
  /** The word as the source line has it: `transformed` for `transform`. */
  sourceForm: v.nullable(textSchema),
});

export const myWordSchema = v.object({
  ...wordDraftSchema.entries,
  id: idSchema,
  box: v.picklist(WORD_BOXES),
  correctStreak: wholeNumberSchema,
  /** `stability` and `difficulty` are the FSRS memory state, null until the first answer. */
  stability: v.nullable(v.pipe(v.number(), v.minValue(S_MIN), v.maxValue(S_MAX))),
  difficulty: v.nullable(v.pipe(v.number(), v.minValue(1), v.maxValue(10))),
  /** The local calendar day of the next review. */
  dueDate: localDateSchema,
  lastSeenAt: timestampSchema,
  createdAt: timestampSchema,
  /** The time of the last answer or edit. */
  updatedAt: timestampSchema,
});

/** What the learner saves. The source line is kept by time and text, which survive renumbering. */
export type WordDraft = v.InferOutput<typeof wordDraftSchema>;
export type MyWord = v.InferOutput<typeof myWordSchema>;

export const EMPTY_WORD_DRAFT: WordDraft = {
  word: '',
  meaning: '',
  meaningEn: null,
  sourceVideoId: null,
  sourceLineStartMs: null,
  sourceLineText: null,
  sourceForm: null,
};

export function createMyWord(draft: WordDraft, id: string, now: Date): MyWord {
  const createdAt = now.toISOString();
  return {
    ...draft,
    id,
    box: 'learning',
    correctStreak: 0,
    stability: null,
    difficulty: null,
    dueDate: formatLocalDate(now),
    lastSeenAt: createdAt,
    createdAt,
    updatedAt: createdAt,
  };
}
