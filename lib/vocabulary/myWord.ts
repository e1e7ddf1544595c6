export const WORD_BOXES = ['learning', 'reviewing', 'mastered'] as const;

export type WordBox = (typeof WORD_BOXES)[number];

/** What the learner saves. The source line is kept by time and text, which survive renumbering. */
export interface WordDraft {
  word: string;
  /** In the learner's language, or in English when there was no translation. */
  meaning: string;
  meaningEn: string | null;
  sourceVideoId: string | null;
  sourceLineStartMs: number | null;
  sourceLineText: string | null;
  /** The word as the source line has it: `transformed` for `transform`. */
  sourceForm: string | null;
}

export interface MyWord extends WordDraft {
  id: string;
  box: WordBox;
  correctStreak: number;
  lastSeenAt: string;
  createdAt: string;
}

export function createMyWord(draft: WordDraft, id: string, now: Date): MyWord {
  const createdAt = now.toISOString();
  return { ...draft, id, box: 'learning', correctStreak: 0, lastSeenAt: createdAt, createdAt };
}
