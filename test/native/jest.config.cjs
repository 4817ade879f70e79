/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads this as CommonJS. */
const path = require('node:path');

/** Packages that give React Native ES modules or untranspiled source, beyond those that jest-expo knows. */
const UNTRANSPILED = ['mobx', 'markdown-it-cjk-friendly', 'get-east-asian-width', 'react-error-boundary'];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['dynamic-import-node'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: path.join(__dirname, 'system/environment.cjs'),
    resolver: path.join(__dirname, 'system/resolver.cjs'),
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babel],
      '\\.mjs$': ['babel-jest', babel],
    },
    transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`), ...alsoIgnored],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [path.join(__dirname, 'system/setup.ts')],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 180_000 };
