import { type Coordinates, type Forecast, MINUTE, SECOND } from '@apricate/rules';
import { LRUCache } from 'lru-cache';
import { ProblemError } from '../lib/problem';
import { presentForecast } from './forecast/present';
import type { CachedReading } from './forecast/reading';
import { createReadingCache, type ReadingSources } from './forecast/reading-cache';
import { timeZoneAt } from './forecast/time-zone';

/** `current` moves on in steps of this. Every zone's midnight falls on one. */
const CURRENT_STEP = 5 * MINUTE;

export interface ForecastService {
  /** Rejects with a 502 or 504 `ProblemError` when the source fails and nothing is cached. */
  get(place: Coordinates): Promise<Forecast>;
  /**
   * A forecast for each place, or null where there is none. All missing cells are fetched in one read.
   * Places that share a cell and a zone get the same object, which must not be changed.
   */
  getMany(places: Coordinates[]): Promise<(Forecast | null)[]>;
  /** For how many more seconds the forecasts given now stay current. */
  secondsCurrent(): number;
}

export function createForecastService(sources: ReadingSources): ForecastService {
  const { now } = sources;
  const read = createReadingCache(sources);
  const presented = new LRUCache<CachedReading, Map<string, Forecast>>({ max: 600 });

  /** The zone is the caller's own, since a cell can straddle a border. */
  function present(cached: CachedReading, place: Coordinates): Forecast {
    const timezone = timeZoneAt(place);
    const at = Math.floor(now() / CURRENT_STEP) * CURRENT_STEP;
    const byZone = presented.get(cached) ?? new Map<string, Forecast>();
    const known = byZone.get(timezone);
    if (known?.current.at === at) return known;
    const forecast = presentForecast(cached, timezone, at);
    presented.set(cached, byZone.set(timezone, forecast));
    return forecast;
  }

  return {
    async get(place) {
      const [outcome] = await read([place]);
      if (!outcome || outcome instanceof ProblemError) throw outcome;
      return present(outcome, place);
    },
    async getMany(places) {
      const outcomes = await read(places);
      return places.map((place, index) => {
        const outcome = outcomes[index];
        return !outcome || outcome instanceof ProblemError ? null : present(outcome, place);
      });
    },
    secondsCurrent: () => Math.floor((CURRENT_STEP - (now() % CURRENT_STEP)) / SECOND),
  };
}
