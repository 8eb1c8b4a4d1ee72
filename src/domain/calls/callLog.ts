import type { CallRead } from '@/apis/generated';

import { MINUTE_MS } from '../time';

import type { CallEndReason } from './callState';

export interface CallResult {
  label: string;
  tone: 'done' | 'missed' | 'unknown' | 'upcoming';
}

const UNCONNECTED_RESULTS: Record<CallEndReason, CallResult> = {
  hung_up: { label: 'Canceled', tone: 'unknown' },
  declined: { label: 'Declined', tone: 'unknown' },
  busy: { label: 'Busy', tone: 'unknown' },
  no_answer: { label: 'No answer', tone: 'missed' },
  unreachable: { label: 'No answer', tone: 'missed' },
  connection_failed: { label: 'Failed', tone: 'missed' },
  permission_denied: { label: 'Camera blocked', tone: 'missed' },
  access_revoked: { label: 'Not allowed', tone: 'missed' },
};

export function formatMinutes(durationMs: number): string {
  if (durationMs < MINUTE_MS) return 'Under 1 min';
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} hr ${minuteCount % 60} min`;
}

export function getCallResult(call: CallRead): CallResult {
  if (call.ended_at === null) {
    return { label: call.state === 'connected' ? 'On now' : 'Ringing', tone: 'upcoming' };
  }
  // A call without a reason was closed because the tablet stopped reporting.
  const reason = call.end_reason ?? 'connection_failed';
  if (call.connected_at !== null) {
    const label = formatMinutes(Date.parse(call.ended_at) - Date.parse(call.connected_at));
    return reason === 'connection_failed'
      ? { label: `${label} · dropped`, tone: 'unknown' }
      : { label, tone: 'done' };
  }
  if (reason === 'unreachable' && call.direction === 'to_tablet') {
    return { label: 'Tablet offline', tone: 'missed' };
  }
  return UNCONNECTED_RESULTS[reason];
}

export function describeCallParties(
  { caller, direction }: CallRead,
  recipientName: string,
): string {
  return direction === 'to_tablet'
    ? `${caller?.display_name ?? 'A former contact'} called`
    : `${recipientName} called ${caller?.display_name ?? 'a former contact'}`;
}
