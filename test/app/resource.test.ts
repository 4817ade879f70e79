import { autorun } from 'mobx';
import { expect, it } from 'vitest';
import { Resource } from '../../app/src/store/Resource';

/** A resource whose cache answers only when told to, and every value that it has shown. */
function withSlowCache(fetch) {
  let answer;
  const cached = new Promise((resolve) => (answer = resolve));
  const resource = new Resource({ get: () => cached, set: async () => {} } as never, 'id', fetch);
  const shown = [];
  autorun(() => resource.value && shown.push(resource.value));
  return { resource, shown, recall: async (value) => answer(value) };
}

it('shows the server’s answer without waiting for the cache, whose older copy then changes nothing', async () => {
  const { resource, shown, recall } = withSlowCache(async () => ({ score: 72 }));
  await resource.load();
  await recall({ score: 40 });
  expect(shown).toEqual([{ score: 72 }]);
});

it('reports a failure only together with the cached copy', async () => {
  const { resource, recall } = withSlowCache(() => Promise.reject(new Error('Offline')));
  const loading = resource.load();
  await new Promise(setImmediate);
  expect(resource).toMatchObject({ loading: true, error: null });
  await recall({ score: 40 });
  await loading;
  expect(resource).toMatchObject({ loading: false, error: new Error('Offline'), value: { score: 40 } });
});

it('redraws nothing for an answer that equals what it holds', async () => {
  const { resource, shown } = withSlowCache(async () => [{ name: '달님' }]);
  await resource.load();
  await resource.load();
  expect(shown).toHaveLength(1);
});
