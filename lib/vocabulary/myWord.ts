import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { S_MAX, S_MIN } from 'ts-fsrs';
import * as v from 'valibot';

import { formatLocalDate } from '@/lib/localDate';

export const WORD_BOXES = ['learning', 'reviewing', 'mastered'] as const;

export type WordBox = (typeof WORD_BOXES)[number];

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const wholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const calendarCheck = v.check((text: string) => isValid(parseISO(text)));
const localDateSchema = v.pipe(v.string(), v.isoDate(), calendarCheck);
const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), calendarCheck);

const wordDraftSchema = v.object({
  word: textSchema,
  /** In the learner's language, or in English when there was no translation. */
  meaning: textSchema,
  meaningEn: v.nullable(v.string()),
  sourceVideoId: v.nullable(v.string()),
  sourceLineStartMs: v.nullable(wholeNumberSchema),
  sourceLineText: v.nullable(v.string()),
  /** The word as the source line has it: `transformed` for `transform`. */
  sourceForm: v.nullable(v.string()),
});

export const myWordSchema = v.object({
  ...wordDraftSchema.entries,
  id: textSchema,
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

/** The answers given in all games on one local calendar day. */
export const wordAnswerTotalSchema = v.object({
  localDate: localDateSchema,
  answerCount: wholeNumberSchema,
  correctCount: wholeNumberSchema,
});

/** What the learner saves. The source line is kept by time and text, which survive renumbering. */
export type WordDraft = v.InferOutput<typeof wordDraftSchema>;
export type MyWord = v.InferOutput<typeof myWordSchema>;
export type WordAnswerTotal = v.InferOutput<typeof wordAnswerTotalSchema>;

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
