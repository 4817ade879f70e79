import sharp from 'sharp';

const WIDTH = 480;
const HEIGHT = 640;

/** A picture of these tellers side by side. With none, it is an empty night. */
export async function drawnPhoto(...tellers: ('yeonu' | 'dojin' | 'cheongsan')[]) {
  const portraits = await Promise.all(
    tellers.map(async (teller, index) => ({
      input: await sharp(`app/assets/tellers/${teller}.webp`)
        .resize(WIDTH, HEIGHT, { position: 'top' })
        .toBuffer(),
      left: index * WIDTH,
      top: 0,
    })),
  );
  const width = WIDTH * Math.max(tellers.length, 1);
  const night = sharp({ create: { width, height: HEIGHT, channels: 3, background: '#11153A' } });
  return sharp(await night.composite(portraits).png().toBuffer());
}
