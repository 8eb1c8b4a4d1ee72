import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZES, TABLET_FONT_SIZES } from '@/config/tokens';

const REFERENCE_LONG_SIDE = 1280;
const REFERENCE_SHORT_SIDE = 800;

/** Tablet screens do not scroll, which limits how far the system text size can enlarge them. */
const MAX_FONT_SCALE = 1.15;

/** Only a banner on the smallest tablets scales a screen below this factor. */
const MIN_UNCONSTRAINED_FACTOR = 0.7;

/** The height of the banners above a screen. The screen is scaled to fit the remaining height. */
export const BannerHeightContext = createContext(0);

export interface TabletScale {
  isPortrait: boolean;
  /** Body text has reached the minimum font size, so it takes a larger share of the screen. */
  isCompact: boolean;
  /** A banner leaves no room for decoration or enlarged text. */
  isHeightConstrained: boolean;
  /** Converts a length on the 1280x800 reference tablet to this window. */
  scale: (length: number) => number;
  /** Like `scale`, but never below the minimum font size, and enlarged by the system text size. */
  scaleFont: (fontSize: number) => number;
  /** Like `scale`, but never below the minimum touch target. */
  scaleTarget: (length: number) => number;
}

export function useTabletScale(): TabletScale {
  const { width, height, fontScale } = useWindowDimensions();
  const screenHeight = height - use(BannerHeightContext);
  const isPortrait = height > width;
  const factor = isPortrait
    ? Math.min(width / REFERENCE_SHORT_SIDE, screenHeight / REFERENCE_LONG_SIDE)
    : Math.min(width / REFERENCE_LONG_SIDE, screenHeight / REFERENCE_SHORT_SIDE);
  const isHeightConstrained = factor < MIN_UNCONSTRAINED_FACTOR;
  const maxFontScale = isHeightConstrained ? 1 : MAX_FONT_SCALE;
  const fontFactor = Math.min(Math.max(fontScale, 1), maxFontScale);
  const scale = (length: number): number => Math.round(length * factor);

  return {
    isPortrait,
    isCompact: scale(TABLET_FONT_SIZES.body) <= TABLET_FONT_SIZES.caption,
    isHeightConstrained,
    scale,
    scaleFont: (fontSize) => Math.max(TABLET_FONT_SIZES.caption, scale(fontSize)) * fontFactor,
    scaleTarget: (length) => Math.max(MIN_TARGET_SIZES.tablet, scale(length)),
  };
}
