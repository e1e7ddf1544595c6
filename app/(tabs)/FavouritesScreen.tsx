import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteRow } from '@/components/favourites/FavouriteRow';
import {
  AppText,
  Button,
  EmptyState,
  ItemList,
  ScreenContainer,
  ScreenHeader,
  SegmentedControl,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Favourite } from '@/lib/favourites/favourite';
import { useFavouritesStore } from '@/stores/favouritesStore';
import { spacingScale } from '@/theme';

const KIND_CHOICES = [
  { value: 'video', label: 'Videos' },
  { value: 'playlist', label: 'Playlists' },
] as const;

export function FavouritesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [kind, setKind] = useState<Favourite['kind']>('video');
  const favourites = useFavouritesStore((state) => state.favourites).filter(
    (favourite) => favourite.kind === kind,
  );

  return (
    <ScreenContainer hasBottomBar>
      <ScreenHeader title="Favourites" />
      <View style={styles.tabs}>
        <SegmentedControl choices={KIND_CHOICES} value={kind} onChange={setKind} />
      </View>
      {favourites.length === 0 ? (
        <EmptyState
          icon="heart"
          tone="red"
          title={`No favourite ${kind}s yet`}
          message={`Tap the heart on a ${kind} to keep it here.`}
        >
          <Button
            variant="outline"
            label={`Browse ${kind}s`}
            onPress={() => navigation.navigate('Tabs', { screen: 'Browse', params: {} })}
          />
        </EmptyState>
      ) : (
        <ItemList
          data={favourites}
          keyExtractor={(favourite) => favourite.id}
          renderItem={({ item }) => <FavouriteRow favourite={item} />}
          ListFooterComponent={
            <AppText variant="caption" color="textMuted" align="center" style={styles.hint}>
              Swipe left to remove, or open it and tap the heart.
            </AppText>
          }
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.sm },
  hint: { padding: spacingScale.lg },
});
