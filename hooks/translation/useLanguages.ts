import { useLocales } from 'expo-localization';

import { type CachedResponse, useCachedResponse } from '@/hooks/useCachedResponse';
import { fetchLanguages } from '@/lib/api/translation';
import type { Language } from '@/lib/api/types';
import { matchLanguageTag } from '@/lib/translation/languages';
import { useSettingsStore } from '@/stores/settingsStore';

export function useLanguages(): CachedResponse<Language[]> {
  return useCachedResponse('languages', ({ apiClient }) => fetchLanguages(apiClient));
}

/** Returns the chosen language, else the device's if it is supported, else null. */
export function useTargetLanguageCode(): string | null {
  const chosenCode = useSettingsStore((settings) => settings.targetLang);
  const [deviceLocale] = useLocales();
  const { data: languages = [] } = useLanguages();
  return chosenCode ?? matchLanguageTag(deviceLocale.languageTag, languages);
}
