import type { MyWord } from '@/lib/vocabulary/myWord';

/** The props of the games that ask about one word at a time. Each question is a new mount. */
export interface QuestionProps {
  word: MyWord;
  isLast: boolean;
  /** `onSaved` runs at most once per question, after the write succeeds. */
  onAnswer: (isCorrect: boolean, onSaved: () => void) => void;
  onNext: () => void;
}
