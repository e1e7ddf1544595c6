import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { PlayerActivity } from '@/lib/playback/activity';

type ActivityOpener = (activity: PlayerActivity) => void;

export const OpenActivityContext = createContext<ActivityOpener | null>(null);

export function useOpenActivity(): ActivityOpener {
  return useRequiredContext(OpenActivityContext, 'OpenActivityContext');
}
