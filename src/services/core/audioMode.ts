import { setAudioModeAsync } from 'expo-audio';

/** Configures the app's audio for sounds, speech and music. During a call it would cut the call. */
export function setPlaybackAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    // In any other mode Android's players hold audio focus, and pause whenever a speech recognizer,
    // a web view or a call takes it. `audioOwnerAtom` already decides what may play.
    interruptionMode: 'mixWithOthers',
  });
}
