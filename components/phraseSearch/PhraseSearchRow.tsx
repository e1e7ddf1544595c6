import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PhraseQuery } from '@/lib/api/lines';

export function PhraseSearchRow({ phrase, excludeVideoId }: PhraseQuery): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="film"
      tone="blue"
      title={excludeVideoId === undefined ? 'Hear it in videos' : 'Hear it in other videos'}
      description={`Lines with “${phrase}”`}
      onPress={() => navigation.navigate('PhraseSearch', { phrase, excludeVideoId })}
    />
  );
}
