import { setTimeout as delay } from 'node:timers/promises';
import { type Coordinates, coordinatesSchema, HOUR, MINUTE, SECOND } from '@apricate/rules';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { ProblemError } from '../../lib/problem';
import { cellOf } from './grid';
import { readingSchema, type WeatherSource } from './reading';
import { valueAt } from './resample';

const MOST_CELLS = 3000;
const FRESH_FOR = 30 * MINUTE;
/** After a read that brought nothing better, the old reading is served this long before the next try. */
const RETRY_AFTER = 30 * SECOND;
/** How long a caller waits for a refresh when there is an old reading to give instead. */
const PATIENCE = 2.5 * SECOND;

export const cachedReadingSchema = z.object({
  reading: readingSchema,
  place: coordinatesSchema,
  fetchedAt: z.number(),
});

export type CachedReading = z.infer<typeof cachedReadingSchema>;
type Outcome = CachedReading | ProblemError;

interface Dependencies {
  weather: WeatherSource;
  now: () => number;
}

/** What a reading is worth now: its known hours of UV over the next day, then its having recent weather. */
function worth({ reading, fetchedAt }: CachedReading, now: number): number {
  const hours = Array.from({ length: 24 }, (_, hour) => now + hour * HOUR);
  const known = hours.filter((at) => reading.models.some(({ uv }) => valueAt(uv, at) !== null));
  const hasWeather = valueAt(reading.tempC, now) !== null && now - fetchedAt < 6 * HOUR;
  return known.length && known.length + (hasWeather ? 0.5 : 0);
}

/** Gives each place its cell's reading, or the reason that there is none. */
export function createReadingCache({
  weather,
  now,
}: Dependencies): (places: Coordinates[]) => Promise<Outcome[]> {
  const cells = new LRUCache<string, { cached: CachedReading; triedAt: number }>({ max: MOST_CELLS });
  const refreshing = new Map<string, Promise<ProblemError | null>>();
  const within = (since: number, span: number): boolean => since <= now() && now() < since + span;

  function needsRefresh(cell: string): boolean {
    const entry = cells.get(cell);
    return !entry || !(within(entry.cached.fetchedAt, FRESH_FOR) || within(entry.triedAt, RETRY_AFTER));
  }

  /** Keeps the better of a cell's reading and a new one, and neither if it says nothing of the next day. */
  function keep(cell: string, offered: CachedReading | undefined): void {
    const old = cells.get(cell)?.cached;
    const cached = offered && (!old || worth(offered, now()) >= worth(old, now())) ? offered : old;
    if (cached && worth(cached, now()) > 0) cells.set(cell, { cached, triedAt: now() });
    else cells.delete(cell);
  }

  async function refresh(wanted: [cell: string, place: Coordinates][]): Promise<ProblemError | null> {
    try {
      const readings = await weather.read(wanted.map(([, place]) => place));
      wanted.forEach(([cell, place], index) => {
        const reading = readings[index];
        keep(cell, reading ? { reading, place, fetchedAt: now() } : undefined);
      });
      return null;
    } catch (error) {
      for (const [cell] of wanted) keep(cell, undefined);
      return error instanceof ProblemError ? error : null;
    }
  }

  async function outcome(cell: string): Promise<Outcome> {
    const refresh = refreshing.get(cell);
    const old = cells.get(cell)?.cached;
    const hasFallback = refresh && old && worth(old, now()) > 0;
    const failure = await (hasFallback
      ? Promise.race([refresh, delay(PATIENCE, null, { ref: false })])
      : refresh);
    return (
      cells.get(cell)?.cached ?? failure ?? new ProblemError(502, 'The weather source gave no forecast.')
    );
  }

  return (places) => {
    const wanted = new Map<string, Coordinates>();
    const keys = places.map((place) => {
      const cell = cellOf(place);
      if (!wanted.has(cell) && !refreshing.has(cell) && needsRefresh(cell)) wanted.set(cell, place);
      return cell;
    });
    if (wanted.size > 0) {
      const batch = refresh([...wanted]).finally(() => wanted.forEach((_, cell) => refreshing.delete(cell)));
      for (const cell of wanted.keys()) refreshing.set(cell, batch);
    }
    return Promise.all(keys.map(outcome));
  };
}
