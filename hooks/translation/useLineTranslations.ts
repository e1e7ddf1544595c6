import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDataSources } from '@/hooks/useDatabase';
import type { SubtitleLine } from '@/lib/api/types';
import { useSettingsStore } from '@/stores/settingsStore';

import { useTargetLanguageCode } from './useLanguages';
import { buildTranslationQuery } from './useTranslation';

/** More lines than fit on a screen, so that a row has its final height before it is visible. */
const PREFETCH_LINE_COUNT = 15;

interface LineTranslations {
  languageCode: string | null;
  isLineTranslated: (line: SubtitleLine) => boolean;
  translateLine: (line: SubtitleLine) => void;
}

/** Decides which lines show a translation, and fetches the coming ones during playback. */
export function useLineTranslations(): LineTranslations {
  const { lines, controller } = usePlayerSession();
  const sources = useDataSources();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const languageCode = useTargetLanguageCode();
  const showsTranslations = useSettingsStore((settings) => settings.showsTranslations);
  const [translatedIndexes, setTranslatedIndexes] = useState<ReadonlySet<number>>(new Set());

  useEffect(() => {
    if (!showsTranslations || languageCode === null) return;
    const prefetchComingLines = (): void => {
      const firstIndex = controller.store.getState().activeLineIndex ?? 0;
      for (const line of lines.slice(firstIndex, firstIndex + PREFETCH_LINE_COUNT)) {
        void queryClient.prefetchQuery(buildTranslationQuery(sources, languageCode, line.text));
      }
    };
    prefetchComingLines();
    return controller.store.subscribe(prefetchComingLines);
  }, [controller, languageCode, lines, queryClient, showsTranslations, sources]);

  return {
    languageCode,
    isLineTranslated: (line) => showsTranslations || translatedIndexes.has(line.index),
    translateLine: (line) => {
      setTranslatedIndexes((indexes) => new Set(indexes).add(line.index));
      if (languageCode === null) return navigation.navigate('LanguagePicker');
      void queryClient.prefetchQuery(buildTranslationQuery(sources, languageCode, line.text));
    },
  };
}
