/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads this as CommonJS. */
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Takes gesture-handler's source, as Metro does: its prebuilt CommonJS has lost some worklets. */
function packageFilter(manifest, file) {
  if (!file.includes('react-native-gesture-handler')) return manifest;
  return { ...manifest, main: manifest['react-native'] };
}

module.exports = (request, options) => resolveWorklets(request, { ...options, packageFilter });
