import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import type { MeetingRead } from '@/apis/generated/types.gen';
import { JOIN_TIMEOUT_MS } from '@/domain/meetings/schedule';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { chooseScreenAtom } from '@/stores/activity';
import { nowAtom } from '@/stores/clock';
import { updateMeetingAttemptAtom } from '@/stores/meetings';

const FAILURE_NOTICE_DURATION_MS = MINUTE_MS;
const RELOAD_DELAY_MS = 10 * SECOND_MS;

interface MeetingAttemptControls {
  phase: 'joining' | 'joined' | 'failed';
  /** False while waiting to reload a page that failed. */
  isPageOpen: boolean;
  handleJoined(): void;
  handlePageError(): void;
  leaveMeeting(): void;
}

/** Gives the page two minutes to join, and the same again whenever it drops out. */
export function useMeetingAttempt(meeting: MeetingRead): MeetingAttemptControls {
  const now = useAtomValue(nowAtom);
  const updateAttempt = useSetAtom(updateMeetingAttemptAtom);
  const chooseScreen = useSetAtom(chooseScreenAtom);
  const [joinDeadline, setJoinDeadline] = useState<number | null>(now + JOIN_TIMEOUT_MS);
  const [reloadAt, setReloadAt] = useState(0);

  const hasFailed = joinDeadline !== null && now >= joinDeadline;
  const isNoticeOver = hasFailed && now >= joinDeadline + FAILURE_NOTICE_DURATION_MS;

  useEffect(() => {
    if (hasFailed) void updateAttempt(meeting, { outcome: 'failed', isReported: false });
  }, [hasFailed, meeting, updateAttempt]);

  useEffect(() => {
    if (isNoticeOver) void updateAttempt(meeting, { isClosed: true });
  }, [isNoticeOver, meeting, updateAttempt]);

  const activePhase = joinDeadline === null ? 'joined' : 'joining';
  return {
    phase: hasFailed ? 'failed' : activePhase,
    isPageOpen: !hasFailed && now >= reloadAt,
    handleJoined() {
      setJoinDeadline(null);
      void updateAttempt(meeting, { outcome: 'joined', isReported: false });
    },
    handlePageError() {
      setReloadAt(now + RELOAD_DELAY_MS);
      setJoinDeadline(joinDeadline ?? now + JOIN_TIMEOUT_MS);
    },
    leaveMeeting() {
      chooseScreen(null);
      void updateAttempt(meeting, { isClosed: true });
    },
  };
}
