import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { isAwaitingAnswer } from '@/domain/calls/callState';
import { getRingTitle, getTabletEndNotice } from '@/domain/calls/wording';
import { SECOND_MS } from '@/domain/time';
import { callStateAtom, dismissCallAtom, isCallLiveAtom } from '@/stores/call';

import { useAnnouncement } from '../useAnnouncer';
import { useAudioClaim } from '../useAudioClaim';
import { useCallEvents } from './useCallEvents';
import { useRingtone } from './useRingtone';

export const SHORT_NOTICE_DURATION_MS = 2 * SECOND_MS;
const SPOKEN_NOTICE_DURATION_MS = 8 * SECOND_MS;

/** The tablet's side of calls: socket events, the ring's sound and the end notice. */
export function useCallRuntime(): void {
  const call = useAtomValue(callStateAtom);
  const dismissCall = useSetAtom(dismissCallAtom);
  const isRinging = call !== null && isAwaitingAnswer(call);
  const notice = call?.phase === 'ended' ? getTabletEndNotice(call) : null;
  const spokenNotice = notice?.message ? notice.title : undefined;
  const hasNotice = notice !== null;

  useCallEvents('tablet');
  useAudioClaim('call', useAtomValue(isCallLiveAtom));
  useRingtone(call?.phase === 'ringing');
  useAnnouncement({ text: isRinging ? getRingTitle(call) : spokenNotice }, call?.id);

  useEffect(() => {
    if (!hasNotice) return;
    const durationMs = spokenNotice ? SPOKEN_NOTICE_DURATION_MS : SHORT_NOTICE_DURATION_MS;
    const timeoutId = setTimeout(dismissCall, durationMs);
    return () => clearTimeout(timeoutId);
  }, [hasNotice, spokenNotice, dismissCall]);
}
