import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { WordLookupProps } from '@/components/subtitles/LineWords';
import { EmptyState, ErrorState, ItemList, Skeleton } from '@/components/ui';
import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { useTargetLanguageCode } from '@/hooks/translation/useLanguages';
import type { CachedResponse } from '@/hooks/useCachedResponse';
import type { VideoWord } from '@/lib/api/types';
import { findExampleOccurrence } from '@/lib/lookup/wordDraft';

import { VideoWordRow } from './VideoWordRow';

interface Props extends WordLookupProps {
  words: CachedResponse<VideoWord[]>;
}

export function VideoWordList({ words, getWordMark, onLookUp }: Props): ReactNode {
  const { lines } = usePlayerSession();
  const languageCode = useTargetLanguageCode();

  if (words.isLoading) return <Skeleton />;
  if (!words.data) {
    return (
      <ScrollView>
        <ErrorState title="Couldn't load the word list" onRetry={words.refetch} />
      </ScrollView>
    );
  }
  return (
    <ItemList
      data={words.data}
      keyExtractor={(entry) => entry.word}
      ListEmptyComponent={
        <EmptyState
          icon="book-open"
          title="No word list for this video"
          message="Hold any word in the subtitles to look it up."
        />
      }
      renderItem={({ item: entry }) => {
        const occurrence = findExampleOccurrence(entry, lines);
        return (
          occurrence && (
            <VideoWordRow
              entry={entry}
              occurrence={occurrence}
              languageCode={languageCode}
              isSaved={getWordMark(entry.word) === 'saved'}
              onLookUp={onLookUp}
            />
          )
        );
      }}
    />
  );
}
