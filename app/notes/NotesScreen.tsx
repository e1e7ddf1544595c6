import { type ReactElement, type ReactNode, useState } from 'react';

import { NoteRow } from '@/components/notes/NoteRow';
import {
  Button,
  ButtonRow,
  EmptyState,
  ErrorState,
  ItemList,
  ScreenContainer,
  ScreenHeader,
  SearchField,
  Skeleton,
} from '@/components/ui';
import { useNoteSummaries } from '@/hooks/notes/useNotes';
import type { StackScreenProps } from '@/lib/navigation/routes';

const PAGE_SIZE = 50;

export function NotesScreen({ navigation, route }: StackScreenProps<'Notes'>): ReactNode {
  const videoId = route.params?.videoId;
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {
    data: notes = [],
    isPending,
    isError,
    refetch,
  } = useNoteSummaries({ videoId, query }, limit);

  function renderEmptyList(): ReactElement {
    if (isPending) return <Skeleton />;
    if (isError)
      return (
        <ErrorState
          title="Couldn't open your notes"
          message="Please try again."
          onRetry={refetch}
        />
      );
    if (query !== '')
      return (
        <EmptyState icon="magnifying-glass" title="No notes found" message="Try other words." />
      );
    return (
      <EmptyState
        icon="note-sticky"
        title="No notes yet"
        message="Keep useful phrases and tips here, linked to their moment in a video."
      />
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader
        title={videoId === undefined ? 'Notes' : 'Notes on this video'}
        onBack={navigation.goBack}
      />
      <SearchField label="Search notes" value={query} onChangeText={setQuery} />
      <ItemList
        data={notes}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => <NoteRow note={item} />}
        onEndReached={() => {
          if (notes.length === limit) setLimit(limit + PAGE_SIZE);
        }}
        ListEmptyComponent={renderEmptyList()}
      />
      <ButtonRow>
        <Button
          icon="plus"
          label="New note"
          onPress={() => navigation.navigate('NoteEditor', route.params)}
        />
      </ButtonRow>
    </ScreenContainer>
  );
}
