import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = path.join(ROOT, 'app');
export const HOST = 'dalmasil.example';

/** A folder that lasts for one test file. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'dalmasil-phones-'));
  afterAll(() => rmSync(folder, { recursive: true }), 120_000);
  return folder;
}

/** Runs one of Expo's commands offline. */
export async function runExpo(bin: 'cli' | 'autolinking', args: string[], cwd: string) {
  const { NODE_ENV, ...inherited } = process.env;
  const env = {
    ...inherited,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: `https://${HOST}`,
    BUILD_NUMBER: '42',
  };
  const script = createRequire(import.meta.url).resolve(`expo/bin/${bin}`);
  return (await promisify(execFile)(process.execPath, [script, ...args], { cwd, env })).stdout;
}
