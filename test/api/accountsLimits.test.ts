import { routes } from '@dalmasil/contract';
import { expect, it } from 'vitest';
import { Client } from '../support/client';
import { useStack } from '../support/useStack';

const stack = await useStack({ env: { RATE_LIMIT_FACTOR: '1', TRUSTED_PROXIES: '1' } });
const from = (address: string) => ({ 'x-forwarded-for': address });

/** Sends requests in turn to two instances, and counts those that come before the first 429. */
async function allowed(factor: number, send: (client: Client, n: number) => Promise<Response>) {
  const env = { RATE_LIMIT_FACTOR: String(factor) };
  const instances = await Promise.all([stack.addInstance(env), stack.addInstance(env)]);
  try {
    for (let n = 0; n < 30; n++) {
      const response = await send(new Client(instances[n % 2].url), n);
      if (response.status !== 429) continue;
      expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
      return n;
    }
  } finally {
    await Promise.all(instances.map((instance) => instance.stop()));
  }
}

it('mails an address 5 codes in a row, from whichever networks and in whatever case', async () => {
  const count = await allowed(1, (client, n) => {
    const email = n % 2 ? 'moon@example.com' : ' Moon@Example.com';
    return client.fetch(routes.requestCode, { body: { email }, headers: from(`192.0.2.${n}`) });
  });
  expect(count).toBe(5);
  expect(stack.mailbox.unread.filter(({ to }) => to === 'moon@example.com')).toHaveLength(5);
});

it('lets one network ask for 200 codes an hour', async () => {
  const count = await allowed(0.02, (client, n) =>
    client.fetch(routes.requestCode, { body: { email: `${n}@example.com` }, headers: from('198.51.100.1') }),
  );
  expect(count).toBe(4);
});

it('lets one network try 600 codes an hour', async () => {
  const count = await allowed(0.01, (client, n) =>
    client.fetch(n % 3 ? routes.logIn : routes.signUp, {
      body: { email: `guess${n}@example.com`, code: '123456' },
      headers: from('198.51.100.2'),
    }),
  );
  expect(count).toBe(6);
});

it('lets one network, which in IPv6 is a /64, start 300 guests an hour', async () => {
  const count = await allowed(0.01, (client, n) =>
    client.fetch(routes.createGuest, { headers: from(`2001:db8::${n}`) }),
  );
  expect(count).toBe(3);
  const elsewhere = (client: Client) =>
    client.fetch(routes.createGuest, { headers: from('2001:db8:0:1::1') });
  expect(await allowed(0.01, elsewhere)).toBe(3);
});
