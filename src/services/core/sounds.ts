import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import chimeSource from '../../../assets/sounds/chime.wav';
import ringtoneSource from '../../../assets/sounds/ringtone.wav';
import { setPlaybackAudioMode } from './audioMode';
import type { SoundName, SoundPlayer } from './types';

const SOUND_SOURCES: Record<SoundName, number> = {
  chime: chimeSource,
  ringtone: ringtoneSource,
};

export function createSoundPlayer(): SoundPlayer {
  const stopFunctions = new Map<SoundName, () => void>();
  const audioModeResult = setPlaybackAudioMode();

  function stopSound(name: SoundName): void {
    stopFunctions.get(name)?.();
  }

  function waitUntilStopped(name: SoundName, player: AudioPlayer): Promise<void> {
    return new Promise((resolve) => {
      const subscription = player.addListener(
        'playbackStatusUpdate',
        ({ didJustFinish, error }) => {
          if (error || (didJustFinish && !player.loop)) stopSound(name);
        },
      );
      stopFunctions.set(name, () => {
        stopFunctions.delete(name);
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
        resolve();
      });
    });
  }

  return {
    async playSound(name, options) {
      stopSound(name);
      // Without keepAudioSessionActive, iOS ends a call's audio when the sound finishes.
      const player = createAudioPlayer(SOUND_SOURCES[name], { keepAudioSessionActive: true });
      player.loop = options?.isLooping ?? false;
      const playback = waitUntilStopped(name, player);
      try {
        player.play();
      } catch (error) {
        // iOS throws when it cannot activate the audio session, as during a cellular call.
        stopSound(name);
        throw error;
      }
      await Promise.all([audioModeResult, playback]);
    },
    stopSound,
  };
}
