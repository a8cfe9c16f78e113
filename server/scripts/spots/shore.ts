import type { Coordinates } from '@apricate/rules';
import CheapRuler from 'cheap-ruler';
import { type Outline, overlaps } from './coastline';

/** Over 5 km even in Iceland. A shore that lies further off is not measured. */
const REACH_DEGREES = 0.15;

type Corner = [lon: number, lat: number];

/** The edges of an outline that come within reach of a latitude. */
function edgesNear({ degrees }: Outline, lat: number): [Corner, Corner][] {
  const corner = (at: number): Corner => [degrees[at] ?? 0, degrees[at + 1] ?? 0];
  const edges: [Corner, Corner][] = [];
  for (let at = 2; at < degrees.length; at += 2) {
    const from = (degrees[at - 1] ?? 0) - lat;
    const to = (degrees[at + 1] ?? 0) - lat;
    if (Math.min(from, to) < REACH_DEGREES && Math.max(from, to) > -REACH_DEGREES) {
      edges.push([corner(at - 2), corner(at)]);
    }
  }
  return edges;
}

/** How far a place is from the nearest sea or large lake (Infinity when none is close), and on which side. */
export function againstShore(
  coastline: Outline[],
  { lat, lon }: Coordinates,
): { km: number; isAtSea: boolean } {
  const reach = REACH_DEGREES;
  const area = { west: lon - reach, east: lon + reach, south: lat - reach, north: lat + reach };
  const ruler = new CheapRuler(lat);
  const crossesEastOfPlace = ([[x1, y1], [x2, y2]]: [Corner, Corner]): boolean =>
    y1 > lat !== y2 > lat && lon < x1 + ((x2 - x1) * (lat - y1)) / (y2 - y1);

  const shores = coastline.filter((outline) => overlaps(outline, area)).map((each) => edgesNear(each, lat));
  return {
    km: shores
      .flat()
      .reduce((least, edge) => Math.min(least, ruler.pointToSegmentDistance([lon, lat], ...edge)), Infinity),
    isAtSea: shores.every((edges) => edges.filter(crossesEastOfPlace).length % 2 === 0),
  };
}
