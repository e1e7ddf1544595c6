import type { DrillKind } from '@/lib/playback/activity';

import { useOpenActivity } from './useOpenActivity';

export function useOpenDrill(): (kind: DrillKind, lineIndex: number) => void {
  const openActivity = useOpenActivity();
  return (kind, lineIndex) => openActivity({ type: 'drill', kind, lineIndex });
}
