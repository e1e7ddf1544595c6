import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useLanguages, useTargetLanguageCode } from '@/hooks/translation/useLanguages';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function LanguageRow(): ReactNode {
  const navigation = useAppNavigation();
  const languageCode = useTargetLanguageCode();
  const language = useLanguages().data?.find(({ code }) => code === languageCode);
  return (
    <ListRow
      icon="language"
      tone="blue"
      title="Translation language"
      description={language?.name ?? languageCode ?? 'Not chosen yet'}
      onPress={() => navigation.navigate('LanguagePicker')}
    />
  );
}
