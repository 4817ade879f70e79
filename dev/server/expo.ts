import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

/** Starts Expo on the dev entry, in this terminal. */
export function startExpo(port: number, publicEnv: Record<string, string>): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', '--go', '--port', String(port)], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      // The app uses none of Expo's hosted services.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      ...publicEnv,
    },
  });
}
