import { z } from 'zod';
import { instantSchema } from '../time/time.schema';

/** Null is "unknown", which is never the same as zero. */
const reading = z.number().nullable();

export const forecastHourSchema = z.object({
  /** The place's wall clock, such as 2025-06-01T12:00. */
  time: z.iso.datetime({ local: true, precision: -1 }),
  at: instantSchema,
  uv: reading,
  uvClear: reading,
  cloudPct: reading,
  tempC: reading,
});

export const forecastSchema = z.object({
  /** `at` is the instant that the reading describes. */
  current: z.object({ at: instantSchema, uv: reading, tempC: reading, cloudPct: reading }),
  hourly: z.array(forecastHourSchema).min(2),
  timezone: z.string(),
  /** When the server read its source, so that a reply from its cache shows its true age. */
  fetchedAt: instantSchema,
  /** The credit line to show wherever this data is shown. */
  source: z.string(),
});

export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
