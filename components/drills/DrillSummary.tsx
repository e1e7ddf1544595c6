import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  ScreenScrollView,
  StatTile,
} from '@/components/ui';
import { type LineScore, sumScores } from '@/lib/drills/sessionScores';
import { formatCount } from '@/lib/text/format';
import { spacingScale } from '@/theme';

import { ErrorTips } from './ErrorTips';

interface Props {
  scores: LineScore[];
  restartLabel: string;
  onRestart: () => void;
  onDone: () => void;
}

function ScoreTotals({ scores }: Pick<Props, 'scores'>): ReactNode {
  const listening = sumScores(scores, 'listen');
  const speaking = sumScores(scores, 'speak');
  const lineCount = new Set(scores.map(({ lineIndex }) => lineIndex)).size;
  return (
    <>
      <AppText role="heading" variant="section" style={styles.title}>
        You practised {formatCount(lineCount, 'line')}
      </AppText>
      <View style={styles.tiles}>
        {listening.total > 0 && (
          <StatTile
            tone="blue"
            label="Listening"
            value={`${listening.correct} / ${listening.total}`}
          />
        )}
        {speaking.total > 0 && (
          <StatTile
            tone="green"
            label="Speaking"
            value={`${speaking.correct} / ${speaking.total}`}
          />
        )}
      </View>
      {listening.errorTypes.length > 0 && (
        <Card>
          <AppText variant="overline" color="textMuted">
            Where you lost marks
          </AppText>
          <ErrorTips errorTypes={listening.errorTypes} />
        </Card>
      )}
    </>
  );
}

export function DrillSummary({ scores, restartLabel, onRestart, onDone }: Props): ReactNode {
  return (
    <>
      <ScreenScrollView>
        {scores.length > 0 ? (
          <ScoreTotals scores={scores} />
        ) : (
          <EmptyState
            icon="flag-checkered"
            tone="green"
            title="That was the last line"
            message="Listen and Speak give you a score here. Saved recordings are under Me."
          />
        )}
      </ScreenScrollView>
      <ButtonRow>
        <Button variant="outline" label={restartLabel} onPress={onRestart} />
        <Button label="Done" onPress={onDone} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacingScale.lg },
  tiles: { flexDirection: 'row', gap: spacingScale.sm },
});
