const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  // NativeWind's default of 14 would make a phone's layout smaller than the browser's.
  inlineRem: 16,
});
