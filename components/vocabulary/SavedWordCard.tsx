import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhraseSearchRow } from '@/components/phraseSearch/PhraseSearchRow';
import { SpeakerButton } from '@/components/shared/SpeakerButton';
import { AppText, Badge, Card } from '@/components/ui';
import { useLocalDate } from '@/hooks/useLocalDate';
import { formatDueDate } from '@/lib/vocabulary/dueDate';
import type { MyWord } from '@/lib/vocabulary/myWord';
import { spacingScale } from '@/theme';

import { BOX_APPEARANCES } from './boxAppearances';
import { SourceLine } from './SourceLine';
import { WordText } from './WordText';

export function SavedWordCard({ word }: { word: MyWord }): ReactNode {
  const today = useLocalDate();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.heading}>
          <WordText word={word.word} variant="section" align="left" />
          <View style={[styles.row, styles.status]}>
            <Badge {...BOX_APPEARANCES[word.box]} />
            <AppText variant="caption" color="textMuted">
              {formatDueDate(word.dueDate, today)}
            </AppText>
          </View>
        </View>
        <SpeakerButton text={word.word} />
      </View>
      <SourceLine word={word} align="left" />
      <PhraseSearchRow
        phrase={word.sourceForm ?? word.word}
        excludeVideoId={word.sourceVideoId ?? undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  heading: { flex: 1, gap: spacingScale.xs },
  status: { flexWrap: 'wrap' },
});
