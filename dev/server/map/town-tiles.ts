import { readTowns } from '@apricate/server/scripts/places/sources';
import { packed } from '@apricate/server/scripts/spots/packed';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { encodeTile, type TileAddress, tileBox } from './tile-set';

const NAMES_PER_TILE = 8;
/** GeoNames' code for a district of a town. */
const DISTRICT = 'PPLX';

const largestFirst = packed('towns', () =>
  readTowns()
    .filter(({ kind, population }) => kind !== DISTRICT && population >= 2000)
    .sort((a, b) => b.population - a.population)
    .map(({ name, lat, lon }, rank) => ({ name, lat, lon, rank })),
);

export function cut({ z, x, y }: TileAddress): Uint8Array {
  const { west, south, east, north } = tileBox({ z, x, y });
  const features = largestFirst
    .filter(({ lat, lon }) => lon >= west && lon < east && lat >= south && lat < north)
    .slice(0, NAMES_PER_TILE)
    .map<Feature>(({ name, lat, lon, rank }) => ({
      type: 'Feature',
      properties: { name, rank },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    }));
  return encodeTile('town', new GeoJSONVT({ type: 'FeatureCollection', features }).getTile(z, x, y));
}
