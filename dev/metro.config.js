const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In the browser, expo-sqlite runs as WebAssembly and the fonts are compressed.
config.resolver.assetExts.push('wasm', 'woff2');
// An export inlines the address, so one made for another address must not be reused.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
config.transformer.getTransformOptions = require('../app/metro.config').transformer.getTransformOptions;

module.exports = config;
