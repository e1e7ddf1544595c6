import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PhraseSearchRow } from '@/components/phraseSearch/PhraseSearchRow';
import { EmphasizedText } from '@/components/shared/EmphasizedText';
import { AppText, BottomSheet, Button, ButtonRow } from '@/components/ui';
import { useEnglishEntry } from '@/hooks/lookup/useEnglishEntry';
import { useTargetLanguageCode } from '@/hooks/translation/useLanguages';
import { useTranslation } from '@/hooks/translation/useTranslation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAddWord } from '@/hooks/vocabulary/useAddWord';
import type { VideoWord } from '@/lib/api/types';
import type { WordSense } from '@/lib/lookup/englishEntry';
import { buildWordDraft, type WordOccurrence } from '@/lib/lookup/wordDraft';
import { spacingScale } from '@/theme';

import { OtherSenses } from './OtherSenses';
import { WordHeading } from './WordHeading';
import { WordMeaning } from './WordMeaning';

interface Props {
  occurrence: WordOccurrence;
  listedWord: VideoWord | undefined;
  onClose: () => void;
}

export function WordSheet({ occurrence, listedWord, onClose }: Props): ReactNode {
  const navigation = useAppNavigation();
  const addWord = useAddWord();
  const languageCode = useTargetLanguageCode();
  const lookup = useEnglishEntry(occurrence, listedWord);
  const [chosenSense, setChosenSense] = useState<WordSense>();

  const entry = lookup.data && { ...lookup.data, ...chosenSense };
  const headword = entry?.word ?? occurrence.form;
  const translation = useTranslation(lookup.isLoading ? null : languageCode, headword);
  const draft = buildWordDraft(occurrence, {
    headword,
    meaningEn: entry?.meaningEn,
    translation: translation.data,
  });

  function saveWord(): void {
    if (draft.meaning === '') navigation.navigate('WordEditor', { draft });
    else addWord.mutate(draft, { onSuccess: onClose });
  }

  return (
    <BottomSheet isFullHeight label={`Meaning of ${occurrence.form}`} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <WordHeading form={occurrence.form} entry={entry} onClose={onClose} />
        <View style={styles.section}>
          <AppText variant="overline" color="textMuted">
            Meaning
          </AppText>
          <WordMeaning
            headword={headword}
            languageCode={languageCode}
            lookup={{ ...lookup, data: entry }}
          />
        </View>
        <View style={styles.section}>
          <AppText variant="overline" color="textMuted">
            In this video
          </AppText>
          <EmphasizedText text={occurrence.line.text} phrase={occurrence.form} />
        </View>
        <PhraseSearchRow phrase={occurrence.form} excludeVideoId={occurrence.line.videoId} />
        {entry && (
          <OtherSenses
            occurrence={occurrence}
            currentMeaning={entry.meaningEn}
            onChoose={setChosenSense}
          />
        )}
      </ScrollView>
      <ButtonRow>
        <Button
          icon="plus"
          label="Add to my words"
          disabled={lookup.isLoading}
          onPress={saveWord}
        />
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.sm,
  },
  section: { gap: 2 },
});
