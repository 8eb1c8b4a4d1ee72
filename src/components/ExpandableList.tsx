import { useState, type ReactElement, type ReactNode } from 'react';

import { ActionButton } from './ActionButton';

interface ExpandableListProps<TItem> {
  items: TItem[];
  batchSize: number;
  children: (visibleItems: TItem[]) => ReactNode;
}

/** Renders `batchSize` more of `items` on each press, for a long list inside a scrolling page. */
export function ExpandableList<TItem>({
  items,
  batchSize,
  children,
}: ExpandableListProps<TItem>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(batchSize);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {hiddenCount > 0 && (
        <ActionButton
          label={`Show more (${hiddenCount} left)`}
          variant="secondary"
          isCompact
          onPress={() => setVisibleCount(visibleCount + batchSize)}
        />
      )}
    </>
  );
}
