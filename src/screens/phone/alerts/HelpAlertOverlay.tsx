import { TopmostLayer } from '@/components/TopmostLayer';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import type { AlertRead } from '@/apis/generated/types.gen';
import { MINUTE_MS } from '@/domain/time';
import { useAlertSummary } from '@/hooks/alerts/useAlertSummary';
import { useGetCurrentTime } from '@/hooks/useClock';
import { nowAtom } from '@/stores/clock';

import { HelpAlertPrompt } from './HelpAlertPrompt';

const SNOOZE_DURATION_MS = 2 * MINUTE_MS;

function HelpAlertQueue({ alerts }: { alerts: AlertRead[] }): ReactNode {
  const now = useAtomValue(nowAtom);
  const getCurrentTime = useGetCurrentTime();
  const [snoozeEndTimes, setSnoozeEndTimes] = useState<Record<string, number>>({});
  const alert = alerts.find(({ id }) => now >= (snoozeEndTimes[id] ?? 0));
  if (!alert) return null;

  const snoozeAlert = (): void =>
    setSnoozeEndTimes({ ...snoozeEndTimes, [alert.id]: getCurrentTime() + SNOOZE_DURATION_MS });

  return (
    <TopmostLayer label={alert.title} onRequestClose={snoozeAlert}>
      <HelpAlertPrompt key={alert.id} alert={alert} onSnooze={snoozeAlert} />
    </TopmostLayer>
  );
}

/** Covers whatever the phone shows while a Help alert is open. */
export function HelpAlertOverlay(): ReactNode {
  const alerts = useAlertSummary().data?.top_alerts.filter(({ kind }) => kind === 'help') ?? [];
  return alerts.length > 0 ? <HelpAlertQueue alerts={alerts} /> : null;
}
