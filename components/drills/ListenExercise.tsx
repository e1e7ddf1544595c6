import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';
import { useLineAutoplay } from '@/hooks/drills/useLineAutoplay';
import { useSubmitScore } from '@/hooks/drills/useSubmitScore';
import type { ErrorType } from '@/lib/drills/errorTypes';
import { type GradedBlank, scoreBlanks } from '@/lib/drills/gradeLine';

import { BlankSentence } from './BlankSentence';
import { dismissCaptionsHint } from './CaptionsHint';
import { ExerciseLayout } from './ExerciseLayout';
import type { ScoredExerciseProps } from './exerciseProps';
import { FeedbackCard } from './FeedbackCard';
import { GradedAnswer } from './GradedAnswer';
import { ListenForm } from './ListenForm';
import { ReplayButton } from './ReplayButton';

interface Props extends ScoredExerciseProps {
  /** Words that give practice in this mistake are blanked first. */
  favouredErrorType?: ErrorType;
}

export function ListenExercise({ line, favouredErrorType, onScore, onNext }: Props): ReactNode {
  const submitScore = useSubmitScore(line);
  const [gradedBlanks, setGradedBlanks] = useState<GradedBlank[] | null>(null);
  useLineAutoplay(line.index);

  function showGrades(blanks: GradedBlank[]): void {
    const score = scoreBlanks(blanks);
    Keyboard.dismiss();
    dismissCaptionsHint();
    setGradedBlanks(blanks);
    submitScore(score);
    onScore(score);
  }

  if (!gradedBlanks) {
    return (
      <ListenForm
        line={line}
        favouredErrorType={favouredErrorType}
        onCheck={showGrades}
        onNext={onNext}
      />
    );
  }
  return (
    <ExerciseLayout
      footer={
        <ButtonRow>
          <ReplayButton lineIndex={line.index} />
          <Button label="Next line" onPress={onNext} />
        </ButtonRow>
      }
    >
      <BlankSentence
        text={line.text}
        blanks={gradedBlanks}
        renderBlank={(blank) => <GradedAnswer blank={blank} />}
      />
      <FeedbackCard text={line.text} gradedBlanks={gradedBlanks} />
    </ExerciseLayout>
  );
}
