import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import which from 'which';

/** Debian keeps the server's programs here, off PATH. */
const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
const PATH = [...versions.map((version) => join(DEBIAN, version, 'bin')), process.env.PATH].join(delimiter);

const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));

/** A PostgreSQL server of the test's own, so that restarting it disturbs nobody. */
export async function startCluster() {
  const data = mkdtempSync(join(tmpdir(), 'dalmasil-faults-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  if (owner) chownSync(data, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(which.sync(program, { path: PATH }), ['--pgdata', data, ...args], {
      ...owner,
      cwd: data,
      env: { LC_ALL: 'C' },
    });

  const port = await getPort();
  const options = `-p ${port} -h 127.0.0.1 -k ${data} -F`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log', join(data, 'log'), '-o', options);
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '--wait', '--mode', mode);
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async drop() {
      await stop('immediate');
      rmSync(data, { recursive: true });
    },
  };
}
