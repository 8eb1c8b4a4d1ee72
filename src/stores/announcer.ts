import { atom } from 'jotai';

import { SECOND_MS } from '@/domain/time';

import { claimAudioAtom } from './activity';
import { servicesAtom } from './services';

export interface Announcement {
  text?: string;
  hasChime?: boolean;
}

const CHIME_TIMEOUT_MS = 4 * SECOND_MS;
const SPEECH_BASE_TIMEOUT_MS = 5 * SECOND_MS;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 120;

const currentAnnouncementAtom = atom<Announcement | null>(null);

/** A speech engine or player may never report that it finished. */
async function waitWithTimeout(playback: Promise<void>, timeoutMs: number): Promise<void> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timeoutId = setTimeout(resolve, timeoutMs)));
  await Promise.race([playback, timeout]).finally(() => clearTimeout(timeoutId));
}

/** Stops `announcement` if it is still playing, or any announcement when it is omitted. */
export const stopAnnouncementAtom = atom(null, (get, set, announcement?: Announcement) => {
  const current = get(currentAnnouncementAtom);
  if (current === null || (announcement && announcement !== current)) return;
  set(currentAnnouncementAtom, null);
  const { sounds, speechSynthesis } = get(servicesAtom);
  sounds.stopSound('chime');
  speechSynthesis.stopSpeaking();
});

/** Chimes and speaks, replacing any other announcement. Resolves false when it was interrupted. */
export const announceAtom = atom(null, async (get, set, announcement: Announcement) => {
  const { sounds, speechSynthesis, crashReporter } = get(servicesAtom);
  const { text, hasChime } = announcement;
  const isCurrent = (): boolean => get(currentAnnouncementAtom) === announcement;

  const releaseAudio = set(claimAudioAtom, 'announcement');
  set(stopAnnouncementAtom);
  set(currentAnnouncementAtom, announcement);
  if (hasChime) {
    const chime = sounds.playSound('chime').catch(crashReporter.reportError);
    await waitWithTimeout(chime, CHIME_TIMEOUT_MS);
  }
  if (text && isCurrent()) {
    const speech = speechSynthesis.speak(text).catch(crashReporter.reportError);
    const timeoutMs = SPEECH_BASE_TIMEOUT_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
    await waitWithTimeout(speech, timeoutMs);
  }
  const isComplete = isCurrent();
  set(stopAnnouncementAtom, announcement);
  releaseAudio();
  return isComplete;
});
