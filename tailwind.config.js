const colors = require('./src/shared/ui/theme/colors.json');

// ThemeRoot sets one CSS variable per color, so a class follows the light or dark scheme.
const colorVariables = Object.keys(colors.light).map(name => [name, `var(--${name})`]);

module.exports = {
  darkMode: 'class',
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/{panel,services}/*.tsx`],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colorVariables) },

    extend: {
      fontFamily: { sans: ['Inter'], mono: ['JetBrains Mono'] },
      borderRadius: { input: '12px', button: '14px', card: '16px', sheet: '24px' },
      spacing: { gutter: '20px', touch: '44px', input: '48px', button: '52px' },
    },
  },
};
