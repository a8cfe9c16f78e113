import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import writeFileAtomic from 'write-file-atomic';

// Under node_modules, so that a fresh install of the data clears it.
const FOLDER = fileURLToPath(new URL('../../../node_modules/.cache/apricate/', import.meta.url));

/** Works out something from an installed data set once, and reads it from disk after that. */
export function packed<Value>(name: string, derive: () => Value): Value {
  const file = `${FOLDER}${name}-v8-${process.versions.v8}.bin`;
  if (existsSync(file)) return deserialize(readFileSync(file));
  const value = derive();
  mkdirSync(FOLDER, { recursive: true });
  writeFileAtomic.sync(file, serialize(value));
  return value;
}
