import type { InfiniteData } from '@tanstack/react-query';

/** Joins the items of an infinite query's loaded pages, in order. */
export function flattenPages<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap((page) => page.items);
}
