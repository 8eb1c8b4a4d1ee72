import { Dimensions } from 'react-native';

import { exposeControls } from './controls';

/**
 * Stands in for the system's text size setting, which the browser reports as 1. Try
 * `kinlight.display.setFontScale(1.3)` in a tablet's console. Call this before the first render,
 * so that its listener runs before those of `useWindowDimensions`.
 */
export function exposeFontScale(): void {
  let fontScale = 1;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  exposeControls('display', {
    setFontScale(value: number): void {
      fontScale = value;
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
  });
}
