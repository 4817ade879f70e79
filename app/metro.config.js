const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In the browser, expo-sqlite runs as WebAssembly and the fonts are compressed.
config.resolver.assetExts.push('wasm', 'woff2');
// An export inlines the address, so one made for another address must not be reused.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
