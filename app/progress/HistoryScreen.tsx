import type { ReactElement, ReactNode } from 'react';

import { StoredVideoRow } from '@/components/catalogue/StoredVideoRow';
import {
  EmptyState,
  ErrorState,
  ItemList,
  ScreenContainer,
  ScreenHeader,
  Skeleton,
} from '@/components/ui';
import { useWatchHistory } from '@/hooks/progress/useWatchHistory';
import type { StackScreenProps } from '@/lib/navigation/routes';
import type { WatchEntry } from '@/lib/playback/watchEntry';
import { formatDuration } from '@/lib/text/format';

function formatResumeCaption({ watchedFraction, positionMs }: WatchEntry): string {
  return watchedFraction === 1 ? 'Watched' : `Resume from ${formatDuration(positionMs)}`;
}

export function HistoryScreen({ navigation }: StackScreenProps<'History'>): ReactNode {
  const {
    data: entries = [],
    isPending,
    isError,
    refetch,
  } = useWatchHistory((history) => [...history.values()]);

  function renderEmptyList(): ReactElement {
    if (isPending) return <Skeleton />;
    if (isError)
      return (
        <ErrorState
          title="Couldn't open your history"
          message="Please try again."
          onRetry={refetch}
        />
      );
    return (
      <EmptyState
        icon="clock-rotate-left"
        tone="green"
        title="Nothing watched yet"
        message="Videos that you start appear here, ready to resume."
      />
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="History" onBack={navigation.goBack} />
      <ItemList
        data={entries}
        keyExtractor={(entry) => entry.videoId}
        renderItem={({ item }) => (
          <StoredVideoRow videoId={item.videoId} caption={formatResumeCaption(item)} />
        )}
        ListEmptyComponent={renderEmptyList()}
      />
    </ScreenContainer>
  );
}
