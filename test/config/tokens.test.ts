import { COLORS, PASTEL_COLORS, type ColorName } from '@/config/tokens';

function getRelativeLuminance(name: ColorName) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(COLORS[name].slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

test.each<[ColorName, ColorName]>([
  ...PASTEL_COLORS.map((color): [ColorName, ColorName] => ['ink', color]),
  ['muted', 'page'],
  ['red', 'page'],
  ['surface', 'red'],
  ['dimText', 'ink'],
  ['doneText', 'doneFill'],
  ['missedText', 'missedFill'],
  ['unknownText', 'unknownFill'],
  ['upcomingText', 'upcomingFill'],
])('%s text on %s has a contrast of at least 7:1', (foreground, background) => {
  const luminances = [foreground, background].map((name) => getRelativeLuminance(name) + 0.05);
  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(7);
});
