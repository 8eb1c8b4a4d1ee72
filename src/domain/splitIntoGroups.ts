/** Splits `items` into consecutive groups of `groupSize`. The last group may be shorter. */
export function splitIntoGroups<Item>(items: readonly Item[], groupSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupSize) }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}
