const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In the browser, expo-sqlite runs as WebAssembly and the fonts are compressed.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
