import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from './time';

const HELP_COUNTDOWN_MS = 5 * SECOND_MS;
const FULL_SCREEN_DURATION_MS = MINUTE_MS;
/** How long the server repeats an unacknowledged Help alert. */
const ALERT_REPEAT_DURATION_MS = 30 * MINUTE_MS;
const ACKNOWLEDGED_BANNER_DURATION_MS = 30 * MINUTE_MS;

export const helpRequestSchema = z.object({
  id: z.string(),
  /** The end of the countdown. Nothing is reported before it. */
  requestedAt: z.number(),
  /** The start of the latest full-screen period. */
  expandedAt: z.number(),
  /** When the recipient said "I'm OK". The request stays on disk until the server has that. */
  endedAt: z.number().nullable(),
  acknowledgement: z.object({ name: z.string(), receivedAt: z.number() }).nullable(),
});

export type HelpRequest = z.infer<typeof helpRequestSchema>;
export type HelpPhase = 'idle' | 'countdown' | 'screen' | 'banner';

export interface HelpMessage {
  status: 'trying' | 'seen' | 'unreachable' | 'unanswered';
  headline: string;
  advice: string;
}

function isActive(request: HelpRequest, now: number): boolean {
  if (request.endedAt !== null) return false;
  const receivedAt = request.acknowledgement?.receivedAt;
  return receivedAt === undefined || now < receivedAt + ACKNOWLEDGED_BANNER_DURATION_MS;
}

/** The upper bound keeps a clock that was set back from prolonging the countdown. */
function isCountingDown(request: HelpRequest, now: number): boolean {
  const remainingMs = request.requestedAt - now;
  return remainingMs > 0 && remainingMs <= HELP_COUNTDOWN_MS;
}

function isFamilyBeingAlerted(request: HelpRequest, now: number): boolean {
  return !request.acknowledgement && now < request.requestedAt + ALERT_REPEAT_DURATION_MS;
}

/** Returns the request that the tablet shows: the newest that is neither ended nor expired. */
export function selectActiveHelpRequest(
  requests: HelpRequest[],
  now: number,
): HelpRequest | undefined {
  return requests.filter((request) => isActive(request, now)).at(-1);
}

export function selectHelpPhase(requests: HelpRequest[], now: number): HelpPhase {
  const request = selectActiveHelpRequest(requests, now);
  if (!request) return 'idle';
  if (isCountingDown(request, now)) return 'countdown';
  return Math.abs(now - request.expandedAt) < FULL_SCREEN_DURATION_MS ? 'screen' : 'banner';
}

/** Returns the requests whose start or end the server has yet to confirm or acknowledge. */
export function selectReportableHelpRequests(requests: HelpRequest[], now: number): HelpRequest[] {
  return requests.filter(
    (request) =>
      request.endedAt !== null || (!isCountingDown(request, now) && !request.acknowledgement),
  );
}

/**
 * Starts a countdown. While the family is still being alerted it shows the running request again
 * instead, so that repeated presses do not multiply the alerts.
 */
export function startHelpRequest(requests: HelpRequest[], id: string, now: number): HelpRequest[] {
  const active = selectActiveHelpRequest(requests, now);
  if (active && isFamilyBeingAlerted(active, now)) {
    return requests.map((request) =>
      request === active ? { ...request, expandedAt: now } : request,
    );
  }
  const requestedAt = now + HELP_COUNTDOWN_MS;
  return [
    ...requests.filter((request) => request.endedAt !== null || isActive(request, now)),
    { id, requestedAt, expandedAt: requestedAt, endedAt: null, acknowledgement: null },
  ];
}

/** Discards a request during its countdown. Once it may have been reported, ends it instead. */
export function cancelHelpRequest(requests: HelpRequest[], now: number): HelpRequest[] {
  const active = selectActiveHelpRequest(requests, now);
  if (active && isCountingDown(active, now))
    return requests.filter((request) => request !== active);
  return requests.map((request) =>
    isActive(request, now) ? { ...request, endedAt: now } : request,
  );
}

/** Applies the server's reply to `reported`, which may be older than the stored request. */
export function applyHelpReply(
  requests: HelpRequest[],
  reported: HelpRequest,
  acknowledgedByName: string | null,
  now: number,
): HelpRequest[] {
  if (reported.endedAt !== null) return requests.filter(({ id }) => id !== reported.id);
  if (acknowledgedByName === null) return requests;
  const acknowledgement = { name: acknowledgedByName, receivedAt: now };
  return requests.map((request) =>
    request.id === reported.id ? { ...request, acknowledgement } : request,
  );
}

export function getHelpMessage(
  request: HelpRequest,
  context: { isServerReachable: boolean; emergencyNumber: string; now: number },
): HelpMessage {
  const callAdvice = `Call ${context.emergencyNumber} from a phone.`;
  const emergencyAdvice = `In an emergency, call ${context.emergencyNumber} from a phone.`;
  if (request.acknowledgement) {
    const headline = `${request.acknowledgement.name} has seen this`;
    return { status: 'seen', headline, advice: emergencyAdvice };
  }
  if (!context.isServerReachable) {
    return { status: 'unreachable', headline: "I can't reach anyone", advice: callAdvice };
  }
  if (!isFamilyBeingAlerted(request, context.now)) {
    return { status: 'unanswered', headline: 'Nobody has answered yet', advice: callAdvice };
  }
  return { status: 'trying', headline: 'Trying to reach your family', advice: emergencyAdvice };
}

/** Spaces out the digits, so that "911" is not read as "nine hundred eleven". */
export function formatSpokenHelpMessage({ headline, advice }: HelpMessage): string {
  return `${headline}. ${advice.replace(/(\d)(?=\d)/g, '$1 ')}`;
}
