import { readdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS, routes } from '@dalmasil/contract';
import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { everythingStored } from '../support/books';
import { drawnPhoto } from '../support/drawnPhotos';
import { DEFAULT_REPLY, fails, type ModelRequest, says } from '../support/modelServer';
import { button } from './accountSteps';
import { expect, test } from './fixtures';

const WITH_CHEONGSAN = { path: '/face-reading/with/bigPicture', locale: 'en' } as const;
const SEND = 'Read my face · 2 rights';
const CHECK = { timeout: 60_000 };

const agree = (page: Page) => page.getByRole('checkbox', { name: /^I agree to send my face photo/ }).click();

async function chooseFile(page: Page, buffer: Buffer, format: string, source = 'Gallery') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
}

async function choose(page: Page, photo: Sharp, source?: string) {
  const { data, info } = await photo.toBuffer({ resolveWithObject: true });
  await chooseFile(page, data, info.format, source);
}

async function sendPhoto(page: Page, photo?: Sharp) {
  await agree(page);
  await choose(page, photo ?? (await drawnPhoto('yeonu')).jpeg());
  await button(page, SEND).click(CHECK);
}

const photoIn = ({ prompt }: ModelRequest) =>
  Buffer.from(/data:image\/jpeg;base64,([^"]+)/.exec(prompt)![1], 'base64');

/** The files written since a moment, down to a depth. Other programs' files may vanish or be closed to us. */
function filesSince(since: number, folder: string, depth: number): Buffer[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    try {
      if (entry.isFile()) return statSync(path).mtimeMs >= since ? [readFileSync(path)] : [];
      return entry.isDirectory() && depth > 0 && entry.name !== 'node_modules'
        ? filesSince(since, path, depth - 1)
        : [];
    } catch {
      return [];
    }
  });
}

test('check 8: a photo of two faces is blocked before any upload, and a photo of one passes', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 2, locale: 'en' });
  const page = await phone({ as: member, ...WITH_CHEONGSAN });
  let uploads = 0;
  page.on('request', (request) => (uploads += Number(request.url().endsWith(routes.readFace.path))));
  await agree(page);

  await choose(page, (await drawnPhoto('yeonu', 'dojin')).jpeg());
  await expect(page.getByText('We found 2 faces.')).toBeVisible(CHECK);
  await expect(page.getByText('Show one face clearly')).toBeVisible();
  await expect(button(page, SEND)).toBeHidden();

  await choose(page, (await drawnPhoto()).jpeg());
  await expect(page.getByText('We found no face.')).toBeVisible(CHECK);
  await expect(page.getByText('Show one face clearly')).toBeVisible();
  expect([uploads, await member.rights()]).toEqual([0, 2]);

  await choose(page, (await drawnPhoto('dojin')).jpeg(), 'Camera');
  await button(page, SEND).click(CHECK);
  await expect(page.getByText(DEFAULT_REPLY)).toBeVisible();
  expect([uploads, await member.rights()]).toEqual([1, 0]);
});

test('check 9: after a reading, no table, log or file of the server holds the image', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 3, locale: 'en' });
  const page = await phone({ as: member, ...WITH_CHEONGSAN });
  await agree(page);
  await choose(page, (await drawnPhoto('yeonu')).jpeg());
  await expect(button(page, SEND)).toBeVisible(CHECK);
  const preview = (await page.locator('img[src^="blob:"]').getAttribute('src'))!;
  const isHeld = () => page.evaluate((url) => fetch(url).then(Boolean, () => false), preview);
  expect(await isHeld()).toBe(true);

  const since = Date.now();
  await button(page, SEND).click();
  await expect(page.getByText('Your photo is gone')).toBeVisible();

  const photo = photoIn(stack.model.requests[0]);
  // A multiple of 3, so that the piece's base64 is a piece of the whole's.
  const piece = photo.subarray(3_000, 3_048);
  const traces = [piece, piece.toString('base64'), piece.toString('hex'), piece.join(',')];
  const places = [
    Buffer.from(await everythingStored(stack.db)),
    Buffer.from(stack.logs.join('\n')),
    ...filesSince(since, process.cwd(), 4),
    ...filesSince(since, tmpdir(), 1),
  ];
  expect(places[0].includes(DEFAULT_REPLY)).toBe(true);
  expect(places.filter((place) => traces.some((trace) => place.includes(trace))).length).toBe(0);
  await expect.poll(isHeld).toBe(false);
});

test('the result explains each region on a drawn face, and follow-ups go without the photo', async ({
  stack,
  phone,
}) => {
  const page = await phone({ as: await stack.member({ rights: 3, locale: 'en' }), ...WITH_CHEONGSAN });
  stack.model.next(says('A broad brow, an early start.'), says('Keep at it.'));
  await sendPhoto(page);

  await expect(page.getByText('A broad brow, an early start.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(8);
  await page.getByRole('radio', { name: /^Nose/ }).click();
  await expect(page.getByText('The mountain at the centre.')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);

  await button(page, 'Ask Cheongsan more').click();
  await page.getByRole('textbox').fill('And my work?');
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByText('Keep at it.')).toBeVisible();
  expect(stack.model.requests[1].prompt).toContain('A broad brow');
  expect(stack.model.requests[1].prompt).not.toContain('base64');
});

const AS_PHONES_SAVE: Record<string, [(photo: Sharp) => Sharp | Promise<Sharp>, number, number]> = {
  'a 12-megapixel photo turned by EXIF': [
    async (photo) =>
      sharp(await photo.rotate(-90).toBuffer())
        .resize(4032, 3024)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
        .jpeg(),
    768,
    LIMITS.photoPixels,
  ],
  'a PNG screenshot': [
    (photo) => photo.resize(1080, 2160, { fit: 'contain', background: 'white' }).png(),
    512,
    LIMITS.photoPixels,
  ],
  'a WebP picture': [(photo) => photo.webp(), 480, 640],
  'a grey photo': [(photo) => photo.toColourspace('b-w').jpeg(), 480, 640],
};

for (const [form, [save, width, height]] of Object.entries(AS_PHONES_SAVE)) {
  test(`${form} reaches the model as a small upright JPEG with no metadata`, async ({ stack, phone }) => {
    const page = await phone({ as: await stack.member({ rights: 2, locale: 'en' }), ...WITH_CHEONGSAN });
    await sendPhoto(page, await save(await drawnPhoto('dojin')));
    await expect(page.getByText(DEFAULT_REPLY)).toBeVisible();

    const sent = await sharp(photoIn(stack.model.requests[0])).metadata();
    expect([sent.format, sent.width, sent.height, sent.exif]).toEqual(['jpeg', width, height, undefined]);
  });
}

test('a failed reading is refunded, and the photo can be sent again to the same session', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 2, locale: 'en' });
  const page = await phone({ as: member, ...WITH_CHEONGSAN });
  stack.model.always(fails(400, 'This model does not support image input.'));
  await sendPhoto(page);
  await expect(page.getByText('the AI model in use doesn’t accept images')).toBeVisible();
  expect(await member.rights()).toBe(2);

  stack.model.always(fails());
  await button(page, 'Send it again · 2 rights').click();
  await expect(page.getByText('The reading didn’t come')).toBeVisible();
  await expect(button(page, '2 rights')).toBeVisible();

  const halfway = stack.model.hold();
  await button(page, 'Send it again · 2 rights').click();
  await halfway.say('A broad brow. And then ');
  await expect(page.getByText('A broad brow.')).toBeVisible();
  await halfway.cut();
  await expect(page.getByText('We never keep photos')).toBeVisible();
  expect(await member.rights()).toBe(2);

  stack.model.always(says(DEFAULT_REPLY));
  await button(page, 'Try again').click();
  await sendPhoto(page);
  await expect(page.getByText(DEFAULT_REPLY)).toBeVisible();
  expect(await member.rights()).toBe(0);
  expect((await member.call(routes.listSessions)).items).toHaveLength(1);
});

test('a reload before the first words pays once, and still leads to the reading', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 4, locale: 'en' });
  const page = await phone({ as: member, ...WITH_CHEONGSAN });
  const reply = stack.model.hold();
  await sendPhoto(page);
  await expect.poll(() => member.rights()).toBe(2);

  await page.reload();
  await reply.say(DEFAULT_REPLY);
  await reply.finish();
  await sendPhoto(page);
  await expect(page).toHaveURL(/face-reading\/[\da-f-]{36}$/);
  expect(await member.rights()).toBe(2);
});

test.describe(() => {
  test.use({ stackOptions: { env: { MODEL_PROVIDER_NAME: 'Example AI' } } });

  test('the photo needs consent, a broken file says so, and a trip to the store keeps the photo', async ({
    stack,
    phone,
  }) => {
    const page = await phone({ as: await stack.member({ locale: 'en' }), ...WITH_CHEONGSAN });
    await expect(page.getByRole('checkbox', { name: /to Example AI$/ })).not.toBeChecked();
    await button(page, 'Gallery').click();
    await expect(page.getByText('needs your consent first')).toBeVisible();

    await agree(page);
    await chooseFile(page, Buffer.from('not a picture'), 'jpeg');
    await expect(page.getByText('We can’t open that photo')).toBeVisible();

    await choose(page, (await drawnPhoto('yeonu')).jpeg());
    await button(page, SEND).click(CHECK);
    await expect(page.getByRole('heading', { name: 'Rights store' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, SEND)).toBeVisible();
    expect(stack.model.requests).toEqual([]);
  });
});
