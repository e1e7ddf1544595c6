import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred } from './Deferred';

/** Fills the remaining space. Its first row stays in view when rows are added or filtered. */
export function ItemList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <View style={styles.container}>
      <Deferred>
        <FlashList
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          {...props}
        />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
