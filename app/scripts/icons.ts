import sharp from 'sharp';
import { assetPath } from './paths';
import { sky } from './sky';

interface IconSpec {
  pixels: number;
  /** How much of the side the mark takes. Android masks all but a circle of 61% of an adaptive icon. */
  share: number;
  style: 'onSky' | 'bare' | 'white';
}

const ICONS: Record<string, IconSpec> = {
  icon: { pixels: 1024, share: 0.72, style: 'onSky' },
  favicon: { pixels: 96, share: 0.84, style: 'onSky' },
  'adaptive-icon': { pixels: 1024, share: 0.52, style: 'bare' },
  'splash-icon': { pixels: 768, share: 1, style: 'bare' },
  'monochrome-icon': { pixels: 1024, share: 0.52, style: 'white' },
  'notification-icon': { pixels: 96, share: 1, style: 'white' },
};

async function drawIcon({ pixels, share, style }: IconSpec): Promise<Buffer> {
  const mark = sharp(assetPath('source/mark.svg')).resize(Math.round(pixels * share));
  if (style === 'white') mark.linear(0, 255);
  const canvas =
    style === 'onSky'
      ? sky(pixels, pixels)
      : sharp({ create: { width: pixels, height: pixels, channels: 4, background: 'transparent' } });
  return canvas
    .composite([{ input: await mark.png().toBuffer() }])
    .png()
    .toBuffer();
}

export async function makeIcons(): Promise<void> {
  for (const [name, spec] of Object.entries(ICONS)) {
    const icon = sharp(await drawIcon(spec));
    // The App Store refuses an icon with an alpha channel.
    if (spec.style === 'onSky') icon.removeAlpha();
    await icon.png({ compressionLevel: 9 }).toFile(assetPath(`${name}.png`));
  }
}
