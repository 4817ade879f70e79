import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// Our own packages are TypeScript source, so they go into the bundle. The rest load from node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/readReports.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@dalmasil/')),
});
