import { cpSync } from 'node:fs';

// Metro cannot bundle MapLibre's worker. Expo serves and exports the files in public/ as they are.
cpSync(
  new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  new URL('../../public/maplibre-gl-worker.mjs', import.meta.url),
);
