import type { ReactElement } from 'react';

import { TabletPage } from '@/components/tablet/TabletPage';
import type { CallState } from '@/domain/calls/callState';
import type { CallNotice } from '@/domain/calls/wording';

import { HelpButton } from '../help/HelpButton';
import { CallHeadline } from './CallHeadline';

interface TabletCallNoticeProps {
  call: CallState;
  notice: CallNotice;
}

/** Has no button where End was, so a repeated tap on End lands on nothing. */
export function TabletCallNotice({ call, notice }: TabletCallNoticeProps): ReactElement {
  return (
    <TabletPage color={call.isCallRequestSent ? 'greenTint' : 'page'} headerEnd={<HelpButton />}>
      <CallHeadline name={call.peerName} {...notice} />
    </TabletPage>
  );
}
