// The libraries that the production adapters import and whose native side jest-expo does not
// provide, or provides without the results that start-up reads.
import { EventEmitter as MockEventEmitter } from 'node:events';

import { TEST_API_URL } from '../services/core';

process.env.EXPO_PUBLIC_API_URL = TEST_API_URL;
process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'test-key';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => undefined }));
jest.mock('expo-battery', () => ({
  BatteryState: {},
  getPowerStateAsync: async () => ({ batteryLevel: 1 }),
  addBatteryStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'granted' }),
    getMicrophonePermissionsAsync: async () => ({ status: 'granted' }),
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: async () => ({ status: 'granted' }),
  setNotificationChannelAsync: async () => null,
  cancelAllScheduledNotificationsAsync: async () => undefined,
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  supportsOrientationLockAsync: async () => true,
  lockAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { addListener: jest.fn(), supportsOnDeviceRecognition: () => false },
}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { get: () => ['en-US'] },
}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-volume-manager', () => ({ VolumeManager: { setVolume: jest.fn() } }));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('socket.io-client', () => ({
  io: () => Object.assign(new MockEventEmitter(), { off: jest.fn(), disconnect: jest.fn() }),
}));
