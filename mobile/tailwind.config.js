const { hairlineWidth } = require('nativewind/theme');

const { DISPLAY_FONT, PALETTES } = require('./lib/theme');

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variablesOf = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
const WEB_FONTS = ['-apple-system', 'system-ui', 'Hiragino Sans', 'Noto Sans CJK JP', 'sans-serif'];

module.exports = {
  darkMode: 'class',
  // Keeps fifty variables off every element of the web build, which makes restyling cheaper.
  experimental: { optimizeUniversalDefaults: isWeb },
  content: ['./*.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])
      ),
      fontFamily: { display: isWeb ? [DISPLAY_FONT, ...WEB_FONTS] : [DISPLAY_FONT] },
      borderRadius: { lg: '12px', xl: '16px' },
      borderWidth: { hairline: hairlineWidth() },
      maxWidth: { phone: '480px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variablesOf(PALETTES.light), '.dark:root': variablesOf(PALETTES.dark) }),
  ],
};
