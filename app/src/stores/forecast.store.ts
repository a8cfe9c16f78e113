import {
  buildOutlook,
  coordinatesSchema,
  distanceKm,
  forecastSchema,
  instantSchema,
  MINUTE,
  type Outlook,
  type Place,
  uvAt,
} from '@apricate/rules';
import type { z } from 'zod';
import { createStore } from 'zustand';
import { type Api, ApiError, type ApiFault } from '@/ports';
import type { ClockStore } from './clock.store';
import type { Records } from './records';
import type { Readable } from './stored';

const PREFIX = 'forecast/';
const FRESH_FOR = 30 * MINUTE;
/** The server's own cache may hand back an old forecast. Asking again at once would only get the same. */
const ASK_AGAIN_AFTER = 5 * MINUTE;
/** Past the first distance a forecast is read again, and past the second it is not shown at all. */
const MOVED_KM = 3;
const ELSEWHERE_KM = 40;

const cacheSchema = coordinatesSchema.extend({ readAt: instantSchema, forecast: forecastSchema });

type Cache = z.infer<typeof cacheSchema> & { outlook: Outlook };

export interface ForecastStatus {
  loading: boolean;
  /** Why the last read failed. It stays while the next is under way. */
  fault: ApiFault | null;
}

export interface ForecastStore extends Readable<Record<string, ForecastStatus>> {
  /** The cached forecast for a place, or for one close by. The same object until a new one arrives. */
  outlook(place: Place | null): Outlook | null;
  /** Reads the forecast if the cache is older than `maxAge`. It never rejects: see the place's status. */
  refresh(place: Place, maxAge?: number): Promise<void>;
  /** Drops the caches of all other places. */
  retain(places: Place[]): void;
}

export function createForecastStore(records: Records, api: Api, clock: ClockStore): ForecastStore {
  const { setState, ...store } = createStore<Record<string, ForecastStatus>>(() => ({}));
  /** Undefined until first needed, so that opening the app parses one forecast. */
  const caches = new Map<string, Cache | null | undefined>(
    records.keys(PREFIX).map((key) => [key, undefined]),
  );
  const reads = new Map<string, Promise<void>>();
  const keyOf = (place: Place): string => PREFIX + encodeURIComponent(place.id);

  function cacheNear(key: string, place: Place, km: number): Cache | null {
    if (caches.has(key) && caches.get(key) === undefined) {
      const record = records.read(key, cacheSchema);
      caches.set(key, record && { ...record, outlook: buildOutlook(record.forecast) });
    }
    const cache = caches.get(key);
    return cache && distanceKm(cache, place) <= km ? cache : null;
  }

  function outlook(place: Place | null): Outlook | null {
    if (!place) return null;
    const key = [keyOf(place), ...caches.keys()].find((each) => cacheNear(each, place, ELSEWHERE_KM));
    return key ? (caches.get(key)?.outlook ?? null) : null;
  }

  function isFresh(place: Place, maxAge: number): boolean {
    const cache = cacheNear(keyOf(place), place, MOVED_KM);
    const { second: now } = clock.getState();
    if (!cache || now < cache.readAt) return false;
    const cameOld = now - cache.forecast.fetchedAt >= FRESH_FOR;
    return now - cache.readAt < Math.min(maxAge, cameOld ? ASK_AGAIN_AFTER : Infinity);
  }

  async function read(place: Place): Promise<void> {
    setState({ [place.id]: { loading: true, fault: store.getState()[place.id]?.fault ?? null } });
    let fault: ApiFault | null = null;
    try {
      const forecast = await api.forecast(place);
      const readAt = clock.read();
      const next = buildOutlook(forecast);
      const knowsNow = (each: Outlook | null): boolean => uvAt(each?.curve ?? [], readAt) !== null;
      if (knowsNow(outlook(place)) && !knowsNow(next)) throw new ApiError('failed');
      const record = { lat: place.lat, lon: place.lon, readAt, forecast };
      caches.set(keyOf(place), { ...record, outlook: next });
      records.keep(keyOf(place), record);
    } catch (error) {
      fault = error instanceof ApiError ? error.fault : 'failed';
    }
    setState({ [place.id]: { loading: false, fault } });
  }

  return {
    ...store,
    outlook,
    async refresh(place, maxAge = FRESH_FOR) {
      if (isFresh(place, maxAge)) return;
      const where = `${place.id} ${place.lat} ${place.lon}`;
      // After a move, wait for the read of the old position, so that its reply cannot land last.
      const earlier = [...reads].findLast(([key]) => key.startsWith(`${place.id} `))?.[1];
      if (!reads.has(where)) {
        const reading = earlier ? earlier.then(() => read(place)) : read(place);
        reads.set(
          where,
          reading.finally(() => reads.delete(where)),
        );
      }
      await reads.get(where);
    },
    retain(places) {
      const kept = new Set(places.map(keyOf));
      for (const key of caches.keys()) {
        if (kept.has(key)) continue;
        caches.delete(key);
        records.keep(key, null);
      }
    },
  };
}
