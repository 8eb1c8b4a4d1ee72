import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  deletePhotos,
  type PhotoPage,
  type PhotoRead,
  type PhotoUpdate,
  updatePhoto,
} from '@/apis/generated';
import { listPhotosInfiniteOptions } from '@/apis/generated/@tanstack/react-query.gen';

import { flattenPages } from '../flattenPages';
import { useInvalidateResources } from '../useInvalidateResources';

const PAGE_SIZE = 500;

export interface PhotoList {
  photos: PhotoRead[];
  totalCount: number;
}

function selectPhotoList(data: InfiniteData<PhotoPage>): PhotoList {
  return { photos: flattenPages(data), totalCount: data.pages[0]?.total_count ?? 0 };
}

export function usePhotoList(
  tabletId: string,
  isEnabled = true,
): UseInfiniteQueryResult<PhotoList, unknown> {
  const options = { path: { tablet_id: tabletId }, query: { limit: PAGE_SIZE } };
  return useInfiniteQuery({
    ...listPhotosInfiniteOptions(options),
    initialPageParam: options,
    getNextPageParam: (page) => page.next_cursor,
    select: selectPhotoList,
    enabled: isEnabled,
  });
}

interface PhotoActions {
  savePhoto(photoId: string, change: PhotoUpdate): Promise<void>;
  removePhotos(photoIds: string[]): Promise<void>;
}

/** Each action resolves once the list shows its result. */
export function usePhotoActions(tabletId: string): PhotoActions {
  const invalidateResources = useInvalidateResources();
  return {
    async savePhoto(photoId, body) {
      const path = { tablet_id: tabletId, photo_id: photoId };
      await updatePhoto({ path, body, throwOnError: true });
      await invalidateResources('photos');
    },
    async removePhotos(photoIds) {
      const path = { tablet_id: tabletId };
      await deletePhotos({ path, body: { photo_ids: photoIds }, throwOnError: true });
      await invalidateResources('photos', 'media');
    },
  };
}
