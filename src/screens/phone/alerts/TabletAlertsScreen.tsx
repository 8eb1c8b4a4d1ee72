import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DetailPage } from '@/components/DetailPage';

import { AlertFeed } from './AlertFeed';

export function TabletAlertsScreen({
  route,
}: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const { tabletId } = route.params;
  return (
    <DetailPage title="Alerts" tabletId={tabletId} isScrollable={false}>
      <AlertFeed tabletId={tabletId} />
    </DetailPage>
  );
}
