const { COLORS, FONT_FAMILIES, RADII } = require('./src/config/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute patterns, because both Expo project roots (this one and dev/) load this file.
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Tailwind's base styles color placeholders with `gray.400`, whose default lacks contrast.
    colors: { ...COLORS, gray: { 400: COLORS.muted } },
    // `font-medium` and `font-bold` select a font family instead of a weight.
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
