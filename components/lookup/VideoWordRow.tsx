import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VideoMoment } from '@/components/shared/VideoMoment';
import { AppText, Badge, Card, IconTile, Touchable } from '@/components/ui';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useTranslation } from '@/hooks/translation/useTranslation';
import { useAddWord } from '@/hooks/vocabulary/useAddWord';
import type { VideoWord } from '@/lib/api/types';
import { buildWordDraft, type WordOccurrence } from '@/lib/lookup/wordDraft';
import { spacingScale } from '@/theme';

interface Props {
  entry: VideoWord;
  occurrence: WordOccurrence;
  languageCode: string | null;
  isSaved: boolean;
  onLookUp: (occurrence: WordOccurrence) => void;
}

export function VideoWordRow({
  entry,
  occurrence,
  languageCode,
  isSaved,
  onLookUp,
}: Props): ReactNode {
  const { controller } = usePlayerSession();
  const addWord = useAddWord();
  const { word, meaningEn, cefrLevel } = entry;
  const { data: translation } = useTranslation(languageCode, word);
  const draft = buildWordDraft(occurrence, { headword: word, meaningEn, translation });

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Plays its line"
        style={styles.entry}
        onPress={() => void controller.playLines(occurrence.line.index)}
        onLongPress={() => onLookUp(occurrence)}
      >
        <View style={styles.row}>
          <AppText variant="button">{word}</AppText>
          {cefrLevel && <Badge label={cefrLevel} tone="purple" />}
          <VideoMoment timeMs={occurrence.line.startMs} />
        </View>
        {translation !== undefined && <AppText variant="label">{translation}</AppText>}
        <AppText color="textSecondary">{meaningEn}</AppText>
      </Touchable>
      <Touchable
        aria-label={`Add to my words: ${word}`}
        aria-selected={isSaved}
        onPress={() => addWord.mutate(draft)}
      >
        <IconTile icon={isSaved ? 'check' : 'plus'} tone={isSaved ? 'green' : 'orange'} size={44} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacingScale.lg,
    marginBottom: spacingScale.sm,
    padding: spacingScale.md,
  },
  entry: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
