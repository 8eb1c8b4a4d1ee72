import { useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZES, TABLET_FONT_SIZES } from '@/config/tokens';

const REFERENCE_LONG_SIDE = 1280;
const REFERENCE_SHORT_SIDE = 800;

export interface TabletScale {
  isPortrait: boolean;
  /** Converts a length on the 1280x800 reference tablet to this window. */
  scale: (length: number) => number;
  /** Like `scale`, but never below the minimum font size. */
  scaleFont: (fontSize: number) => number;
  /** Like `scale`, but never below the minimum touch target. */
  scaleTarget: (length: number) => number;
}

export function useTabletScale(): TabletScale {
  const { width, height } = useWindowDimensions();
  const factor = Math.min(
    Math.max(width, height) / REFERENCE_LONG_SIDE,
    Math.min(width, height) / REFERENCE_SHORT_SIDE,
  );
  const scale = (length: number): number => Math.round(length * factor);

  return {
    isPortrait: height > width,
    scale,
    scaleFont: (fontSize) => Math.max(TABLET_FONT_SIZES.caption, scale(fontSize)),
    scaleTarget: (length) => Math.max(MIN_TARGET_SIZES.tablet, scale(length)),
  };
}
