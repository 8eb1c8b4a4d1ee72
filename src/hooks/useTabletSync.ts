import { useAtomValue } from 'jotai';

import {
  getDeviceOptions,
  getTabletSettingsOptions,
} from '@/apis/generated/@tanstack/react-query.gen';
import { pairedTabletIdAtom } from '@/stores/session';
import { tabletProfileAtom, tabletSettingsAtom } from '@/stores/tablet';

import { useSyncedQuery } from './useSyncedQuery';

/** Keeps the paired tablet's profile, tier and settings on disk. */
export function useTabletSync(): void {
  const path = { tablet_id: useAtomValue(pairedTabletIdAtom) };
  useSyncedQuery(getDeviceOptions(), tabletProfileAtom);
  useSyncedQuery(getTabletSettingsOptions({ path }), tabletSettingsAtom);
}
