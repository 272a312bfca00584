const { COLORS, FONT_FAMILIES, RADII } = require('./src/constants/theme.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android ignores `fontWeight` on a bundled font, so `font-bold` selects a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: COLORS,
      fontFamily: FONT_FAMILIES,
      borderRadius: {
        card: `${RADII.card}px`,
        row: `${RADII.row}px`,
        control: `${RADII.control}px`,
      },
    },
  },
};
