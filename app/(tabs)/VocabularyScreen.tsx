import { type ReactNode, useState } from 'react';

import { GameMenu } from '@/components/games/GameMenu';
import {
  Button,
  ErrorState,
  IconButton,
  ScreenContainer,
  ScreenHeader,
  SectionTitle,
  Skeleton,
} from '@/components/ui';
import { BoxFilter } from '@/components/vocabulary/BoxFilter';
import { MyWordList } from '@/components/vocabulary/MyWordList';
import { WordSearchField } from '@/components/vocabulary/WordSearchField';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMyWords, useWordCounts } from '@/hooks/vocabulary/useMyWords';
import type { WordBox } from '@/lib/vocabulary/myWord';

export function VocabularyScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { data: counts, isPending, isLoadingError, refetch } = useWordCounts();
  const [box, setBox] = useState<WordBox | null>(null);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const filters = { box, query: query ?? '' };
  const wordsQuery = useMyWords(filters);

  return (
    <ScreenContainer hasBottomBar>
      <ScreenHeader title="Vocabulary">
        {isSearching ? (
          <Button
            variant="text"
            label="Cancel"
            aria-label="Cancel search"
            onPress={() => setQuery(null)}
          />
        ) : (
          <IconButton
            icon="magnifying-glass"
            label="Search my words"
            onPress={() => setQuery('')}
          />
        )}
        <IconButton
          icon="plus"
          label="Add a word"
          onPress={() => navigation.navigate('WordEditor')}
        />
      </ScreenHeader>
      {isSearching && (
        <WordSearchField query={query} onChangeQuery={setQuery} onClose={() => setQuery(null)} />
      )}
      {isPending && <Skeleton blockHeight={96} />}
      {isLoadingError && (
        <ErrorState
          title="Couldn't open your words"
          message="Please try again."
          onRetry={() => void Promise.all([refetch(), wordsQuery.refetch()])}
        />
      )}
      {counts && (
        <MyWordList
          // A new key resets the scroll offset when the search opens or closes.
          key={String(isSearching)}
          filters={filters}
          wordsQuery={wordsQuery}
          header={
            <>
              <BoxFilter counts={counts} value={box} onChange={setBox} />
              {!isSearching && <GameMenu counts={counts} />}
              <SectionTitle
                title="My words"
                onSeeAll={box === null ? undefined : () => setBox(null)}
              />
            </>
          }
        />
      )}
    </ScreenContainer>
  );
}
