import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const PAGE_COLOR = '#F9F6FC';
const BRAND_COLOR = '#D9AEF6';

const cameraPermission =
  'Kinlight uses the camera for video calls, to take photos and videos for your family, and to scan the setup code.';
const microphonePermission =
  'Kinlight uses the microphone for video calls, video messages and talking to Sunny.';
const localNetworkPermission =
  'Kinlight uses your Wi-Fi network to connect video calls between devices in the same home.';

/**
 * expo-speech-recognition passes every transcript to `Log.d`. R8 runs on Android release builds only
 * to remove such calls: its shrinker and optimizer can break libraries that use reflection or JNI.
 */
const R8_RULES = [
  // Level 3 is Log.DEBUG. This covers the overloads without a Throwable, and the next rule the rest.
  '-maximumremovedandroidloglevel 3',
  '-assumenosideeffects class android.util.Log { public static int v(...); public static int d(...); }',
  '-dontshrink',
  '-dontoptimize',
  '-dontobfuscate',
  '-keep class ** { *; }',
  '-keepattributes *',
  // Unused code is kept, and with it the libraries' references to optional classes that are absent.
  '-dontwarn **',
];

/**
 * Keeps the Android activity alive when the text size, display size or language changes.
 * expo-speech shuts its engine down with the activity and never starts it again, so reminders
 * would not be read aloud until the process restarts.
 */
function withPersistentActivity(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set([
      ...(attributes['android:configChanges']?.split('|') ?? []),
      ...[
        'density',
        'fontScale',
        'fontWeightAdjustment',
        'layoutDirection',
        'locale',
        'navigation',
      ],
    ]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
}

/** Android mirrors the layout on a right-to-left device, although the app's text is English. */
function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: 'Kinlight',
  slug: 'kinlight',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  // The app requests portrait or landscape at run time, by mode.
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
    infoPlist: {
      // A call's audio continues while the caregiver looks at another app.
      UIBackgroundModes: ['audio'],
      NSLocalNetworkUsageDescription: localNetworkPermission,
    },
  },
  android: {
    package: 'app.kinlight',
    // Backups would copy reminders, messages and check-in answers to Google.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['BLUETOOTH_CONNECT', 'SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    '@react-native-community/datetimepicker',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      { android: { enableMinifyInReleaseBuilds: true, extraProguardRules: R8_RULES.join('\n') } },
    ],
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
  ],
};

export default withLeftToRightLayout(withPersistentActivity(config));
