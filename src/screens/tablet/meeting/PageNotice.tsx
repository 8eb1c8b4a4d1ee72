import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabletNotice, type TabletNoticeProps } from '@/components/tablet/TabletNotice';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';

/** Covers an embedded page while it loads, or after it has failed. */
export function PageNotice(notice: TabletNoticeProps): ReactNode {
  useScreenReaderAnnouncement(notice.title);
  return (
    <View className="absolute inset-0 bg-surface p-6">
      <TabletNotice {...notice} />
    </View>
  );
}
