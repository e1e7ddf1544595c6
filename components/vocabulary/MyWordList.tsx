import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Button, EmptyState, ErrorState, ItemList, Skeleton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { WordFilters } from '@/lib/database/myWords';
import type { MyWord, WordBox } from '@/lib/vocabulary/myWord';

import { MyWordRow } from './MyWordRow';

const EMPTY_BOX_MESSAGES: Record<WordBox, string> = {
  learning: 'New words, and words that you miss in a game, appear here.',
  reviewing: 'Get a word right in Flashcards, Match or Quiz to move it here.',
  mastered: 'Get a word right three times in a row to master it.',
};

interface Props {
  filters: WordFilters;
  wordsQuery: UseInfiniteQueryResult<MyWord[]>;
  header: ReactElement;
}

export function MyWordList({ filters, wordsQuery, header }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { data: words = [], isPending, isError, hasNextPage, fetchNextPage, refetch } = wordsQuery;

  function renderEmptyList(): ReactElement {
    const { box, query } = filters;
    if (isPending) return <Skeleton blockHeight={52} />;
    if (isError)
      return (
        <ErrorState
          title="Couldn't list your words"
          message="Please try again."
          onRetry={refetch}
        />
      );
    if (query !== '')
      return (
        <EmptyState
          icon="magnifying-glass"
          title="No words found"
          message="Try another spelling, or a meaning."
        />
      );
    if (box !== null)
      return (
        <EmptyState
          icon="layer-group"
          title="No words in this box"
          message={EMPTY_BOX_MESSAGES[box]}
        />
      );
    return (
      <EmptyState
        icon="layer-group"
        title="No words yet"
        message="Press and hold a word in a video's subtitles to save it, or type your own."
      >
        <Button
          variant="outline"
          icon="plus"
          label="Add your first word"
          onPress={() => navigation.navigate('WordEditor')}
        />
      </EmptyState>
    );
  }

  return (
    <ItemList
      aria-label="My words"
      data={words}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <MyWordRow word={item} isFirst={index === 0} isLast={index === words.length - 1} />
      )}
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
    />
  );
}
