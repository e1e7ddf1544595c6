import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ScreenScrollView } from '@/components/ui';
import type { SubmitAnswer } from '@/hooks/games/useRoundAnswers';
import { buildMatchRows, gradePair, type MatchTile } from '@/lib/games/match';
import type { MyWord } from '@/lib/vocabulary/myWord';
import { spacingScale } from '@/theme';

import { announceAnswer } from './announceAnswer';
import type { AnswerTileState } from './AnswerTile';
import { MatchTileView } from './MatchTileView';

const MISMATCH_DURATION_MS = 700;

interface Props {
  words: readonly MyWord[];
  onAnswer: SubmitAnswer;
  onProgress: (matchedPairCount: number) => void;
}

export function MatchBoard({ words, onAnswer, onProgress }: Props): ReactNode {
  const [rows] = useState(() => buildMatchRows(words, Math.random));
  const [selectedTile, setSelectedTile] = useState<MatchTile | null>(null);
  const [matchedTiles, setMatchedTiles] = useState<MatchTile[]>([]);
  const [mismatchedPair, setMismatchedPair] = useState<MatchTile[] | null>(null);

  useEffect(() => onProgress(matchedTiles.length / 2), [matchedTiles, onProgress]);

  useEffect(() => {
    if (!mismatchedPair) return;
    const timer = setTimeout(() => setMismatchedPair(null), MISMATCH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [mismatchedPair]);

  /** The board changes before the write ends, because the learner plays against the clock. */
  function submitPair(first: MatchTile, second: MatchTile): void {
    const pair = [first, second];
    const result = gradePair(first, second);
    announceAnswer(result.isCorrect, 'Not a pair');
    setSelectedTile(null);
    setMismatchedPair(result.isCorrect ? null : pair);
    if (result.isCorrect) setMatchedTiles([...matchedTiles, ...pair]);
    onAnswer(result, {
      onFailed: () => setMatchedTiles((tiles) => tiles.filter((tile) => !pair.includes(tile))),
    });
  }

  function selectTile(tile: MatchTile): void {
    // The second tap of a double tap must not start a new pair.
    if (!selectedTile && tile === mismatchedPair?.at(-1)) return;
    if (selectedTile && selectedTile.side !== tile.side) submitPair(selectedTile, tile);
    else setSelectedTile(tile);
  }

  function getTileState(tile: MatchTile): AnswerTileState {
    if (matchedTiles.includes(tile)) return 'correct';
    if (tile === selectedTile) return 'selected';
    return mismatchedPair?.includes(tile) ? 'incorrect' : 'idle';
  }

  return (
    <ScreenScrollView>
      <AppText color="textSecondary" align="center">
        Tap a word, then its meaning
      </AppText>
      {rows.map((tiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {tiles.map((tile) => (
            <MatchTileView
              key={tile.side}
              tile={tile}
              state={getTileState(tile)}
              onPress={() => selectTile(tile)}
            />
          ))}
        </View>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md },
});
