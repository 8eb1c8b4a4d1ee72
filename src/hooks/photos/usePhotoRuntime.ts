import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { listRecentPhotosOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { allPhotosAtom, recentPhotosAtom } from '@/stores/photos';
import { pairedTabletIdAtom } from '@/stores/session';

import { useSyncedQuery } from '../useSyncedQuery';
import { usePhotoCache } from './usePhotoCache';
import { usePhotoList } from './usePhotos';

/** Loads every page into `allPhotosAtom` while there are more photos than the cache holds. */
function useAllPhotos(tabletId: string): void {
  const setAllPhotos = useSetAtom(allPhotosAtom);
  const recentPhotos = useAtomValue(recentPhotosAtom);
  const isEnabled = recentPhotos !== null && recentPhotos.total_count > recentPhotos.items.length;
  const { data, hasNextPage, fetchNextPage, isFetching, isError } = usePhotoList(
    tabletId,
    isEnabled,
  );

  useEffect(() => {
    if (isEnabled && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [data, fetchNextPage, hasNextPage, isEnabled, isError, isFetching]);

  useEffect(() => {
    setAllPhotos(isEnabled && data ? data.photos : null);
  }, [data, isEnabled, setAllPhotos]);
}

/** Keeps the tablet's photo list and disk cache in step with the server. */
export function usePhotoRuntime(): void {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  useSyncedQuery(listRecentPhotosOptions({ path: { tablet_id: tabletId } }), recentPhotosAtom);
  useAllPhotos(tabletId);
  usePhotoCache();
}
