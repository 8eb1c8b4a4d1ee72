import { useAtomValue } from 'jotai';

import { listTracksOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { tracksAtom } from '@/stores/music';
import { pairedTabletIdAtom } from '@/stores/session';

import { useSyncedQuery } from '../useSyncedQuery';
import { useMusicPlayback } from './useMusicPlayback';

export function useMusicRuntime(): void {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  useSyncedQuery(listTracksOptions({ path: { tablet_id: tabletId } }), tracksAtom);
  useMusicPlayback();
}
