import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import { BrowseResults } from '@/components/catalogue/BrowseResults';
import { FilterBar } from '@/components/catalogue/FilterBar';
import { ScreenContainer, ScreenHeader, SearchField } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TabParamList } from '@/lib/navigation/routes';

const SEARCH_DEBOUNCE_MS = 250;

export function BrowseScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Browse'>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const filters = { ...route.params, q: query || undefined };

  function clearFilters(): void {
    setSearchText('');
    navigation.replaceParams({});
  }

  return (
    <ScreenContainer hasBottomBar>
      <ScreenHeader title="Browse" />
      <SearchField label="Search videos" value={searchText} onChangeText={setSearchText} />
      <FilterBar filters={filters} onChange={navigation.setParams} />
      <BrowseResults filters={filters} onClearFilters={clearFilters} />
      <AdSlot />
    </ScreenContainer>
  );
}
