import { connectSocket } from '@/apis/socket';
import type { CoreServices, NetworkMonitor, SoundName } from '@/services/core/types';

import { exposeControls } from '../../controls';
import type { LaunchOptions } from '../../launchOptions';
import { createBrowserSoundPlayer, createBrowserSpeechSynthesis } from './audio';
import { createBrowserStorage, createBrowserTokenStore } from './storage';

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export function createDevCoreServices({ apiUrl, deviceName }: LaunchOptions): CoreServices {
  const spokenTexts: string[] = [];
  const playedSounds: SoundName[] = [];
  exposeControls('audio', { spokenTexts, playedSounds });

  const clockOffsetKey = `${deviceName}/clockOffsetMs`;
  const readClockOffset = (): number => Number(localStorage.getItem(clockOffsetKey));
  exposeControls('clock', {
    advance: (durationMs: number) =>
      localStorage.setItem(clockOffsetKey, String(readClockOffset() + durationMs)),
  });

  return {
    apiUrl,
    connectRealtime: (loadAuth) => connectSocket(apiUrl, loadAuth),
    tokenStore: createBrowserTokenStore(deviceName),
    storage: createBrowserStorage(deviceName),
    network: browserNetwork,
    speechSynthesis: createBrowserSpeechSynthesis(spokenTexts),
    sounds: createBrowserSoundPlayer(playedSounds),
    haptics: { playTap: () => undefined },
    crashReporter: { reportError: (error) => console.error(error) },
    clock: { getTime: () => Date.now() + readClockOffset() },
    createId: () => crypto.randomUUID(),
  };
}
