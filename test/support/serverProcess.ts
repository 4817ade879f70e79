import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_BUNDLE = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** Runs a server as a process of its own, by default the production bundle. It must log its port as JSON. */
export async function startServerProcess(env: Record<string, string>, args = [SERVER_BUNDLE]) {
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit', 'ipc'] });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const logs: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout!).on('line', (line) => {
      logs.push(line);
      if (line.includes('"port"')) resolve(JSON.parse(line).port);
    });
    void exited.then((code) => reject(new Error(`The server exited with code ${code} before it listened`)));
  });
  return {
    child,
    port,
    url: `http://127.0.0.1:${port}`,
    logs,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
