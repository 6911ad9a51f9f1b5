import type { Config } from 'tailwindcss';
import { CORNERS, PALETTES, SIZES } from './src/theme/tokens';

const inPixels = (sizes: Record<string, number>) =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

export default {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeScope gives these variables their values.
      colors: {
        ...Object.fromEntries(Object.keys(PALETTES.night).map((token) => [token, `var(--${token})`])),
        // What a browser shows until the app's code has come.
        launch: PALETTES.night.page,
      },
      borderRadius: inPixels(CORNERS),
      spacing: inPixels(SIZES),
    },
  },
} satisfies Config;
