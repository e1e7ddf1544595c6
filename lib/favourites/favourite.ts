import * as v from 'valibot';

import { idSchema, timestampSchema } from '@/lib/fieldSchemas';

export const favouriteSchema = v.object({
  id: idSchema,
  kind: v.picklist(['video', 'playlist']),
  refId: idSchema,
  createdAt: timestampSchema,
});

export type Favourite = v.InferOutput<typeof favouriteSchema>;
export type FavouriteTarget = Pick<Favourite, 'kind' | 'refId'>;

export function isSameTarget(first: FavouriteTarget, second: FavouriteTarget): boolean {
  return first.kind === second.kind && first.refId === second.refId;
}

/** Returns one favourite per target, newest first. An existing favourite wins over an added one. */
export function mergeFavourites(existing: Favourite[], added: Favourite[]): Favourite[] {
  const favouritesByTarget = new Map(
    [...added, ...existing].map((favourite) => [`${favourite.kind}:${favourite.refId}`, favourite]),
  );
  return [...favouritesByTarget.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
