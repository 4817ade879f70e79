import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export function assetPath(...parts: string[]): string {
  return path.join(ROOT, 'app/assets', ...parts);
}
