import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { reportHelpRequest } from '@/apis/generated/sdk.gen';
import { applyHelpReply, selectReportableHelpRequests, type HelpRequest } from '@/domain/help';
import { SECOND_MS } from '@/domain/time';
import { announceAtom } from '@/stores/announcer';
import { audioOwnerAtom } from '@/stores/audio';
import { nowAtom } from '@/stores/clock';
import {
  helpMessageAtom,
  helpPhaseAtom,
  helpRequestsAtom,
  isHelpDeliveredAtom,
} from '@/stores/help';
import { pairedTabletIdAtom } from '@/stores/session';

const REPORT_INTERVAL_MS = 5 * SECOND_MS;

const reportableRequestsAtom = atom((get) =>
  selectReportableHelpRequests(get(helpRequestsAtom), get(nowAtom)),
);

/** Changes whenever there is something new to report, and is empty when there is nothing. */
const reportKeyAtom = atom((get) =>
  get(reportableRequestsAtom)
    .map(({ id, endedAt }) => `${id}:${endedAt}`)
    .join(),
);

const reportRequestAtom = atom(null, async (get, set, request: HelpRequest) => {
  const { data } = await reportHelpRequest({
    path: { tablet_id: get(pairedTabletIdAtom), request_id: request.id },
    body: {
      requested_at: new Date(request.requestedAt).toISOString(),
      ended_at: request.endedAt === null ? null : new Date(request.endedAt).toISOString(),
    },
    throwOnError: true,
  });
  const name = data.acknowledged_by_name;
  await set(helpRequestsAtom, (requests) => applyHelpReply(requests, request, name, get(nowAtom)));
  // The full screen speaks for itself; the banner must not talk over a call or a reminder.
  if (name !== null && get(helpPhaseAtom) === 'banner' && get(audioOwnerAtom) === null) {
    void set(announceAtom, { text: get(helpMessageAtom)?.headline });
  }
});

const reportRequestsAtom = atom(null, async (get, set, signal: AbortSignal) => {
  const reports = get(reportableRequestsAtom).map((request) => set(reportRequestAtom, request));
  const isDelivered = (await Promise.allSettled(reports)).at(-1)?.status === 'fulfilled';
  if (!signal.aborted) set(isHelpDeliveredAtom, isDelivered);
  return isDelivered;
});

/** Reports each Help request until the family has seen it or the server has its end. */
export function useHelpRuntime(): void {
  const reportKey = useAtomValue(reportKeyAtom);
  const reportRequests = useSetAtom(reportRequestsAtom);
  const setIsDelivered = useSetAtom(isHelpDeliveredAtom);

  // The report is idempotent and its reply is the status, so it runs as a query: the `help` change
  // event and each reconnection then repeat it at once.
  useQuery({
    queryKey: [{ tags: ['help'] }, reportKey],
    queryFn: ({ signal }) => reportRequests(signal),
    enabled: reportKey !== '',
    refetchInterval: REPORT_INTERVAL_MS,
    refetchIntervalInBackground: true,
    gcTime: 0,
  });

  useEffect(() => setIsDelivered(null), [reportKey, setIsDelivered]);
}
