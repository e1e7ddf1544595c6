import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

import { MeaningText } from '@/components/vocabulary/MeaningText';
import { WordText } from '@/components/vocabulary/WordText';
import type { MatchTile } from '@/lib/games/match';

import { AnswerTile, type AnswerTileState } from './AnswerTile';

const FADE_DELAY_MS = 200;
const FADE_TIMING = { duration: 200 };

interface Props {
  tile: MatchTile;
  state: AnswerTileState;
  onPress: () => void;
}

/** A matched tile fades out but keeps its space, so that the other tiles never move. */
export function MatchTileView({ tile: { side, word }, state, onPress }: Props): ReactNode {
  const isMatched = state === 'correct';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withDelay(FADE_DELAY_MS, withTiming(isMatched ? 0 : 1, FADE_TIMING)),
    transform: [{ scale: withDelay(FADE_DELAY_MS, withTiming(isMatched ? 0.8 : 1, FADE_TIMING)) }],
  }));
  return (
    <Animated.View aria-hidden={isMatched} style={[styles.cell, fadeStyle]}>
      <AnswerTile label={word[side]} state={state} disabled={isMatched} onPress={onPress}>
        {side === 'word' ? (
          <WordText word={word.word} variant="bodyStrong" />
        ) : (
          <MeaningText meaning={word.meaning} variant="label" longVariant="caption" />
        )}
      </AnswerTile>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 80 },
});
