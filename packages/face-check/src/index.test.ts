import sharp, { type Sharp } from 'sharp';
import { expect, test, vi } from 'vitest';
import { drawnPhoto } from '../../../test/support/drawnPhotos';
import { CHECK_COPY, countFaces } from '.';

async function copyOf(photo: Sharp, pixels: number = CHECK_COPY.pixels) {
  const small = sharp(await photo.toBuffer()).resize(pixels, pixels, { fit: 'inside' });
  return (await small.jpeg().toBuffer()).toString('base64');
}

test.each([[[]], [['yeonu']], [['dojin', 'yeonu']], [['yeonu', 'dojin', 'yeonu']]] as const)(
  'counts the faces of %j',
  async (tellers) => {
    expect(await countFaces(await copyOf(await drawnPhoto(...tellers)))).toBe(tellers.length);
  },
);

test.each<[string, (photo: Sharp) => Sharp]>([
  ['mirrored', (photo) => photo.flop()],
  ['grey', (photo) => photo.greyscale()],
  ['dark', (photo) => photo.linear(0.35, 0)],
  ['tilted', (photo) => photo.rotate(30)],
  ['far off in a corner', (photo) => photo.extend({ right: 700, bottom: 700, background: 'white' })],
  ['close up', (photo) => photo.extract({ left: 100, top: 100, width: 280, height: 320 })],
])('finds one face that is %s', async (_, change) => {
  expect(await countFaces(await copyOf(change(await drawnPhoto('dojin'))))).toBe(1);
});

test.each([
  [1, 1],
  [384, 2],
  [3, 384],
])('finds none in a sliver of %i by %i pixels', async (width, height) => {
  const sliver = await (await drawnPhoto('dojin')).resize(width, height).jpeg().toBuffer();
  expect(await countFaces(sliver.toString('base64'))).toBe(0);
});

test('refuses what is not a JPEG, and a JPEG that was not made small', async () => {
  await expect(countFaces(btoa('not a picture'))).rejects.toThrow();
  await expect(countFaces(await copyOf(await drawnPhoto(), 2_000))).rejects.toThrow(/maxResolutionInMP/);
});

test('on a slow device it lets timers run between slices, and its progress rises to 1', async ({
  onTestFinished,
}) => {
  const copy = await copyOf(await drawnPhoto('yeonu'));
  let now = 0;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => (now += 0.1));
  onTestFinished(() => clock.mockRestore());
  const shares: number[] = [];
  let timers = 0;

  await countFaces(copy, {
    onProgress(share) {
      shares.push(share);
      setTimeout(() => timers++, 0);
    },
  });

  expect(shares.length).toBeGreaterThan(10);
  expect(timers).toBe(shares.length - 1);
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

test('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = vi.fn();
  const counting = countFaces(await copyOf(await drawnPhoto('yeonu')), {
    signal: controller.signal,
    onProgress,
  });
  controller.abort();

  await expect(counting).rejects.toMatchObject({ name: 'AbortError' });
  expect(onProgress).not.toHaveBeenCalled();
});
