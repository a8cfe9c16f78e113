import { type Outline, overlaps, ringOf } from '@apricate/server/scripts/spots/coastline';
import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import { MAX_ZOOM, type TileAddress, tileBox } from './tile-set';

/** A region is a tile at every fourth zoom level, cut once for itself and the three levels below it. */
const LEVELS_PER_REGION = 4;
/** An island or lake under this share of a tile's width, about three pixels, is left out. */
const SMALLEST_SHOWN = 1 / 170;

/**
 * Cuts tiles a region at a time. A continent has more lakes than a renderer will triangulate as holes,
 * so each outline is a shape of its own, painted over the ones before it.
 */
export function createTileCutter(outlines: Outline[]): (tile: TileAddress) => LegacyTile | null {
  function cutRegion(region: TileAddress): GeoJSONVT {
    const area = tileBox(region);
    const maxZoom = Math.min(region.z + LEVELS_PER_REGION - 1, MAX_ZOOM);
    const smallest = (360 / 2 ** maxZoom) * SMALLEST_SHOWN;
    const features = outlines
      .filter((outline) => overlaps(outline, area))
      .filter(({ west, south, east, north }) => Math.max(east - west, north - south) >= smallest)
      .map<Feature>((outline) => ({
        type: 'Feature',
        properties: { isWater: outline.isWater },
        geometry: { type: 'Polygon', coordinates: [ringOf(outline)] },
      }));
    return new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 });
  }

  const regions = new LRUCache<string, GeoJSONVT, TileAddress>({
    max: 24,
    memoMethod: (_key, _stale, { context }) => cutRegion(context),
  });

  return ({ z, x, y }) => {
    const depth = z % LEVELS_PER_REGION;
    const region = { z: z - depth, x: x >> depth, y: y >> depth };
    return regions.memo(JSON.stringify(region), { context: region }).getTile(z, x, y);
  };
}
