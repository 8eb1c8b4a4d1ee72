import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteTrack, type TrackRead, updateTrack } from '@/apis/generated';
import { listTracksOptions } from '@/apis/generated/@tanstack/react-query.gen';

import { useInvalidateResources } from '../useInvalidateResources';

export function useTrackList(tabletId: string): UseQueryResult<TrackRead[], unknown> {
  return useQuery(listTracksOptions({ path: { tablet_id: tabletId } }));
}

interface TrackActions {
  renameTrack(title: string): Promise<void>;
  removeTrack(): Promise<void>;
}

/** Each action resolves once the list shows its result. */
export function useTrackActions(tabletId: string, trackId: string): TrackActions {
  const invalidateResources = useInvalidateResources();
  const options = { path: { tablet_id: tabletId, track_id: trackId }, throwOnError: true } as const;
  return {
    async renameTrack(title) {
      await updateTrack({ ...options, body: { title } });
      await invalidateResources('music');
    },
    async removeTrack() {
      await deleteTrack(options);
      await invalidateResources('music', 'media');
    },
  };
}
