import { type RandomSource, shuffleItems } from '@/lib/random';

/** Shuffles into an order that differs from that of `items`, unless all items are equal. */
export function shuffleOutOfOrder<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffledItems = shuffleItems(items, random);
  const isUnchanged = shuffledItems.every((item, index) => item === items[index]);
  return isUnchanged ? [...items.slice(1), ...items.slice(0, 1)] : shuffledItems;
}
