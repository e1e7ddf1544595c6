import type { ReactNode } from 'react';

import { SearchField } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';

interface Props {
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

/** Android's Back button closes the search before it leaves the tab. */
export function WordSearchField({ query, onChangeQuery, onClose }: Props): ReactNode {
  useBackHandler(onClose);
  return (
    <SearchField
      autoFocus
      label="Search words and meanings"
      value={query}
      onChangeText={onChangeQuery}
    />
  );
}
