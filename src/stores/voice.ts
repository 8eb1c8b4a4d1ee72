import { atom } from 'jotai';

import { SECOND_MS } from '@/domain/time';
import type { VoiceMode } from '@/domain/voice/voiceMode';

import { idleStateAtom } from './activity';
import { audioOwnerAtom } from './audio';
import { isCallActiveAtom } from './call';
import { getCurrentTime, nowAtom } from './clock';
import { servicesAtom } from './services';
import { enabledFeaturesAtom, isNightAtom, tabletSettingsAtom } from './tablet';

/** How long Sunny waits for speech that needs no wake phrase. */
export const COMMAND_WINDOW_MS = 12 * SECOND_MS;

/** After this many failures in a row, continuous listening gives way to tap-to-talk. */
export const MAX_RECOGNITION_FAILURE_COUNT = 6;

/** How long after the tablet's own speech, a touch or the wake phrase an answer counts as prompted. */
export const ANSWER_WINDOW_MS = 20 * SECOND_MS;

/**
 * Returns whether it took `transcript` as an answer. Speech that is not `isPrompted` is more
 * likely to come from a television than from the recipient.
 */
export type VoiceAnswerHandler = (transcript: string, isPrompted: boolean) => boolean;

const detectedVoiceModeAtom = atom<VoiceMode | null>(null);
const commandWindowOpenedAtAtom = atom<number | null>(null);

export const recognitionFailureCountAtom = atom(0);

/** The last one receives what is heard. */
export const voiceAnswerHandlersAtom = atom<VoiceAnswerHandler[]>([]);

/** Null until the device has been checked. */
export const voiceModeAtom = atom((get): VoiceMode | null => {
  const mode = get(detectedVoiceModeAtom);
  const isFailing = get(recognitionFailureCountAtom) >= MAX_RECOGNITION_FAILURE_COUNT;
  return mode === 'wake_phrase' && isFailing ? 'tap_to_talk' : mode;
});

export const refreshVoiceModeAtom = atom(null, async (get, set) => {
  const { speechRecognition, crashReporter } = get(servicesAtom);
  try {
    set(detectedVoiceModeAtom, await speechRecognition.getVoiceMode());
  } catch (error) {
    crashReporter.reportError(error);
    set(detectedVoiceModeAtom, 'unsupported');
  }
});

export const downloadSpeechLanguageAtom = atom(null, async (get, set) => {
  await get(servicesAtom).speechRecognition.downloadLanguage();
  await set(refreshVoiceModeAtom);
});

export const isCompanionEnabledAtom = atom(
  (get) =>
    get(enabledFeaturesAtom).includes('companion') && get(tabletSettingsAtom).companion_enabled,
);

/** The rule for all voice input: Plus, wake phrase on, daytime, and a device that allows it. */
export const isVoiceInputAllowedAtom = atom((get) => {
  const mode = get(voiceModeAtom);
  return (
    (mode === 'wake_phrase' || mode === 'tap_to_talk') &&
    get(enabledFeaturesAtom).includes('voice') &&
    get(tabletSettingsAtom).wake_enabled &&
    !get(isNightAtom)
  );
});

export const isHandsFreeAtom = atom(
  (get) => get(isVoiceInputAllowedAtom) && get(voiceModeAtom) === 'wake_phrase',
);

export const isAnswerWindowOpenAtom = atom((get) => get(idleStateAtom).idleMs < ANSWER_WINDOW_MS);

export const isCommandWindowOpenAtom = atom((get) => {
  const openedAt = get(commandWindowOpenedAtAtom);
  return (
    openedAt !== null &&
    Math.abs(get(nowAtom) - openedAt) < COMMAND_WINDOW_MS &&
    get(isVoiceInputAllowedAtom)
  );
});

export const setCommandWindowOpenAtom = atom(null, (get, set, isOpen: boolean) =>
  set(commandWindowOpenedAtAtom, isOpen ? getCurrentTime(get) : null),
);

/** Music is the only sound that may play over an open microphone, so that it can be stopped. */
export const microphoneModeAtom = atom((get): 'closed' | 'continuous' | 'single_utterance' => {
  const audioOwner = get(audioOwnerAtom);
  if ((audioOwner !== null && audioOwner !== 'music') || get(isCallActiveAtom)) return 'closed';
  if (get(isHandsFreeAtom)) return 'continuous';
  return get(isCommandWindowOpenAtom) ? 'single_utterance' : 'closed';
});
