import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { deserialize } from 'node:v8';

export const PLACE_INDEX_FILE = join(
  createRequire(import.meta.url).resolve('@apricate/server/package.json'),
  '../dist/places.bin',
);

/** Many short texts held as one, which takes a fifth of the memory and gives the collector nothing to do. */
export interface TextList {
  text: string;
  /** Where each text starts, and then where the last one ends. */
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

export function textAt({ text, starts }: TextList, position: number = 0): string {
  return text.slice(starts[position], starts[position + 1]);
}

export async function loadPlaceIndex(): Promise<PlaceIndex> {
  return deserialize(await readFile(PLACE_INDEX_FILE));
}
