import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { fetchLineMatches, type PhraseQuery } from '@/lib/api/lines';
import type { LineMatchList } from '@/lib/api/types';

export function useLineMatches(query: PhraseQuery): UseQueryResult<LineMatchList> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['lineMatches', query],
    queryFn: () => fetchLineMatches(apiClient, query),
  });
}
