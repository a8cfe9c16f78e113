import type { Coordinates } from '@apricate/rules';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

export function distanceKm(from: Coordinates, to: Coordinates): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}

/** Finds the points within a distance over the globe, nearest first. */
export function indexPoints<Point extends Coordinates>(
  points: Point[],
): (centre: Coordinates, radiusKm: number, most?: number) => Point[] {
  if (points.length === 0) return () => [];
  const tree = new KDBush(points.length);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();
  return ({ lat, lon }, radiusKm, most) =>
    around(tree, lon, lat, most, radiusKm)
      .map((index) => points[index])
      .filter((point) => point !== undefined);
}
