import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { useCachedResponse } from '@/hooks/useCachedResponse';
import { selectBanner } from '@/lib/ads/selectBanner';
import { fetchBanners } from '@/lib/api/banners';
import type { Banner } from '@/lib/api/types';

export function useSponsorBanner(): Banner | null {
  const { data: banners = [] } = useCachedResponse('banners', ({ apiClient }) =>
    fetchBanners(apiClient),
  );
  // The selection depends on the clock, so it is repeated while the screen stays open.
  const { data: banner = null } = useQuery({
    queryKey: ['selectedBanner', banners],
    queryFn: () => selectBanner(banners, Date.now()) ?? null,
    refetchInterval: millisecondsInMinute,
  });
  return banner;
}
