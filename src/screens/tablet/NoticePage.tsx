import type { ReactElement, ReactNode } from 'react';

import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletNotice, type TabletNoticeProps } from '@/components/tablet/TabletNotice';
import type { ColorName } from '@/config/tokens';

import { RecipientPage } from './RecipientPage';

interface NoticePageProps extends TabletNoticeProps {
  color?: ColorName;
  header?: ReactNode;
  /** Shown under the notice. */
  children?: ReactNode;
}

/** A page with one notice: a confirmation, an empty state or an error. */
export function NoticePage({ color, header, children, ...notice }: NoticePageProps): ReactElement {
  return (
    <RecipientPage color={color} header={header}>
      <TabletCard className="flex-1">
        <TabletNotice {...notice} />
      </TabletCard>
      {children}
    </RecipientPage>
  );
}
