import { readCoastline } from '@apricate/server/scripts/spots/coastline';
import { createTileCutter } from './tile-cutter';
import { encodeTile, type TileAddress } from './tile-set';

const cutTile = createTileCutter(readCoastline());

export function cut(address: TileAddress): Uint8Array {
  return encodeTile('coastline', cutTile(address));
}
