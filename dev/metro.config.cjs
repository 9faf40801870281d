const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// In a browser, SQLite and the QR reader are WebAssembly.
config.resolver.assetExts.push('wasm');
// On Node 20, Expo does not find the other workspaces by itself.
config.watchFolders = ['mobile', 'domain', 'node_modules'].map((name) =>
  path.join(__dirname, '..', name),
);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  inlineRem: 16,
});
