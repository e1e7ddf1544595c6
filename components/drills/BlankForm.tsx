import { type ReactNode, useRef } from 'react';

import type { Blank } from '@/lib/drills/blanks';

import { BlankInput, type BlankInputHandle } from './BlankInput';
import { BlankSentence } from './BlankSentence';

interface Props {
  text: string;
  blanks: readonly Blank[];
  /** One per blank. */
  answers: string[];
  onChange: (answers: string[]) => void;
  /** Called for Return in the last blank. In the others, Return moves to the next one. */
  onSubmit: () => void;
}

export function BlankForm({ text, blanks, answers, onChange, onSubmit }: Props): ReactNode {
  const inputsRef = useRef<(BlankInputHandle | null)[]>([]);
  return (
    <BlankSentence
      text={text}
      blanks={blanks}
      renderBlank={(_, index) => {
        const isLast = index === blanks.length - 1;
        return (
          <BlankInput
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            label={`Blank ${index + 1} of ${blanks.length}`}
            value={answers[index] ?? ''}
            returnKeyType={isLast ? 'done' : 'next'}
            onChangeText={(answer) => onChange(answers.with(index, answer))}
            onSubmitEditing={() => (isLast ? onSubmit() : inputsRef.current[index + 1]?.focus())}
          />
        );
      }}
    />
  );
}
