// Tailwind's config loads this file in Node, so it must not import anything.

/** Each key is also a Tailwind color: `bg-green`, `text-muted`, `border-ink`, `bg-doneFill`. */
export const COLORS = {
  page: '#F9F6FC',
  surface: '#FFFFFF',
  ink: '#000000',
  muted: '#4B5563',
  dimText: '#9A9A9A',
  divider: '#E5E1EA',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',

  green: '#A3E6A1',
  purple: '#D9AEF6',
  yellow: '#FFDD55',
  orange: '#FFB08F',
  blue: '#9AD5FA',
  red: '#A31515',
  pink: '#FF8A96',
  online: '#22C55E',

  greenTint: '#E3F7E2',
  purpleTint: '#F2E4FC',
  yellowTint: '#FFF2C2',
  orangeTint: '#FFE7DC',
  blueTint: '#E1F2FE',

  doneFill: '#DCFCE7',
  doneText: '#14532D',
  missedFill: '#FEE2E2',
  missedText: '#7F1D1D',
  unknownFill: '#FEF3C7',
  unknownText: '#713F12',
  upcomingFill: '#E0EEFF',
  upcomingText: '#1E3A8A',
} as const;

export type ColorName = keyof typeof COLORS;

export const PASTEL_COLORS = ['green', 'purple', 'orange', 'blue', 'yellow'] as const;

/** Tailwind: `rounded-control`, `rounded-card`, `rounded-panel`. */
export const RADII = { control: 16, card: 24, panel: 32 } as const;

export const OUTLINE_WIDTHS = { phone: 2, tablet: 3 } as const;

export const SHADOW_OFFSETS = { phone: 4, tablet: 6 } as const;

export const MIN_TARGET_SIZES = { phone: 48, tablet: 96 } as const;

export const ICON_STROKE_WIDTH = 2.5;

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const FONT_FAMILIES = {
  medium: 'SpaceGrotesk_500Medium',
  bold: 'SpaceGrotesk_700Bold',
} as const;

/** Font sizes on the 1280x800 reference tablet; `caption` is the minimum on every tablet. */
export const TABLET_FONT_SIZES = {
  clock: 150,
  headline: 78,
  title: 52,
  tile: 42,
  body: 34,
  caption: 26,
} as const;

/** Returns the text and icon color that has 7:1 contrast on `background`. */
export function getForegroundColor(background: ColorName): ColorName {
  return background === 'ink' || background === 'red' ? 'surface' : 'ink';
}
