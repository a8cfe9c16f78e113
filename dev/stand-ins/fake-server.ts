import {
  type Coordinates,
  DAY,
  type Forecast,
  HOUR,
  type PlaceMatch,
  type ScanResult,
  type Spot,
} from '@apricate/rules';
import tzLookup from '@photostructure/tz-lookup';
import type { Send } from '@/services/api.service';
import { SAMPLE_PLACES } from './sample-places';

/** One value for every hour, or 24 values from the place's midnight. */
type ByHour = number | (number | null)[];

export interface PinnedWeather {
  uv: ByHour;
  /** The same as `uv` unless given: a clear sky. */
  uvClear?: ByHour;
  cloudPct?: number;
  tempC?: number;
}

export interface ServerSwitches {
  weather: PinnedWeather;
  delayMs?: number;
  /** Every call gets a 502. */
  failing?: boolean;
  /** A scan gets a 422, and every other call a 429. */
  refusing?: boolean;
}

export function pinnedForecast(weather: PinnedWeather, { lat, lon }: Coordinates, now: number): Forecast {
  const { uv, uvClear = uv, cloudPct = 0, tempC = 24 } = weather;
  const timezone = tzLookup(lat, lon);
  const wallClock = new Intl.DateTimeFormat('sv-SE', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const label = (at: number): string => wallClock.format(at).replace(' ', 'T');
  const midnight = now - (now % 1000) - (Date.parse(`${label(now)}Z`) % DAY);
  const hourly = Array.from({ length: 7 * 24 }, (_, index) => {
    const at = midnight + index * HOUR;
    const time = label(at).slice(0, 16);
    const pick = (values: ByHour): number | null =>
      Array.isArray(values) ? (values[Number(time.slice(11, 13))] ?? null) : values;
    return { time, at, uv: pick(uv), uvClear: pick(uvClear), cloudPct, tempC };
  });
  const current = { at: now, uv: Array.isArray(uv) ? null : uv, cloudPct, tempC };
  return { current, hourly, timezone, fetchedAt: now, source: 'Simulated weather' };
}

function answer(
  url: URL,
  { weather, failing, refusing }: ServerSwitches,
  now: number,
): [status: number, body: unknown] {
  const where = { lat: Number(url.searchParams.get('lat')), lon: Number(url.searchParams.get('lon')) };
  const isScan = url.pathname.endsWith('/scan');
  if (failing) return [502, { error: 'The fake server is set to fail.' }];
  if (refusing)
    return isScan ? [422, { error: 'No face.', reason: 'no-face' }] : [429, { error: 'Too many requests.' }];
  if (isScan)
    return [
      200,
      { tan: 40, evenness: 80, damage: 15, skinAge: 30, comment: 'A sample result.' } satisfies ScanResult,
    ];
  if (url.pathname.endsWith('/places')) {
    const query = url.searchParams.get('q')?.toLowerCase() ?? '';
    return [
      200,
      SAMPLE_PLACES.filter(({ name }) => name.toLowerCase().startsWith(query)) satisfies PlaceMatch[],
    ];
  }
  const forecast = pinnedForecast(weather, where, now);
  if (url.pathname.endsWith('/forecast')) return [200, forecast];
  const uvNow = forecast.hourly.findLast(({ at }) => at <= now)?.uv ?? null;
  const uvPeak = Math.max(...forecast.hourly.map((hour) => hour.uv ?? 0));
  return [
    200,
    [
      { id: 'sample', name: 'Sample Beach', kind: 'beach', ...where, distanceKm: 0, uvNow, uvPeak },
    ] satisfies Spot[],
  ];
}

/** Our server's endpoints without a network. It stands where `fetch` does, so the real API client runs on it. */
export function createFakeServer(switches: ServerSwitches, now: () => number): Send {
  return (url, { signal }) =>
    new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      setTimeout(() => {
        const [status, body] = answer(new URL(url), switches, now());
        resolve(Response.json(body, { status }));
      }, switches.delayMs);
    });
}
