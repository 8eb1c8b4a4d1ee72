import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import { connectSocket } from '@/apis/socket';
import { readEnvironment } from '@/config/environment';

import { startCrashReporter } from './crashReporter';
import { createSoundPlayer } from './sounds';
import { createSpeechSynthesis } from './speechSynthesis';
import { asyncKeyValueStorage, secureTokenStore } from './storage';
import type { CoreServices } from './types';

export function createNativeCoreServices(): CoreServices {
  const { apiUrl, bugsnagApiKey } = readEnvironment();
  // By default NetInfo polls a Google address on iOS. Configuring it drops earlier listeners, so
  // this runs before Bugsnag adds its own.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    apiUrl,
    crashReporter: startCrashReporter(bugsnagApiKey),
    connectRealtime: (loadAuth) => connectSocket(apiUrl, loadAuth),
    tokenStore: secureTokenStore,
    storage: asyncKeyValueStorage,
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    speechSynthesis: createSpeechSynthesis(),
    sounds: createSoundPlayer(),
    // Many tablets have no vibration motor.
    haptics: { playTap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined) },
    clock: { getTime: Date.now },
    createId: randomUUID,
  };
}
