import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#F9F6FC';
const BRAND_COLOR = '#D9AEF6';

const cameraPermission =
  'Kinlight uses the camera for video calls, to take photos and videos for your family, and to scan the setup code.';
const microphonePermission =
  'Kinlight uses the microphone for video calls, video messages and talking to Sunny.';

const config: ExpoConfig = {
  name: 'Kinlight',
  slug: 'kinlight',
  scheme: 'kinlight',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.kinlight',
    supportsTablet: true,
    // iPad honors an orientation request only in full screen.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    // A call continues while the caregiver looks at another app.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: 'app.kinlight',
    // Backups would copy reminders, messages and check-in answers to Google.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'SCHEDULE_EXACT_ALARM',
      'BLUETOOTH_CONNECT',
      'MODIFY_AUDIO_SETTINGS',
      'WAKE_LOCK',
    ],
  },
  plugins: [
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    '@react-native-community/datetimepicker',
    ['expo-audio', { microphonePermission }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: 'Kinlight sends the photos and videos that you choose to the tablet.',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', sounds: ['./assets/sounds/chime.wav'] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission:
          'Kinlight turns speech into text on this tablet, so that Sunny can answer. No sound leaves it.',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: PAGE_COLOR },
    ],
    'expo-video',
    'react-native-compressor',
  ],
};

export default config;
