import { useRef, useState } from 'react';

import { MY_WORDS_QUERY_KEY } from '@/hooks/queryKeys';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { saveWordAnswer } from '@/lib/database/wordReviews';
import type { GameKind } from '@/lib/games/gameKinds';
import type { QuestionResult } from '@/lib/games/round';

/**
 * Saves the first answer to a question and ignores later ones, so a double tap counts once.
 * After a failed write, the question can be answered again.
 */
export type SubmitAnswer = (
  result: QuestionResult,
  callbacks: { onSaved?: () => void; onFailed?: () => void },
) => void;

interface RoundAnswers {
  results: QuestionResult[];
  isSaving: boolean;
  submitAnswer: SubmitAnswer;
}

export function useRoundAnswers(gameKind: GameKind): RoundAnswers {
  const [results, setResults] = useState<QuestionResult[]>([]);
  // A second tap can arrive before the write ends, and so before `results` has the first.
  const submittedIndexes = useRef(new Set<number>());
  const { mutateAsync: saveResult, isPending: isSaving } = useDatabaseMutation(
    MY_WORDS_QUERY_KEY,
    (database, { word, isCorrect }: QuestionResult) =>
      saveWordAnswer(database, word.id, { gameKind, isCorrect, answeredAt: new Date() }),
  );

  return {
    results,
    isSaving,
    submitAnswer(result, { onSaved, onFailed }) {
      if (submittedIndexes.current.has(result.questionIndex)) return;
      submittedIndexes.current.add(result.questionIndex);
      saveResult(result).then(
        () => {
          setResults((previousResults) => [...previousResults, result]);
          onSaved?.();
        },
        () => {
          submittedIndexes.current.delete(result.questionIndex);
          onFailed?.();
        },
      );
    },
  };
}
