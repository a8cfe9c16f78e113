import { type Coordinates, coordinatesSchema } from '@apricate/rules';
import { z } from 'zod';

/** Values an hour apart, each describing its own instant. Null is unknown. */
const seriesSchema = z.object({ from: z.number(), values: z.array(z.number().nullable()) });

/** What any weather source is converted to. It knows no time zone. */
const readingSchema = z.object({
  /** The credit line. */
  source: z.string(),
  /** Best model first: each hour takes the first that knows it. */
  models: z.array(z.object({ uv: seriesSchema, uvClear: seriesSchema })),
  tempC: seriesSchema,
  cloudPct: seriesSchema,
});

export const cachedReadingSchema = z.object({
  reading: readingSchema,
  place: coordinatesSchema,
  fetchedAt: z.number(),
});

export type CachedReading = z.infer<typeof cachedReadingSchema>;
export type Series = z.infer<typeof seriesSchema>;
export type Reading = z.infer<typeof readingSchema>;

export interface WeatherSource {
  /** One read for all the places, from yesterday to at least a week ahead. A place with no data is null. */
  read(places: Coordinates[]): Promise<(Reading | null)[]>;
}
