/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads this as CommonJS. */
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's sandbox, plus `outside`: the parts of a test that run on plain Node. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  /** Each timer's delay. */
  timers = new Map();

  async setup() {
    await super.setup();
    const { tsImport } = await import('tsx/esm/api');
    const { startOutside } = await tsImport('./outside.ts', __filename);
    this.outside = this.global.outside = await startOutside();
    // An app never stops its clocks: the system ends the process.
    this.global.setTimeout = (run, delay, ...input) => {
      const timer = setTimeout(run, delay, ...input);
      this.timers.set(timer, delay ?? 0);
      return timer;
    };
    this.global.stopTimers = this.stopTimers;
  }

  stopTimers = (leastDelay = -Infinity) => {
    for (const [timer, delay] of this.timers) if (delay >= leastDelay) clearTimeout(timer);
  };

  async teardown() {
    await this.outside?.close();
    this.stopTimers();
    await super.teardown();
  }
};
