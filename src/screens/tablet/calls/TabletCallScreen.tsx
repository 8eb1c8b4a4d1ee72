import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { isAwaitingAnswer } from '@/domain/calls/callState';
import { getTabletEndNotice } from '@/domain/calls/wording';
import { activeCallAtom, callStateAtom } from '@/stores/call';

import { TabletCallNotice } from './TabletCallNotice';
import { TabletLiveCall } from './TabletLiveCall';
import { TabletRing } from './TabletRing';

export function TabletCallScreen(): ReactElement | null {
  const call = useAtomValue(callStateAtom);
  const activeCall = useAtomValue(activeCallAtom);
  if (!call || !activeCall) return null;

  const notice = call.phase === 'ended' ? getTabletEndNotice(call) : null;
  if (notice) return <TabletCallNotice call={call} notice={notice} />;
  if (call.phase === 'ended' || isAwaitingAnswer(call)) {
    const reason = call.direction === 'incoming' ? 'declined' : 'hung_up';
    return <TabletRing key={call.id} call={call} onEnd={() => activeCall.end(reason)} />;
  }
  return <TabletLiveCall call={call} onEnd={() => activeCall.end('hung_up')} />;
}
