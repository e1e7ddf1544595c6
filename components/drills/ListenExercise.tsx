import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';
import { useLineAutoplay } from '@/hooks/drills/useLineAutoplay';
import { useSubmitScore } from '@/hooks/drills/useSubmitScore';
import type { Blank } from '@/lib/drills/blanks';
import { type GradedBlank, listMissedAnswers, scoreBlanks } from '@/lib/drills/gradeLine';

import { BlankSentence } from './BlankSentence';
import { dismissCaptionsHint } from './CaptionsHint';
import { ExerciseLayout } from './ExerciseLayout';
import type { ScoredExerciseProps } from './exerciseProps';
import { FeedbackCard } from './FeedbackCard';
import { GradedAnswer } from './GradedAnswer';
import { ListenForm } from './ListenForm';
import { ReplayButton } from './ReplayButton';

interface Props extends ScoredExerciseProps {
  /** Replaces the random choice of blanks. */
  presetBlanks?: Blank[];
}

export function ListenExercise({ line, presetBlanks, onScore, onNext }: Props): ReactNode {
  const submitScore = useSubmitScore(line);
  const [gradedBlanks, setGradedBlanks] = useState<GradedBlank[] | null>(null);
  useLineAutoplay(line.index);

  function showGrades(blanks: GradedBlank[]): void {
    const score = scoreBlanks(blanks);
    Keyboard.dismiss();
    dismissCaptionsHint();
    setGradedBlanks(blanks);
    submitScore(score, listMissedAnswers(blanks));
    onScore(score);
  }

  if (!gradedBlanks) {
    return (
      <ListenForm line={line} presetBlanks={presetBlanks} onCheck={showGrades} onNext={onNext} />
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
