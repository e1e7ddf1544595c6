import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { CaptionsHint } from '@/components/drills/CaptionsHint';
import { ExerciseLayout } from '@/components/drills/ExerciseLayout';
import { AppText, Button } from '@/components/ui';
import { type TestPhase, usePassagePlayback } from '@/hooks/listeningTest/usePassagePlayback';
import { usePlaybackState } from '@/hooks/player/usePlayerSession';
import { WORD_LIMIT } from '@/lib/listeningTest/gradeTest';
import { countAnswers, QUESTION_COUNT, type TestDraft } from '@/lib/listeningTest/listeningTest';
import { canPlayVideo } from '@/lib/playback/playerConnection';
import { formatCount } from '@/lib/text/format';
import { requestConfirmation } from '@/stores/confirmationStore';

import { QuestionList } from './QuestionList';
import { ReadingCountdown } from './ReadingCountdown';
import { TestStatusBar } from './TestStatusBar';

interface Props {
  draft: TestDraft;
  onAnswer: (questionIndex: number, answer: string) => void;
  onFinish: () => void;
}

export function TestForm({ draft, onAnswer, onFinish }: Props): ReactNode {
  const { phase, playedFraction, playPassage } = usePassagePlayback(draft.passage);
  const canPlay = usePlaybackState((state) => canPlayVideo(state.status));
  const answerCount = countAnswers(draft.answers);

  useEffect(() => {
    if (phase === 'checking') AccessibilityInfo.announceForAccessibility('Check your answers');
  }, [phase]);

  function requestFinish(): void {
    if (answerCount === QUESTION_COUNT) return onFinish();
    requestConfirmation({
      title: `Finish with ${formatCount(QUESTION_COUNT - answerCount, 'empty gap')}?`,
      message: 'A wrong answer costs nothing extra, so a guess is worth writing.',
      confirmLabel: 'Finish anyway',
      onConfirm: onFinish,
    });
  }

  const footers: Record<TestPhase, ReactNode> = {
    reading: <ReadingCountdown canPlay={canPlay} onEnd={playPassage} />,
    listening: (
      <TestStatusBar
        status={`Listening · ${answerCount} of ${QUESTION_COUNT} answered`}
        fraction={playedFraction}
      />
    ),
    interrupted: (
      <TestStatusBar status="Paused · answers kept" fraction={playedFraction}>
        <Button label="Resume" disabled={!canPlay} onPress={playPassage} />
      </TestStatusBar>
    ),
    checking: (
      <TestStatusBar status="Check your answers" fraction={1}>
        <Button label="Finish" onPress={requestFinish} />
      </TestStatusBar>
    ),
  };

  return (
    <ExerciseLayout audioName="passage" footer={footers[phase]}>
      <View>
        <AppText variant="bodyStrong">Write {WORD_LIMIT}</AppText>
        <AppText variant="caption" color="textMuted">
          A date, time or price counts as one number. You hear the passage once, with the answers in
          order. If you leave, what you typed is kept.
        </AppText>
      </View>
      <CaptionsHint />
      <QuestionList draft={draft} onAnswer={onAnswer} />
      {phase !== 'checking' && answerCount > 0 && (
        <Button variant="outline" label="Finish early" onPress={requestFinish} />
      )}
    </ExerciseLayout>
  );
}
