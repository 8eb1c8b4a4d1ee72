import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

/** A placeholder block; `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={mergeClassNames('rounded-lg bg-divider', className)} />;
}

/** Groups placeholder blocks into one element that a screen reader names "Loading". */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  return <View accessible role="progressbar" aria-label="Loading" {...viewProps} />;
}

/** Placeholder cards in the layout of a list row: icon box, title and subtitle. */
export function SkeletonList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-3.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 rounded-card border-2 border-divider bg-surface p-3.5"
        >
          <Skeleton className="h-11 w-11 rounded-control" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
