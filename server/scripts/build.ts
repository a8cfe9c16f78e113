import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

const root = join(import.meta.dirname, '..');

/** Each becomes dist/<name>.js. */
const entryPoints = {
  index: 'src/index.ts',
};

await rm(join(root, 'dist'), { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints,
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The rules are TypeScript source, so they go into the bundle. Other packages load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@apricate/rules'),
  logLevel: 'info',
});
