import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PhotoRead } from '@/apis/generated';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';

import { PhotoTile } from './PhotoTile';
import type { GridController } from './useGridMode';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 12;
/** With each tile's own padding, this makes the page margin. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

interface PhotoGridProps {
  photos: PhotoRead[];
  controller: GridController;
  header: ReactElement;
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function PhotoGrid({
  photos,
  controller,
  header,
  footer,
  onEndReached,
}: PhotoGridProps): ReactElement {
  return (
    <FlashList
      testID="photo-grid"
      data={photos}
      numColumns={COLUMN_COUNT}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item, index }) => (
        <PhotoTile photo={item} index={index} controller={controller} />
      )}
      // Anchoring on a photo would scroll the grid after a move, and hide new photos above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={<View className="gap-3.5 px-1 pb-2 pt-1">{header}</View>}
      ListFooterComponent={footer && <View className="px-1 pt-2">{footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={4}
    />
  );
}

export function PhotoGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="-mx-1 flex-row flex-wrap">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="w-1/3 p-1">
          <Skeleton className="aspect-square rounded-control" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
