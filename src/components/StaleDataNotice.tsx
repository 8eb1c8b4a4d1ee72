import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { isOfflineAtom } from '@/stores/connection';

import { Notice } from './Notice';

/** Warns that cached data may be outdated, while offline or after a failed refetch. */
export function StaleDataNotice({
  query,
}: {
  query: { data: unknown; error: unknown };
}): ReactNode {
  const isOffline = useAtomValue(isOfflineAtom);
  if (query.data === undefined || !(isOffline || query.error)) return null;
  return (
    <Notice
      tone="unknown"
      icon={WifiOff}
      message="This phone can't reach Kinlight, so what you see may be out of date."
    />
  );
}
