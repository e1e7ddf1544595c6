import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card } from '@/components/ui';
import type { SpeechScore } from '@/lib/drills/scoreSpeech';
import { formatCount } from '@/lib/text/format';
import { maxFontScales, spacingScale } from '@/theme';

import { MarkedText } from './MarkedText';
import { ScoredLine } from './ScoredLine';

/** A longer line goes under its score, which it would otherwise push off a small screen. */
const MAX_WORD_COUNT_ABOVE_SCORE = 12;

export function LiveSpeechCard({ text }: { text: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textMuted">
        Listening
      </AppText>
      <AppText align="center" color={text === '' ? 'textMuted' : 'text'}>
        {text || 'Say the line now'}
      </AppText>
    </Card>
  );
}

export function SpeechResult({ score }: { score: SpeechScore }): ReactNode {
  const { matchedCount, totalCount, lineWords, recognizedWords } = score;
  const isPerfect = matchedCount === totalCount;
  const isLongLine = totalCount > MAX_WORD_COUNT_ABOVE_SCORE;
  return (
    <>
      {!isLongLine && <ScoredLine words={lineWords} />}
      <Card style={styles.card}>
        <AppText
          variant="display"
          color={isPerfect ? 'success' : 'primary'}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.score}
        >
          {matchedCount} / {formatCount(totalCount, 'word')}
        </AppText>
        {isLongLine && <ScoredLine words={lineWords} />}
        <AppText variant="overline" color="textMuted">
          We heard
        </AppText>
        <MarkedText align="center" words={recognizedWords} matchColor="success" />
        {!isPerfect && (
          <AppText variant="caption" color="textMuted" align="center">
            Tap an underlined word to hear it.
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacingScale.xs, paddingVertical: spacingScale.md },
  score: { fontSize: 28, lineHeight: 34 },
});
