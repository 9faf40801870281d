module.exports = {
  content: [`${__dirname.replaceAll('\\', '/')}/{app,routes,component}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: require('./constants/colors.json'), extend: { maxWidth: { content: '600px' } } },
};
