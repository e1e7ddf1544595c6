import type { SubtitleLine } from '@/lib/api/types';
import { listBlankCandidates } from '@/lib/drills/blanks';
import type { DrillResult } from '@/lib/drills/drillResult';
import {
  gradeBlanks,
  type GradedBlank,
  listMissedAnswers,
  scoreBlanks,
} from '@/lib/drills/gradeLine';
import { buildLineReference } from '@/lib/drills/lineReference';
import { splitWords } from '@/lib/text/tokenize';

import type { TestDraft } from './listeningTest';

export const WORD_LIMIT = 'ONE WORD AND/OR A NUMBER';

export interface GradedQuestion {
  line: SubtitleLine;
  blank: GradedBlank;
  isOverWordLimit: boolean;
}

/** A date, a time or an amount is one number, in digits or in words. */
export function exceedsWordLimit(answer: string): boolean {
  const parts = listBlankCandidates(splitWords(answer).join(' '));
  const numberCount = parts.filter(({ wordClass }) => wordClass === 'number').length;
  return numberCount > 1 || parts.length - numberCount > 1;
}

export function gradeTest({
  questions,
  answers,
}: Pick<TestDraft, 'questions' | 'answers'>): GradedQuestion[] {
  return questions.flatMap(({ line, blank }, index) =>
    gradeBlanks(line.text, [blank], [answers[index] ?? '']).map((gradedBlank): GradedQuestion =>
      exceedsWordLimit(gradedBlank.actualText)
        ? {
            line,
            blank: { ...gradedBlank, isCorrect: false, errorType: 'substitution' },
            isOverWordLimit: true,
          }
        : { line, blank: gradedBlank, isOverWordLimit: false },
    ),
  );
}

/** The ids derive from `draft.id`, so that saving the results again adds nothing. */
export function buildTestResults(draft: TestDraft, finishedAt: Date): DrillResult[] {
  return gradeTest(draft).map(({ line, blank }, index) => ({
    id: `${draft.id}-${index}`,
    ...buildLineReference(line),
    ...scoreBlanks([blank]),
    missedAnswers: listMissedAnswers([blank]),
    at: finishedAt.toISOString(),
  }));
}
