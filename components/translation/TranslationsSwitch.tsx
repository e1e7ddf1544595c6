import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui';
import { useTargetLanguageCode } from '@/hooks/translation/useLanguages';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

export function TranslationsSwitch(): ReactNode {
  const navigation = useAppNavigation();
  const hasLanguage = useTargetLanguageCode() !== null;
  const showsTranslations = useSettingsStore((settings) => settings.showsTranslations);

  function handleChange(value: boolean): void {
    updateSettings({ showsTranslations: value });
    if (value && !hasLanguage) navigation.navigate('LanguagePicker');
  }

  return (
    <SwitchRow
      icon="closed-captioning"
      tone="green"
      title="Show translations"
      description="Under every subtitle line"
      value={showsTranslations && hasLanguage}
      onChange={handleChange}
    />
  );
}
