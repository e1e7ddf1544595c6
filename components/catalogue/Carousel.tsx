import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui';
import { spacingScale } from '@/theme';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  onSeeAll: () => void;
}

export function Carousel<Item extends { id: string }>({
  title,
  items,
  renderCard,
  onSeeAll,
}: Props<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <View>
      <SectionTitle title={title} onSeeAll={onSeeAll} />
      <FlatList
        horizontal
        data={items}
        renderItem={({ item }) => renderCard(item)}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.xs,
  },
});
