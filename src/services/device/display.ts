import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenOrientation from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { Dimensions, Platform } from 'react-native';

import { COLORS } from '@/config/tokens';

const KEEP_AWAKE_TAG = 'tablet';
/** The shorter side, in points, from which Android treats a screen as a tablet's. */
const MIN_TABLET_WIDTH = 600;
/** Zero turns the backlight off on some Android panels. */
export const NIGHT_BRIGHTNESS = 0.02;

function selectOrientationLock(isFullScreen: boolean): ScreenOrientation.OrientationLock {
  const { DEFAULT, LANDSCAPE, PORTRAIT_UP } = ScreenOrientation.OrientationLock;
  if (isFullScreen) return LANDSCAPE;
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_TABLET_WIDTH ? PORTRAIT_UP : DEFAULT;
}

export async function setFullScreen(isFullScreen: boolean): Promise<void> {
  StatusBar.setHidden(isFullScreen);
  if (Platform.OS === 'android') NavigationBar.setHidden(isFullScreen);
  const orientationLock = selectOrientationLock(isFullScreen);
  if (await ScreenOrientation.supportsOrientationLockAsync(orientationLock)) {
    await ScreenOrientation.lockAsync(orientationLock);
  }
}

export async function setKeepAwake(isEnabled: boolean): Promise<void> {
  // Activating a tag that is already held does nothing, even after InCallManager.stop() has
  // cleared the window flag, so the tag is always released first.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

/** Returns a function that puts the brightness back to what it is now. */
async function saveBrightness(): Promise<() => Promise<void>> {
  // Android overrides the brightness of this window only. Reading it there can throw, because it
  // reads an undocumented system setting.
  if (Platform.OS === 'android') return Brightness.restoreSystemBrightnessAsync;
  const brightness = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(brightness);
}

export function createDimmer(): (isDimmed: boolean) => Promise<void> {
  let restoreBrightness: (() => Promise<void>) | null = null;
  let lastChange = Promise.resolve();

  async function dimDisplay(): Promise<void> {
    restoreBrightness ??= await saveBrightness();
    await Brightness.setBrightnessAsync(NIGHT_BRIGHTNESS);
    await SystemUI.setBackgroundColorAsync(COLORS.ink);
  }

  async function restoreDisplay(): Promise<void> {
    if (restoreBrightness === null) return;
    await restoreBrightness();
    restoreBrightness = null;
    await SystemUI.setBackgroundColorAsync(COLORS.page);
  }

  // Changes run in order, so a restore cannot overtake the dimming that it reverts.
  return (isDimmed) => {
    const applyChange = isDimmed ? dimDisplay : restoreDisplay;
    lastChange = lastChange.then(applyChange, applyChange);
    return lastChange;
  };
}
