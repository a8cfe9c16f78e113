import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { deserialize } from 'node:v8';

export const PLACE_INDEX_FILE = join(
  createRequire(import.meta.url).resolve('@apricate/server/package.json'),
  '../dist/places.bin',
);

/** Many short texts end to end in UTF-16. They load without being copied, and stay off the heap. */
export interface TextList {
  bytes: Buffer;
  /** Where each text starts, in characters, and then where the last one ends. */
  starts: Uint32Array;
}

/** The list of places as the build leaves it, ready to search. Weights are in decibels of population. */
export interface PlaceIndex {
  /** Every way of naming a place, in order of key. */
  names: { keys: TextList; place: Uint32Array; weight: Float32Array };
  /** The positions among `names` of those well enough known to be found despite a typo. */
  wellKnown: Uint32Array;
  /** Each row is id, name, latitude and longitude, between tabs. */
  places: { rows: TextList; area: Uint32Array };
  /** Each label is region and country, between tabs. `words` holds what people call the area, between spaces. */
  areas: { labels: TextList; words: TextList };
}

export function textAt({ bytes, starts }: TextList, position: number = 0): string {
  return bytes.toString('utf16le', 2 * (starts[position] ?? 0), 2 * (starts[position + 1] ?? 0));
}

export async function loadPlaceIndex(): Promise<PlaceIndex> {
  return deserialize(await readFile(PLACE_INDEX_FILE));
}
