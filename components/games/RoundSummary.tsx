import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SpeakerButton } from '@/components/shared/SpeakerButton';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  IconTile,
  ScreenScrollView,
  StatTile,
} from '@/components/ui';
import { WordSummary } from '@/components/vocabulary/WordSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { listMissedWords, type QuestionResult } from '@/lib/games/round';
import { formatDuration } from '@/lib/text/format';
import type { MyWord } from '@/lib/vocabulary/myWord';
import { spacingScale } from '@/theme';

export interface RoundActions {
  onPlayAgain: () => void;
  onPractise: (missedWords: MyWord[]) => void;
}

interface Props extends RoundActions {
  results: readonly QuestionResult[];
  elapsedMs: number;
}

export function RoundSummary({ results, elapsedMs, onPlayAgain, onPractise }: Props): ReactNode {
  const navigation = useAppNavigation();
  const correctCount = results.filter((result) => result.isCorrect).length;
  const missedWords = listMissedWords(results);
  const isPerfect = missedWords.length === 0;
  const title = isPerfect ? 'Perfect round!' : 'Round complete';
  const announcement = `${title} ${correctCount} of ${results.length} correct.`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <>
      <ScreenScrollView>
        <View style={[styles.overview, isPerfect && styles.centred]}>
          <IconTile
            icon={isPerfect ? 'trophy' : 'flag-checkered'}
            tone={isPerfect ? 'orange' : 'blue'}
            size={64}
          />
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
          <View style={styles.row}>
            <StatTile label="Score" value={`${correctCount} / ${results.length}`} tone="green" />
            <StatTile label="Time" value={formatDuration(elapsedMs)} tone="blue" />
          </View>
        </View>
        {!isPerfect && (
          <Card>
            <AppText role="heading" variant="overline" color="textMuted">
              Missed words
            </AppText>
            {missedWords.map((word) => (
              <View key={word.id} style={styles.row}>
                <WordSummary word={word} />
                <SpeakerButton text={word.word} />
              </View>
            ))}
          </Card>
        )}
      </ScreenScrollView>
      <ButtonRow>
        <Button variant="outline" label="Play again" onPress={onPlayAgain} />
        {isPerfect ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <Button label="Practise these" onPress={() => onPractise(missedWords)} />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  overview: { alignItems: 'center', gap: spacingScale.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacingScale.md },
});
