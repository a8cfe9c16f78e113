import { clearSkyUv, type Coordinates, type CurvePoint, type Forecast, roundUv, uvAt } from '@apricate/rules';
import { localHours } from './local-hours';
import type { CachedReading, Reading } from './reading';
import { uvOnHour, valueAt } from './resample';

function sunAt({ models }: Reading, place: Coordinates, at: number): Omit<CurvePoint, 'at'> {
  const best = (sky: 'uv' | 'uvClear'): number | null =>
    models.reduce<number | null>((found, model) => found ?? uvOnHour(model[sky], at), null);
  const uv = best('uv');
  if (uv === null) return { uv, uvClear: null };
  // The clear sky limits a countdown, so it is never left unknown or below the forecast.
  const uvClear = Math.max(uv, best('uvClear') ?? clearSkyUv(place, at));
  return { uv: roundUv(uv), uvClear: roundUv(uvClear) };
}

function weatherAt(reading: Reading, at: number): Pick<Forecast['current'], 'cloudPct' | 'tempC'> {
  const [cloudPct, tempC] = [valueAt(reading.cloudPct, at), valueAt(reading.tempC, at)];
  return { cloudPct: cloudPct && Math.round(cloudPct), tempC: tempC && Math.round(tempC * 10) / 10 };
}

/** A reading as the API gives it at an instant, on one zone's hours. */
export function presentForecast(
  { reading, place, fetchedAt }: CachedReading,
  timezone: string,
  now: number,
): Forecast {
  const hourly = localHours(timezone, now).map(({ time, at }) => ({
    time,
    at,
    ...sunAt(reading, place, at),
    ...weatherAt(reading, at),
  }));
  const current = { at: now, uv: uvAt(hourly, now), ...weatherAt(reading, now) };
  return { current, hourly, timezone, fetchedAt, source: reading.source };
}
