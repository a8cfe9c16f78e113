import { cleanCurve, cleanUv, HOUR, SECOND } from '@apricate/rules';
import { z } from 'zod';
import type { Reading, Series } from '../forecast/reading';

const WEATHER_CREDIT = 'Weather data by Open-Meteo.com';
const CAMS_CREDIT = 'UV by Copernicus CAMS';

const column = z.array(z.number().nullable()).optional();

const locationSchema = z.object({
  hourly_units: z
    .object({
      temperature_2m: z.literal('°C'),
      cloud_cover: z.literal('%'),
      uv_index: z.literal(''),
      uv_index_clear_sky: z.literal(''),
    })
    .partial()
    .optional(),
  hourly: z
    .object({
      time: z.array(z.number()).min(2),
      uv_index: column,
      uv_index_clear_sky: column,
      temperature_2m: column,
      cloud_cover: column,
    })
    .refine(({ time }) => time.every((at, index) => index === 0 || time[index - 1] === at - HOUR / SECOND))
    .refine((columns) => Object.values(columns).every((values) => values.length === columns.time.length)),
});

export type Columns = z.infer<typeof locationSchema>['hourly'];

/** The hourly columns for each place. One place comes as an object and several as a list. */
export function parseReply(body: unknown, places: number): Columns[] {
  const locations = z.array(locationSchema).length(places).parse([body].flat());
  return locations.map(({ hourly }) => hourly);
}

type Values = Series['values'];

function series(
  columns: Columns | undefined,
  name: keyof Columns,
  clean: (values: Values) => Values,
  shift: number = 0,
): Series {
  return { from: (columns?.time[0] ?? 0) * SECOND + shift, values: clean(columns?.[name] ?? []) };
}

function between(min: number, max: number): (values: Values) => Values {
  return (values) => values.map((value) => (value !== null && value >= min && value <= max ? value : null));
}

/** A single missing hour is filled here, since on the place's hours it would become a gap of two. */
function withoutSingleGaps(values: Values): Values {
  return cleanCurve(values.map((uv, at) => ({ at, uv, uvClear: null }))).map(({ uv }) => uv);
}

function uvModel(
  columns: Columns | undefined,
  clean: (values: Values) => Values,
  shift: number,
): Reading['models'] {
  const uv = series(columns, 'uv_index', clean, shift);
  const uvClear = series(columns, 'uv_index_clear_sky', clean, shift);
  return uv.values.some((value) => value !== null) ? [{ uv, uvClear }] : [];
}

/** One place's replies as a reading, or null when neither holds any UV. */
export function toReading(gfs: Columns | undefined, cams: Columns | undefined): Reading | null {
  // CAMS gives the value at each instant. GFS gives the mean of the hour before, which belongs at its middle.
  const camsModel = uvModel(cams, (values) => values.map(cleanUv), 0);
  const models = [...camsModel, ...uvModel(gfs, withoutSingleGaps, -HOUR / 2)];
  if (models.length === 0) return null;
  return {
    source: camsModel.length > 0 ? `${WEATHER_CREDIT}, ${CAMS_CREDIT}` : WEATHER_CREDIT,
    models,
    tempC: series(gfs, 'temperature_2m', between(-95, 65)),
    cloudPct: series(gfs, 'cloud_cover', between(0, 100)),
  };
}
