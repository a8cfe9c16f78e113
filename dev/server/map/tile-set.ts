import type { Box } from '@apricate/server/scripts/spots/coastline';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { LegacyTile } from 'geojson-vt';

/** The coastline has no more detail than this zoom shows. A map enlarges these tiles beyond it. */
export const MAX_ZOOM = 10;

/** Each set's tiles hold one layer, which has the set's name. */
export type TileSet = 'coastline' | 'town';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tileBox({ z, x, y }: TileAddress): Box {
  const lon = (column: number): number => (column / 2 ** z) * 360 - 180;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return { west: lon(x), south: lat(y + 1), east: lon(x + 1), north: lat(y) };
}

export function encodeTile(tileSet: TileSet, tile: LegacyTile | null): Uint8Array {
  return fromGeojsonVt({ [tileSet]: tile ?? { features: [] } }, { version: 2, extent: 4096 });
}
