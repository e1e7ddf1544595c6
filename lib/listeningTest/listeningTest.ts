import type { SubtitleLine } from '@/lib/api/types';
import type { Blank } from '@/lib/drills/blanks';
import type { TimeRange } from '@/lib/playback/timeline';

export const QUESTION_COUNT = 10;

export interface TestQuestion {
  line: SubtitleLine;
  blank: Blank;
}

export interface ListeningTest {
  passage: TimeRange;
  /** In the order in which they are spoken. */
  questions: TestQuestion[];
}

/** A test that has not been marked yet. */
export interface TestDraft extends ListeningTest {
  id: string;
  videoId: string;
  /** One per question. */
  answers: string[];
}

export function countAnswers(answers: readonly string[]): number {
  return answers.filter((answer) => answer.trim() !== '').length;
}

/** Adds an ellipsis where a line starts or ends inside a sentence. Word indexes do not change. */
export function formatExcerpt(lineText: string): string {
  return lineText.replace(/^(?=\p{Ll})/u, '…').replace(/(?<=[\p{L}\p{N}]),?$/u, '…');
}
