import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { routes } from '@dalmasil/contract';
import getPort from 'get-port';
import { expect, onTestFailed, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../support/database';
import { DEFAULT_REPLY } from '../support/modelServer';
import { SERVER_BUNDLE, startServerProcess } from '../support/serverProcess';
import { useStack } from '../support/useStack';

const stack = await useStack();

test.each(['DATABASE_URL', 'AUTH_SECRET', 'MODEL_BASE_URL', 'MODEL_NAME', 'SMTP_URL', 'MAIL_FROM'])(
  'a missing %s stops the server and is named',
  (name) => {
    const { status, stderr } = spawnSync(process.execPath, [SERVER_BUNDLE], {
      env: { ...stack.env, [name]: '' },
    });
    expect([status, String(stderr)]).toEqual([1, expect.stringContaining(`${name} is required`)]);
  },
);

test('the bundle holds nothing of dev/ or test/', () => {
  const { sources } = JSON.parse(readFileSync(`${SERVER_BUNDLE}.map`, 'utf8'));
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((path: string) => /^\.\.\/\.\.\/(dev|test|bench)\//.test(path))).toEqual([]);
});

test('two instances that start together on an empty database both migrate and serve', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const pair = await Promise.all(
    [1, 2].map(() => startServerProcess({ ...stack.env, DATABASE_URL: database.url })),
  );
  for (const instance of pair) {
    expect((await fetch(`${instance.url}/health`)).status).toBe(200);
    expect(await instance.stop('SIGTERM')).toBe(0);
  }
});

test('`npm start` passes SIGTERM on, and ends only after the reply under way', async () => {
  const PORT = String(await getPort());
  const url = `http://127.0.0.1:${PORT}`;
  const npm = spawn('npm', ['start', '--no-update-notifier'], {
    env: { PATH: process.env.PATH, ...stack.env, PORT },
    detached: true,
  });
  const exited = once(npm, 'exit');
  onTestFailed(() => void process.kill(-npm.pid!, 'SIGKILL'));
  const isUp = () => fetch(`${url}/health`).then(Boolean, () => false);
  await expect.poll(isUp, { timeout: 30_000 }).toBe(true);
  const guest = await stack.guest();
  const reply = stack.model.hold();
  const { id } = await guest.on({ url }).open();
  await reply.say(DEFAULT_REPLY);

  npm.kill('SIGTERM');
  await expect.poll(isUp, { timeout: 10_000 }).toBe(false);
  await reply.finish();
  expect(await exited).toEqual([0, null]);
  expect(await guest.messages(id)).toMatchObject([{ status: 'done', text: DEFAULT_REPLY }]);
});

test("an operator's key and extra fields reach the model, and metrics and reports can be read", async () => {
  const METRICS_PORT = String(await getPort());
  const settings = { METRICS_PORT, MODEL_API_KEY: 'key', MODEL_EXTRA_BODY: '{"store":false}' };
  const instance = await startServerProcess({ ...stack.env, ...settings });
  onTestFinished(async () => void (await instance.stop()));
  const guest = (await stack.guest()).on(instance);
  const { id } = await guest.open();
  const [reading] = await guest.settled(id);
  await guest.call(routes.reportMessage, {
    params: { id },
    body: { messageId: reading.id, reason: 'wrong' },
  });

  expect(stack.model.requests).toMatchObject([
    { headers: { authorization: 'Bearer key' }, body: { store: false } },
  ]);
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('dalmasil_replies_total{outcome="done"} 1');
  const { stdout } = spawnSync(process.execPath, [SERVER_BUNDLE.replace(/main\.js$/, 'readReports.js')], {
    env: stack.env,
  });
  expect(JSON.parse(String(stdout))).toMatchObject({ reason: 'wrong', author: 'love', text: DEFAULT_REPLY });
});
