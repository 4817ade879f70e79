import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { exportedWebBuild } from '../../server/src/web/webBuild';
import { startStack } from '../support/stack';

const SCRIPT = 'console.log("달마실");'.repeat(100);

const folder = mkdtempSync(join(tmpdir(), 'dalmasil-web-'));
mkdirSync(join(folder, '_expo'));
writeFileSync(join(folder, '_expo/index.js'), SCRIPT);
writeFileSync(join(folder, '_expo/moon.png'), 'moon');
execFileSync(process.execPath, ['--import', 'tsx', 'app/scripts/compressExport.ts', folder]);
const stack = await startStack({ web: exportedWebBuild(folder) });

afterAll(async () => {
  await stack.close();
  rmSync(folder, { recursive: true });
});

async function get(name: string, encodings: string, headers = {}) {
  const response = await fetch(`${stack.url}/_expo/${name}`, {
    headers: { 'accept-encoding': encodings, ...headers },
  });
  return { ...Object.fromEntries(response.headers), status: response.status, text: await response.text() };
}

const script = {
  text: SCRIPT,
  'content-type': 'text/javascript; charset=utf-8',
  'cache-control': 'public, max-age=31536000, immutable',
  vary: expect.stringContaining('Accept-Encoding'),
};

it('sends a script as the build compressed it', async () => {
  expect(await get('index.js', 'gzip, br')).toMatchObject({
    ...script,
    'content-encoding': 'br',
    'content-length': String(statSync(join(folder, '_expo/index.js.br')).size),
  });
});

it('sends gzip to a browser that takes no Brotli', async () => {
  expect(await get('index.js', 'gzip')).toMatchObject({ ...script, 'content-encoding': 'gzip' });
});

it('sends a file that has no copy as it is, and refuses one that is not there', async () => {
  expect(await get('moon.png', 'br')).toMatchObject({ text: 'moon', 'content-type': 'image/png' });
  expect(await get('gone.js', 'br')).toMatchObject({ status: 404 });
});

it('refuses a range past the end in words that can be read', async () => {
  const { status, text } = await get('index.js', 'br', { range: 'bytes=9999-' });
  expect(status).toBeLessThan(500);
  expect(JSON.parse(text)).toMatchObject({ status });
});
