import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { ensurePlaceIndex } from './places/ensure-index';

const root = join(import.meta.dirname, '..');

/** Each becomes dist/<name>.js. */
const entryPoints = {
  index: 'src/index.ts',
  'scan.worker': 'src/services/scan/task.ts',
};

await ensurePlaceIndex();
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
