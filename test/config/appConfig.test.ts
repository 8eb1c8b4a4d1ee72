import { readFileSync } from 'node:fs';

import appConfig from '../../app.config';

const SPEECH_SERVICE_PATH =
  'node_modules/expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt';

function getAndroidBuildProperties() {
  return appConfig.plugins?.find((plugin) => plugin[0] === 'expo-build-properties')?.[1].android;
}

function listR8Rules(): string[] {
  return getAndroidBuildProperties().extraProguardRules.split('\n');
}

test('an Android release build removes debug log calls', () => {
  expect(getAndroidBuildProperties().enableMinifyInReleaseBuilds).toBe(true);
  expect(listR8Rules()).toContain('-maximumremovedandroidloglevel 3');
});

test('an Android release build removes, renames and optimizes no class', () => {
  expect(listR8Rules()).toEqual(
    expect.arrayContaining(['-dontshrink', '-dontobfuscate', '-dontoptimize']),
  );
});

test('the speech library logs only at the level that a release build removes', () => {
  const logCalls = readFileSync(SPEECH_SERVICE_PATH, 'utf8').match(/\b(Log\.\w+|println)(?=\()/g);

  expect([...new Set(logCalls)]).toEqual(['Log.d']);
});
