const tokens = require('./lib/tokens.json');

const variables = (scheme) =>
  Object.fromEntries(Object.entries(tokens[scheme]).map(([name, value]) => [`--${name}`, value]));
const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 32, 36, 40, 48, 56,
  64, 72, 80, 96,
];
const size = (px, line) => [`${px / 16}rem`, `${line / 16}rem`];

module.exports = {
  content: ['./app.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours placeholders with this.
      gray: { 400: 'var(--soft)' },
      ...Object.fromEntries(Object.keys(tokens.light).map((name) => [name, `var(--${name})`])),
    },
    // Text follows the reader's text size; the space around it does not, or large text would have no room.
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    fontSize: {
      xs: size(13, 18),
      sm: size(14, 20),
      base: size(16, 23),
      lg: size(18, 24),
      xl: size(21, 28),
      '2xl': size(26, 32),
    },
    extend: {
      fontFamily: {
        sans: process.env.NATIVEWIND_OS === 'web' ? ['Inter', 'system-ui', 'sans-serif'] : ['Inter'],
      },
      borderRadius: { xl: '12px', '2xl': '16px', '3xl': '20px' },
      boxShadow: { sm: '0 1px 3px rgb(15 23 42 / 0.05)' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variables('dark') },
      }),
  ],
};
