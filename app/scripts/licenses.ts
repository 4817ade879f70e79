import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import app from '../package.json';
import { assetPath, ROOT } from './paths';

const FONT_LICENSES = {
  Pretendard: 'pretendard/dist/LICENSE.txt',
  'Gowun Batang': '@expo-google-fonts/gowun-batang/LICENSE_FONT',
  'Noto Serif KR': '@expo-google-fonts/noto-serif-kr/LICENSE_FONT',
};

function installed(...parts: string[]): string {
  return path.join(ROOT, 'node_modules', ...parts);
}

/** Licences come wrapped at 80 columns, which a phone would wrap a second time. */
async function readUnwrapped(file: string): Promise<string> {
  const paragraphs = (await readFile(file, 'utf8')).trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

/** A package's licence file or, where it ships none, the name of its licence. */
async function licenseOf(name: string): Promise<string> {
  const file = (await readdir(installed(name))).find((entry) => /^licen[cs]e/i.test(entry));
  if (file) return readUnwrapped(installed(name, file));
  return JSON.parse(await readFile(installed(name, 'package.json'), 'utf8')).license;
}

/** The licences of the fonts and the app's dependencies, each text once. */
export async function makeLicenses(): Promise<void> {
  const holders = new Map<string, string[]>();
  const add = (name: string, text: string): unknown =>
    holders.set(text, [...(holders.get(text) ?? []), name]);

  for (const [font, file] of Object.entries(FONT_LICENSES)) add(font, await readUnwrapped(installed(file)));
  for (const name of Object.keys(app.dependencies)) {
    if (!name.startsWith('@dalmasil/')) add(name, await licenseOf(name));
  }
  const licenses = [...holders].map(([text, packages]) => ({ packages, text }));
  await writeFile(assetPath('licenses.json'), `${JSON.stringify(licenses, null, 2)}\n`);
}
