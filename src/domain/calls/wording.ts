import { SECOND_MS } from '../time';

import { formatMinutes } from './callLog';
import type { CallState } from './callState';

export interface CallNotice {
  title: string;
  message?: string;
}

/** Formats a duration as "4:07", or "1:04:07" from one hour. */
export function formatCallDuration(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(secondCount / 3600);
  const minutes = String(Math.floor(secondCount / 60) % 60);
  const seconds = String(secondCount % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Describes which of the other party's devices are off, or returns null when both are on. */
export function describeRemoteMedia({ peerName, remoteMedia }: CallState): string | null {
  const { isMicrophoneOn, isCameraOn } = remoteMedia;
  if (isMicrophoneOn && isCameraOn) return null;
  if (isMicrophoneOn) return `${peerName}'s camera is off`;
  return isCameraOn
    ? `${peerName}'s microphone is off`
    : `${peerName}'s camera and microphone are off`;
}

export function getPhoneEndNotice({
  outcome,
  peerName,
  connectedAt,
  endedAt,
}: CallState): CallNotice {
  switch (outcome) {
    case 'busy':
      return {
        title: `${peerName} is on another call`,
        message: 'The tablet is busy. Try again in a few minutes.',
      };
    case 'declined':
      return {
        title: `${peerName} can't talk right now`,
        message: `${peerName} chose "Not now". You can send a message instead.`,
      };
    case 'unreachable':
      return {
        title: 'Tablet offline',
        message: `${peerName}'s tablet may be turned off or have no internet. A message will be shown when it's back.`,
      };
    case 'no_answer':
      return { title: 'No answer', message: `${peerName}'s tablet didn't pick up.` };
    case 'connection_failed':
      return connectedAt === null
        ? {
            title: 'Call failed',
            message: "The video couldn't connect. Check your connection and try again.",
          }
        : { title: 'Call dropped', message: "The connection was lost and didn't come back." };
    case 'server_unreachable':
      return {
        title: 'Call failed',
        message: "We couldn't reach Kinlight. Check your connection and try again.",
      };
    case 'capture_denied':
      return {
        title: 'Allow your camera and microphone',
        message: `Kinlight needs them so ${peerName} can see and hear you. Turn them on in Settings, then call again.`,
      };
    case 'permission_denied':
      return {
        title: "The tablet's camera is blocked",
        message: `Someone with ${peerName} needs to allow the camera and microphone for Kinlight in the tablet's Settings.`,
      };
    case 'access_revoked':
      return {
        title: connectedAt === null ? "Calls aren't turned on for you" : 'Call ended',
        message: `A caregiver can turn on your calls to ${peerName} under Contacts.`,
      };
    case 'rate_limited':
      return {
        title: 'Try again a little later',
        message: `${peerName}'s tablet has rung several times already. You can call again in 10 minutes, or send a message now.`,
      };
    case 'plus_required':
      return { title: 'Upgrade to unlock', message: 'Video calls are part of Kinlight Plus.' };
    default:
      if (connectedAt === null || endedAt === null) return { title: 'Call ended' };
      return {
        title: 'Call ended',
        message: `${peerName} · ${formatMinutes(endedAt - connectedAt)}`,
      };
  }
}

/** Returns null while the server has not yet said whether it sent a call request. */
export function getTabletEndNotice(call: CallState): CallNotice | null {
  const { peerName, outcome, connectedAt, isCallRequestSent } = call;
  if (connectedAt !== null && outcome === 'connection_failed') {
    return { title: 'The call was cut off', message: 'The internet connection was lost.' };
  }
  if (connectedAt !== null || call.direction === 'incoming' || outcome === 'hung_up') {
    return { title: 'Call ended' };
  }
  if (isCallRequestSent === null) return null;
  return isCallRequestSent
    ? {
        title: `I've told ${peerName} you'd like to talk`,
        message: `${peerName} can call you back.`,
      }
    : {
        title: `I can't reach ${peerName} right now`,
        message: 'You can try again in a little while.',
      };
}

export function getRingTitle({ direction, peerName }: CallState): string {
  return direction === 'incoming' ? `${peerName} is calling` : `Calling ${peerName}`;
}
