import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FullConfig } from '@playwright/test';
import { contactSheet, type Frame } from './contactSheet';

/** The README's pictures. Each frame is named by its contact sheet and its label there. */
const PICTURES = {
  'first-reading': [
    '430-light/onboarding.ko Onboarding',
    '430-light/onboarding.ko Teller picker',
    '430-light/saju.ko Saju',
    '430-light/room.ko Room',
  ],
  'every-day': [
    '430-dark/home.en Home',
    '430-dark/fortune.en Month',
    '430-dark/tarot.en Tarot',
    '430-dark/compatibility.en Match card',
  ],
};

const fileOf = (folder: string, frame: string) => join(folder, `${encodeURIComponent(frame)}.png`);

export async function keepForReadme(folder: string, sheet: string, frames: Frame[]) {
  for (const { label, png } of frames) {
    const frame = `${sheet} ${label}`;
    if (Object.values(PICTURES).flat().includes(frame)) await writeFile(fileOf(folder, frame), png);
  }
}

/** After a run, remakes each picture whose frames it all took. */
export default async function makeReadmeSheets({ projects: [{ outputDir }] }: FullConfig) {
  for (const [name, picks] of Object.entries(PICTURES)) {
    const files = picks.map((frame) => fileOf(outputDir, frame));
    if (!files.every(existsSync)) continue;
    const frames = await Promise.all(files.map(async (file) => ({ png: await readFile(file) })));
    await (await contactSheet(frames)).webp({ quality: 90 }).toFile(`docs/images/${name}.webp`);
  }
}
