import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { assetPath, ROOT } from './paths';

const ASSET_LICENSES = {
  Pretendard: 'pretendard/dist/LICENSE.txt',
  'Gowun Batang': '@expo-google-fonts/gowun-batang/LICENSE_FONT',
  'Noto Serif KR': '@expo-google-fonts/noto-serif-kr/LICENSE_FONT',
  // The weights' own package is too large to install. TypeScript ships the same Apache 2.0 text.
  BlazeFace: 'typescript/LICENSE.txt',
};

function installed(...parts: string[]): string {
  return path.join(ROOT, 'node_modules', ...parts);
}

/** Licences come wrapped at 80 columns, which a phone would wrap a second time. */
async function readUnwrapped(file: string): Promise<string> {
  const paragraphs = (await readFile(file, 'utf8')).trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

async function manifestOf(name: string): Promise<{ license: string; dependencies?: object }> {
  return JSON.parse(await readFile(installed(name, 'package.json'), 'utf8'));
}

/** What a workspace depends on, itself or through our other workspaces. */
async function dependenciesOf(workspace: string): Promise<string[]> {
  const names = Object.keys((await manifestOf(workspace)).dependencies ?? {});
  const lists = await Promise.all(
    names.map((name) => (name.startsWith('@dalmasil/') ? dependenciesOf(name) : [name])),
  );
  return [...new Set(lists.flat())].sort();
}

/** A package's licence file or, where it ships none, the name of its licence. */
async function licenseOf(name: string): Promise<string> {
  const file = (await readdir(installed(name))).find((entry) => /^licen[cs]e/i.test(entry));
  if (file) return readUnwrapped(installed(name, file));
  return (await manifestOf(name)).license;
}

/** The licences of the app's assets and dependencies, each text once. */
export async function makeLicenses(): Promise<void> {
  const holders = new Map<string, string[]>();
  const add = (name: string, text: string): unknown =>
    holders.set(text, [...(holders.get(text) ?? []), name]);

  for (const [asset, file] of Object.entries(ASSET_LICENSES))
    add(asset, await readUnwrapped(installed(file)));
  for (const name of await dependenciesOf('@dalmasil/app')) add(name, await licenseOf(name));
  const licenses = [...holders].map(([text, packages]) => ({ packages, text }));
  await writeFile(assetPath('licenses.json'), `${JSON.stringify(licenses, null, 2)}\n`);
}
