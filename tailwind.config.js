const { colors } = require('./src/styles/colors');

function convertToKebabCase(token) {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/preview/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeProvider sets one variable for each token.
      colors: Object.fromEntries(
        Object.keys(colors).map((token) => [convertToKebabCase(token), `var(--${token})`]),
      ),
      fontFamily: {
        body: ['Inter_400Regular', 'sans-serif'],
        strong: ['Inter_600SemiBold', 'sans-serif'],
        display: ['BricolageGrotesque_700Bold', 'sans-serif'],
      },
    },
  },
};
