import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Button, ListRow, TouchableCard } from '@/components/ui';
import { useDictionaryEntry } from '@/hooks/lookup/useEnglishEntry';
import type { WordSense } from '@/lib/lookup/englishEntry';
import type { WordOccurrence } from '@/lib/lookup/wordDraft';
import { spacingScale } from '@/theme';

interface Props {
  occurrence: WordOccurrence;
  currentMeaning: string;
  onChoose: (sense: WordSense) => void;
}

export function OtherSenses({ occurrence, currentMeaning, onChoose }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { data, isLoading, error, refetch } = useDictionaryEntry(occurrence, isExpanded);

  if (!isExpanded) {
    return (
      <ListRow
        icon="book-open"
        tone="purple"
        title="Other meanings"
        description="Pick the one to save"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  if (isLoading) return <ActivityIndicator aria-label="Loading other meanings" />;
  if (!data && error) {
    return (
      <Button
        variant="text"
        icon="rotate-right"
        label="Couldn't load other meanings. Retry"
        onPress={refetch}
      />
    );
  }

  const senses = data?.senses.filter((sense) => sense.meaningEn !== currentMeaning) ?? [];
  return (
    <View style={styles.list}>
      <AppText variant="overline" color="textMuted">
        {senses.length > 0 ? 'Other meanings' : 'No other meanings'}
      </AppText>
      {senses.map((sense) => (
        <TouchableCard
          key={sense.meaningEn}
          style={styles.sense}
          onPress={() => {
            onChoose(sense);
            setIsExpanded(false);
          }}
        >
          <AppText variant="captionStrong" color="success">
            {sense.partOfSpeech}
          </AppText>
          <AppText>{sense.meaningEn}</AppText>
          {sense.example !== null && (
            <AppText variant="quote" color="textMuted">
              {sense.example}
            </AppText>
          )}
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacingScale.sm },
  sense: { gap: 0, padding: spacingScale.md },
});
