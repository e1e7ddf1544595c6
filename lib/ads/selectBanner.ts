import { millisecondsInHour } from 'date-fns/constants';

import type { Banner } from '@/lib/api/types';

/** Rotates the running banners by the hour. The list may be cached, so dates are checked again. */
export function selectBanner(banners: readonly Banner[], nowMs: number): Banner | undefined {
  const runningBanners = banners.filter(
    ({ startsAt, endsAt }) => Date.parse(startsAt) <= nowMs && nowMs < Date.parse(endsAt),
  );
  return runningBanners[Math.floor(nowMs / millisecondsInHour) % runningBanners.length];
}
