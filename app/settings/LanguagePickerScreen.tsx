import { type ReactNode, useState } from 'react';

import { LanguageOption } from '@/components/translation/LanguageOption';
import {
  EmptyState,
  ErrorState,
  ItemList,
  ScreenContainer,
  ScreenHeader,
  SearchField,
  Skeleton,
} from '@/components/ui';
import { useLanguages, useTargetLanguageCode } from '@/hooks/translation/useLanguages';
import type { StackScreenProps } from '@/lib/navigation/routes';
import { filterLanguages } from '@/lib/translation/languages';
import { updateSettings } from '@/stores/settingsStore';

export function LanguagePickerScreen({
  navigation,
}: StackScreenProps<'LanguagePicker'>): ReactNode {
  const { data: languages, isLoading, refetch } = useLanguages();
  const selectedCode = useTargetLanguageCode();
  const [query, setQuery] = useState('');

  function chooseLanguage(targetLang: string): void {
    updateSettings({ targetLang });
    navigation.goBack();
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Translate into" onBack={navigation.goBack} />
      <SearchField label="Search languages" value={query} onChangeText={setQuery} />
      {isLoading && <Skeleton blockCount={8} blockHeight={44} />}
      {!isLoading && !languages && <ErrorState title="Couldn't load languages" onRetry={refetch} />}
      {languages && (
        <ItemList
          data={filterLanguages(languages, query)}
          keyExtractor={(language) => language.code}
          renderItem={({ item }) => (
            <LanguageOption
              language={item}
              isSelected={item.code === selectedCode}
              onPress={() => chooseLanguage(item.code)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="language"
              title="No such language yet"
              message="Try its English name, or pick another language that you read well."
            />
          }
        />
      )}
    </ScreenContainer>
  );
}
