import { readCoastline } from '@apricate/server/scripts/spots/coastline';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { createTileCutter } from './tile-cutter';
import { SHORE_LAYER, type TileAddress } from './tile-set';

const cutTile = createTileCutter(readCoastline());

export function coastlineTile(address: TileAddress): Uint8Array {
  return fromGeojsonVt({ [SHORE_LAYER]: cutTile(address) }, { version: 2, extent: 4096 });
}
