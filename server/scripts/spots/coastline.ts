import { createRequire } from 'node:module';
import type { GeometryCollection, MultiPolygon, Position } from 'geojson';
import { packed } from './packed';

const require = createRequire(import.meta.url);
/** The source reduces ponds and streams to slivers with fewer corners than this. */
const FEWEST_LAKE_CORNERS = 8;

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The shore around one piece of land, or around one lake. */
export interface Outline extends Box {
  isWater: boolean;
  /** Longitude and latitude in turn. */
  degrees: Float32Array;
}

export function overlaps(a: Box, b: Box): boolean {
  return a.west <= b.east && a.east >= b.west && a.south <= b.north && a.north >= b.south;
}

export function ringOf({ degrees }: Outline): [lon: number, lat: number][] {
  return Array.from({ length: degrees.length / 2 }, (_, at) => [
    degrees[2 * at] ?? 0,
    degrees[2 * at + 1] ?? 0,
  ]);
}

function toOutline(ring: Position[], isWater: boolean): Outline {
  const degrees = new Float32Array(ring.length * 2);
  const outline = { isWater, degrees, west: 180, south: 90, east: -180, north: -90 };
  ring.forEach(([lon = 0, lat = 0], at) => {
    degrees[2 * at] = lon;
    degrees[2 * at + 1] = lat;
    outline.west = Math.min(outline.west, lon);
    outline.south = Math.min(outline.south, lat);
    outline.east = Math.max(outline.east, lon);
    outline.north = Math.max(outline.north, lat);
  });
  return outline;
}

/** Widest first, so that a lake follows the land around it and an island follows its lake. */
export function toOutlines(land: Position[][][]): Outline[] {
  return land
    .flatMap(([coast = [], ...lakes]) => [
      toOutline(coast, false),
      ...lakes.filter((ring) => ring.length >= FEWEST_LAKE_CORNERS).map((ring) => toOutline(ring, true)),
    ])
    .sort((a, b) => b.east - b.west - (a.east - a.west));
}

/** The world's shores. Parsing the source takes seconds and most of a gigabyte, so it is packed once. */
export function readCoastline(): Outline[] {
  return packed('coastline', () => {
    const world: GeometryCollection<MultiPolygon> = require('@geo-maps/earth-lands-100m')();
    return toOutlines(world.geometries.flatMap(({ coordinates }) => coordinates));
  });
}
