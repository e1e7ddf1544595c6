import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeakerButton } from '@/components/shared/SpeakerButton';
import { AppText, Badge, IconButton } from '@/components/ui';
import type { EnglishEntry } from '@/lib/lookup/englishEntry';
import { normalizeText } from '@/lib/text/normalize';
import { spacingScale } from '@/theme';

/** A longer word does not fit beside the two buttons at the display size. */
const MAX_DISPLAY_LENGTH = 12;

interface Props {
  form: string;
  entry: EnglishEntry | undefined;
  onClose: () => void;
}

export function WordHeading({ form, entry, onClose }: Props): ReactNode {
  const headword = entry?.word ?? form;
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={headword.length > MAX_DISPLAY_LENGTH ? 'screenTitle' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.word}
        >
          {headword}
        </AppText>
        <SpeakerButton text={headword} />
        <IconButton icon="xmark" label="Close" onPress={onClose} />
      </View>
      <View style={styles.details}>
        {entry?.pronunciation && <AppText color="primary">/{entry.pronunciation}/</AppText>}
        {entry?.partOfSpeech && <Badge label={entry.partOfSpeech} tone="green" />}
        {entry?.cefrLevel && <Badge label={entry.cefrLevel} tone="purple" />}
        {normalizeText(form) !== normalizeText(headword) && (
          <AppText variant="caption" color="textMuted">
            from “{form}”
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    marginRight: -spacingScale.sm,
  },
  word: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacingScale.sm },
});
