import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { io } from '@tensorflow/tfjs-core';
import type * as HumanPackage from '@vladmandic/human';

const require = createRequire(import.meta.url);
const humanEntry = pathToFileURL(require.resolve('@vladmandic/human'));
const wasmEntry = pathToFileURL(require.resolve('@tensorflow/tfjs-backend-wasm'));

/** The weights that ship inside the Human package. */
export const MODELS_URL = new URL('../models/', humanEntry);

/** Reads a model from disk, which TensorFlow.js can only do by itself through its native addon. */
export function modelFile(url: URL): io.IOHandler {
  return {
    load: async () =>
      io.getModelArtifactsForJSON(JSON.parse(await readFile(url, 'utf8')), async (manifest) => {
        const paths = manifest.flatMap((group) => group.paths);
        const shards = await Promise.all(paths.map((path) => readFile(new URL(path, url))));
        return [io.getWeightSpecs(manifest), shards.map((shard) => new Uint8Array(shard).buffer)];
      }),
  };
}

/** Starts the WebAssembly backend with the face detector, mesh and iris models, all from local files. */
export async function loadHuman(): Promise<HumanPackage.Human> {
  // Human's export map has no usable entry for its WebAssembly build, so it is loaded by path.
  const { Human }: typeof HumanPackage = require(fileURLToPath(new URL('human.node-wasm.js', humanEntry)));
  io.registerLoadRouter((url) => modelFile(new URL(String(url))));

  const off = { enabled: false };
  const human = new Human({
    backend: 'wasm',
    // The default is a CDN.
    wasmPath: fileURLToPath(new URL('./', wasmEntry)),
    modelBasePath: MODELS_URL.href,
    // Otherwise a similar photo is answered with the previous photo's face.
    cacheSensitivity: 0,
    warmup: 'none',
    face: { detector: { maxDetected: 4, minConfidence: 0.5 }, emotion: off, description: off },
    filter: off,
    gesture: off,
    body: off,
    hand: off,
  });
  await human.load();

  // Human only logs a model that fails to load, and then finds no face in any photo.
  const { modelStats } = human.models.stats();
  if (modelStats.some((model) => !model.loaded)) throw new Error('The face models did not load');
  return human;
}
