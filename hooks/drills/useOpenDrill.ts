import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { DrillKind } from '@/lib/playback/activity';

type DrillOpener = (kind: DrillKind, lineIndex: number) => void;

export const OpenDrillContext = createContext<DrillOpener | null>(null);

export function useOpenDrill(): DrillOpener {
  return useRequiredContext(OpenDrillContext, 'OpenDrillContext');
}
