import {
  claimTablet,
  deleteTablet,
  unlinkDevice,
  updateTablet,
  type ClaimCreate,
} from '@/apis/generated';
import type { TabletDetails } from '@/domain/tablets/schemas';

import { useInvalidateResources } from '../useInvalidateResources';

interface TabletActions {
  /** Resolves to the ID of the paired tablet. */
  pairTablet: (claim: ClaimCreate) => Promise<string>;
  saveDetails: (tabletId: string, details: TabletDetails) => Promise<void>;
  unlinkTablet: (tabletId: string) => Promise<void>;
  eraseTablet: (tabletId: string) => Promise<void>;
}

export function useTabletActions(): TabletActions {
  const invalidateResources = useInvalidateResources();
  return {
    async pairTablet(body) {
      const { data } = await claimTablet({ body, throwOnError: true });
      await invalidateResources('tablets');
      return data.id;
    },
    async saveDetails(tabletId, body) {
      await updateTablet({ path: { tablet_id: tabletId }, body, throwOnError: true });
      await invalidateResources('tablets');
    },
    async eraseTablet(tabletId) {
      await deleteTablet({ path: { tablet_id: tabletId }, throwOnError: true });
      await invalidateResources('tablets');
    },
    async unlinkTablet(tabletId) {
      await unlinkDevice({ path: { tablet_id: tabletId }, throwOnError: true });
      await invalidateResources('tablets');
    },
  };
}
