import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useDataSources } from '@/hooks/useDatabase';
import type { DrillScore } from '@/lib/drills/drillResult';
import { addLineScore, type LineScore } from '@/lib/drills/sessionScores';
import { loadMistakeSet, type OpenVideo } from '@/lib/mistakes/loadMistakeSet';
import type { MistakeItem } from '@/lib/mistakes/selectMistakeSet';

export interface MistakeSession {
  status: 'pending' | 'error' | 'success';
  /** Undefined until the set has loaded, and after its last line. */
  item: MistakeItem | undefined;
  itemIndex: number;
  itemCount: number;
  scores: LineScore[];
  addScore: (score: DrillScore) => void;
  openNextItem: () => void;
  /** Drops the remaining lines of the current video. */
  skipVideo: () => void;
  loadNextSet: () => void;
}

/** Selects the lines once per set, so that saved answers never change a set in progress. */
export function useMistakeSession(openVideo?: OpenVideo): MistakeSession {
  const dataSources = useDataSources();
  const sessionId = useId();
  const [loadCount, setLoadCount] = useState(0);
  const [itemIndex, setItemIndex] = useState(0);
  const [scores, setScores] = useState<LineScore[]>([]);
  const { data: items = [], status } = useQuery({
    queryKey: ['mistakeSet', sessionId, loadCount],
    queryFn: () => loadMistakeSet(dataSources, new Date(), Math.random, openVideo),
    staleTime: 'static',
    gcTime: 0,
  });
  const item = items[itemIndex];

  return {
    status,
    item,
    itemIndex,
    itemCount: items.length,
    scores,
    addScore: (score) => setScores(addLineScore(scores, { ...score, lineIndex: itemIndex })),
    openNextItem: () => setItemIndex(itemIndex + 1),
    skipVideo: () => setItemIndex(items.findLastIndex(({ source }) => source === item?.source) + 1),
    loadNextSet: () => {
      setLoadCount(loadCount + 1);
      setItemIndex(0);
      setScores([]);
    },
  };
}
