import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/**
 * `drop` never reaches the server, and `hang` doesn't even fail. `lose` reaches it and loses the answer,
 * and `buffer` holds the answer back.
 */
type Fault = 'drop' | 'hang' | 'lose' | 'buffer';

/** A loopback proxy to a test's server. A fault hits the requests, such as "GET /me", that match its pattern. */
export async function startProxy(target: string) {
  const faults = new Map<RegExp, Fault>();
  const seen: string[] = [];
  const server = createServer((req, res) => {
    const line = `${req.method} ${req.url}`;
    const fault = [...faults].find(([pattern]) => pattern.test(line))?.[1];
    seen.push(line);
    if (fault === 'drop') return res.destroy();
    if (fault === 'hang') return;
    const onward = request(
      target + req.url,
      { method: req.method, headers: req.headers, agent: false },
      (answer) => {
        if (fault === 'lose') res.destroy();
        else if (fault === 'buffer') res.writeHead(answer.statusCode!, answer.headers).flushHeaders();
        else pipeline(answer, res.writeHead(answer.statusCode!, answer.headers), () => {});
      },
    );
    res.on('close', () => onward.destroy());
    req.pipe(onward).on('error', () => res.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faults,
    count: (pattern: RegExp) => seen.filter((line) => pattern.test(line)).length,
    cutConnections: () => server.closeAllConnections(),
  };
}
