import type { ReactElement, ReactNode } from 'react';

import { HostAttribution } from '@/components/catalogue/HostAttribution';
import { LineMatchRow } from '@/components/phraseSearch/LineMatchRow';
import {
  EmptyState,
  ErrorState,
  ItemList,
  ScreenContainer,
  ScreenHeader,
  Skeleton,
} from '@/components/ui';
import { useVisibleVideos } from '@/hooks/catalogue/useVisibleVideos';
import { useLineMatches } from '@/hooks/phraseSearch/useLineMatches';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function PhraseSearchScreen({
  navigation,
  route,
}: StackScreenProps<'PhraseSearch'>): ReactNode {
  const { phrase } = route.params;
  const { data, isPending, isError, refetch } = useLineMatches(route.params);
  const matches = data?.items ?? [];
  const visibleVideos = useVisibleVideos(matches.map((match) => match.video));

  function renderEmptyList(): ReactElement {
    if (isPending) return <Skeleton blockHeight={96} />;
    if (isError)
      return (
        <ErrorState
          title="Couldn't search the subtitles"
          message="Check your connection, or try a more specific phrase."
          onRetry={refetch}
        />
      );
    return (
      <EmptyState
        icon="film"
        title="No lines found"
        message="Try a shorter phrase, or look again as new videos arrive."
      />
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={`“${phrase}” in videos`} onBack={navigation.goBack} />
      <ItemList
        data={matches.filter((match) => visibleVideos.includes(match.video))}
        keyExtractor={({ line }) => `${line.videoId}/${line.index}`}
        renderItem={({ item }) => <LineMatchRow {...item} phrase={phrase} />}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={visibleVideos.length > 0 ? HostAttribution : null}
      />
    </ScreenContainer>
  );
}
