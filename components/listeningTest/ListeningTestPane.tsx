import type { ReactNode } from 'react';

import { ExerciseLayout } from '@/components/drills/ExerciseLayout';
import { Button, ButtonRow, Notice } from '@/components/ui';
import { useTestAttempt } from '@/hooks/listeningTest/useTestAttempt';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { buildLineReference, createLineFinder } from '@/lib/drills/lineReference';
import type { TestDraft } from '@/lib/listeningTest/listeningTest';

import { QuestionResult } from './QuestionResult';
import { TestForm } from './TestForm';
import { TestScore } from './TestScore';

interface Props {
  initialDraft: TestDraft;
  onClose: () => void;
}

/** The questions, then their marks. */
export function ListeningTestPane({ initialDraft, onClose }: Props): ReactNode {
  const { lines } = usePlayerSession();
  const { draft, gradedQuestions, hasSaveFailed, setAnswer, finishTest, retrySave } =
    useTestAttempt(initialDraft);

  if (!gradedQuestions)
    return <TestForm draft={draft} onAnswer={setAnswer} onFinish={finishTest} />;
  const findLine = createLineFinder(lines);
  return (
    <ExerciseLayout
      footer={
        <ButtonRow>
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      {hasSaveFailed && (
        <Notice icon="triangle-exclamation" tone="orange" message="Your marks aren't saved yet.">
          <Button variant="text" label="Save again" onPress={retrySave} />
        </Notice>
      )}
      <TestScore questions={gradedQuestions} />
      {gradedQuestions.map((question, index) => (
        <QuestionResult
          key={index}
          question={question}
          questionNumber={index + 1}
          currentLine={findLine(buildLineReference(question.line))}
        />
      ))}
    </ExerciseLayout>
  );
}
