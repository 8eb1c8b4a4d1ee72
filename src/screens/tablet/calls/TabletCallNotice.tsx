import type { ReactElement } from 'react';

import type { CallState } from '@/domain/calls/callState';
import type { CallNotice } from '@/domain/calls/wording';

import { CallHeadline } from './CallHeadline';
import { RecipientPage } from '../RecipientPage';

interface TabletCallNoticeProps {
  call: CallState;
  notice: CallNotice;
}

/** Has no button where End was, so a repeated tap on End lands on nothing. */
export function TabletCallNotice({ call, notice }: TabletCallNoticeProps): ReactElement {
  return (
    <RecipientPage color={call.isCallRequestSent ? 'greenTint' : 'page'}>
      <CallHeadline name={call.peerName} {...notice} />
    </RecipientPage>
  );
}
