import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { TranslatedText } from '@/components/translation/TranslatedText';
import { AppText, Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CachedResponse } from '@/hooks/useCachedResponse';
import type { EnglishEntry } from '@/lib/lookup/englishEntry';

interface Props {
  headword: string;
  languageCode: string | null;
  lookup: CachedResponse<EnglishEntry>;
}

export function WordMeaning({ headword, languageCode, lookup }: Props): ReactNode {
  const navigation = useAppNavigation();
  if (lookup.isLoading)
    return <ActivityIndicator aria-label="Looking up the word" style={styles.leading} />;

  const hasFailed = !lookup.data && lookup.error !== null;
  const missingMessage = hasFailed
    ? "Couldn't look up this word. Check your connection, or add it and type a meaning."
    : "This word isn't in the dictionary. You can still add it.";
  return (
    <>
      {languageCode !== null && (
        <TranslatedText text={headword} languageCode={languageCode} variant="heading" />
      )}
      <AppText color="textSecondary">{lookup.data?.meaningEn ?? missingMessage}</AppText>
      {hasFailed && (
        <Button
          variant="text"
          icon="rotate-right"
          label="Retry"
          style={styles.leading}
          onPress={lookup.refetch}
        />
      )}
      {languageCode === null && (
        <Button
          variant="text"
          icon="language"
          label="Translate into my language"
          style={styles.leading}
          onPress={() => navigation.navigate('LanguagePicker')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leading: { alignSelf: 'flex-start' },
});
