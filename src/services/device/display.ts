import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenOrientation from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { Platform } from 'react-native';

import { COLORS } from '@/config/tokens';

const KEEP_AWAKE_TAG = 'tablet';
/** Zero turns the backlight off on some Android panels. */
export const NIGHT_BRIGHTNESS = 0.02;

export async function setFullScreen(isFullScreen: boolean): Promise<void> {
  StatusBar.setHidden(isFullScreen);
  if (Platform.OS === 'android') NavigationBar.setHidden(isFullScreen);
  if (!isFullScreen) return ScreenOrientation.unlockAsync();
  const { LANDSCAPE } = ScreenOrientation.OrientationLock;
  if (await ScreenOrientation.supportsOrientationLockAsync(LANDSCAPE)) {
    await ScreenOrientation.lockAsync(LANDSCAPE);
  }
}

export async function setKeepAwake(isEnabled: boolean): Promise<void> {
  // Activating a tag that is already held does nothing, even after InCallManager.stop() has
  // cleared the window flag, so the tag is always released first.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

export function createDimmer(): (isDimmed: boolean) => Promise<void> {
  let savedBrightness: number | null = null;
  let lastChange = Promise.resolve();

  async function dimDisplay(): Promise<void> {
    savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(NIGHT_BRIGHTNESS);
    await SystemUI.setBackgroundColorAsync(COLORS.ink);
  }

  async function restoreDisplay(): Promise<void> {
    if (savedBrightness === null) return;
    // Android overrides the brightness of this window only; iOS changes the system's value.
    await (Platform.OS === 'android'
      ? Brightness.restoreSystemBrightnessAsync()
      : Brightness.setBrightnessAsync(savedBrightness));
    savedBrightness = null;
    await SystemUI.setBackgroundColorAsync(COLORS.page);
  }

  // Changes run in order, so a restore cannot overtake the dimming that it reverts.
  return (isDimmed) => {
    const applyChange = isDimmed ? dimDisplay : restoreDisplay;
    lastChange = lastChange.then(applyChange, applyChange);
    return lastChange;
  };
}
