import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDataSources } from '@/hooks/useDatabase';
import type { DataSources } from '@/lib/dataSources';
import { translateText } from '@/lib/translation/translateText';

interface TranslationQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<string>;
  staleTime: number;
}

export function buildTranslationQuery(
  sources: DataSources,
  languageCode: string,
  text: string,
): TranslationQuery {
  return {
    queryKey: ['translation', languageCode, text],
    queryFn: () => translateText(sources, languageCode, text),
    staleTime: Infinity,
  };
}

/** The query stays idle while `languageCode` is null. */
export function useTranslation(languageCode: string | null, text: string): UseQueryResult<string> {
  const sources = useDataSources();
  return useQuery({
    ...buildTranslationQuery(sources, languageCode ?? '', text),
    enabled: languageCode !== null,
  });
}
