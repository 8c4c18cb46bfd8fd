const tokens = require('./src/constants/tokens.json');

const toKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

const mapEntries = (object, mapEntry) =>
  Object.fromEntries(Object.entries(object).map(mapEntry));

module.exports = {
  content: ['./src/**/*.{js,jsx}', './dev/standIns/views/*.jsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // fontWeight would select a synthetic face; each weight is its own family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      // ThemeProvider supplies the variables for the current color scheme.
      colors: {
        ...mapEntries(tokens.colors.light, ([name]) => [
          toKebabCase(name),
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
        scrim: tokens.colors.dark.background,
      },
      fontFamily: {
        regular: ['RedditSans-Regular'],
        italic: ['RedditSans-Italic'],
        medium: ['RedditSans-Medium'],
        semibold: ['RedditSans-SemiBold'],
        bold: ['RedditSans-Bold'],
      },
      fontSize: mapEntries(tokens.typography, ([name, type]) => [
        name,
        [`${type.size}px`, `${type.lineHeight}px`],
      ]),
      borderRadius: {
        ...mapEntries(tokens.radius, ([name, radius]) => [name, `${radius}px`]),
        tile: '10px',
      },
    },
  },
};
