import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** A row of `GET /places`. */
export const placeMatchSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  country: z.string(),
});

/** A place on the phone: where it is now, or one that the person saved. */
export const placeSchema = coordinatesSchema.extend({
  id: z.string().min(1),
  name: z.string(),
  /** Tells namesakes apart, such as "Oregon, United States". */
  area: z.string(),
  isCurrent: z.boolean(),
});

/** A row of `GET /spots`. Unknown UV is null. */
export const spotSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['beach', 'lake', 'lido', 'park']),
  distanceKm: z.number(),
  uvNow: z.number().nullable(),
  uvPeak: z.number().nullable(),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type PlaceMatch = z.infer<typeof placeMatchSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Spot = z.infer<typeof spotSchema>;

/** Two decimals, about a kilometre: all that the phone keeps or sends of a position. */
export function coarsen({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** The great-circle distance. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const rad = Math.PI / 180;
  const haversine = (degrees: number): number => Math.sin((degrees * rad) / 2) ** 2;
  const h =
    haversine(b.lat - a.lat) + Math.cos(a.lat * rad) * Math.cos(b.lat * rad) * haversine(b.lon - a.lon);
  return 2 * 6371 * Math.asin(Math.sqrt(Math.min(1, h)));
}
