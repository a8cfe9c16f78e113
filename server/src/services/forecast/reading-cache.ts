import { setTimeout as delay } from 'node:timers/promises';
import { coarsen, type Coordinates, HOUR, MINUTE, SECOND } from '@apricate/rules';
import { LRUCache } from 'lru-cache';
import { ProblemError } from '../../lib/problem';
import type { Database } from '../database.service';
import { cellOf } from './grid';
import type { CachedReading, WeatherSource } from './reading';
import { valueAt } from './resample';
import { shareReadings } from './shared-readings';

const FRESH_FOR = 30 * MINUTE;
/** After a read that brought nothing better, the old reading is served this long before the next try. */
const RETRY_AFTER = 30 * SECOND;
/** How long callers wait for a refresh when there is an old reading to give instead. */
const PATIENCE = 2.5 * SECOND;

export interface ReadingSources {
  weather: WeatherSource;
  database: Database | undefined;
  now: () => number;
  mostCells: number;
}

type Outcome = CachedReading | ProblemError;

interface Wanted {
  cell: number;
  place: Coordinates;
}

/** What a reading is worth now: its known hours of UV over the next day, then its having recent weather. */
function worth(cached: CachedReading | undefined, now: number): number {
  if (!cached) return 0;
  const { models, tempC } = cached.reading;
  const hours = Array.from({ length: 24 }, (_, hour) => now + hour * HOUR);
  const known = hours.filter((at) => models.some(({ uv }) => valueAt(uv, at) !== null)).length;
  const hasWeather = valueAt(tempC, now) !== null && now - cached.fetchedAt < 6 * HOUR;
  return known > 0 && hasWeather ? known + 0.5 : known;
}

/**
 * Gives each place its cell's reading, or the reason that there is none. A cell is read at the place that
 * first asks for it: its centre may be up a mountain or out at sea, with another temperature.
 */
export function createReadingCache({
  weather,
  database,
  now,
  mostCells,
}: ReadingSources): (places: Coordinates[]) => Promise<Outcome[]> {
  const cells = new LRUCache<number, { cached: CachedReading; triedAt: number }>({ max: mostCells });
  const shared = database && shareReadings(database);
  const refreshes = new Map<number, { done: Promise<unknown>; doneOrLate: Promise<unknown> }>();

  /** An instant that is still to come is not recent. */
  function within(since: number, span: number): boolean {
    const age = now() - since;
    return age >= 0 && age < span;
  }

  function isDue({ cell }: Wanted): boolean {
    const entry = cells.get(cell);
    return !entry || !(within(entry.cached.fetchedAt, FRESH_FOR) || within(entry.triedAt, RETRY_AFTER));
  }

  /** Takes a reading unless the cell holds a better one. */
  function accept(cell: number, cached: CachedReading): boolean {
    const offered = worth(cached, now());
    if (offered === 0 || offered < worth(cells.get(cell)?.cached, now())) return false;
    cells.set(cell, { cached, triedAt: cached.fetchedAt });
    return true;
  }

  async function takeShared(wanted: Wanted[]): Promise<void> {
    const rows = await shared?.get(wanted.map(({ cell }) => cell));
    wanted.forEach(({ cell }, index) => {
      const row = rows?.[index];
      if (row && row.fetchedAt > (cells.get(cell)?.cached.fetchedAt ?? 0)) accept(cell, row);
    });
  }

  async function readSource(wanted: Wanted[]): Promise<void> {
    if (wanted.length === 0) return;
    const readings = await weather.read(wanted.map(({ place }) => place));
    const accepted = wanted.flatMap(({ cell, place }, index) => {
      const reading = readings[index];
      const cached = reading && { reading, place, fetchedAt: now() };
      return cached && accept(cell, cached) ? [{ cell, cached }] : [];
    });
    await shared?.set(accepted);
  }

  function finish({ cell }: Wanted): void {
    refreshes.delete(cell);
    const entry = cells.get(cell);
    if (entry && worth(entry.cached, now()) > 0) entry.triedAt = now();
    else cells.delete(cell);
  }

  function refresh(wanted: Wanted[]): void {
    const done = takeShared(wanted)
      .then(() => readSource(wanted.filter(isDue)))
      .catch((failure: unknown) => failure)
      .finally(() => wanted.forEach(finish));
    const doneOrLate = Promise.race([done, delay(PATIENCE, undefined, { ref: false })]);
    for (const { cell } of wanted) refreshes.set(cell, { done, doneOrLate });
  }

  function outcome(cell: number, failure?: unknown): Outcome {
    const cached = cells.get(cell)?.cached;
    if (cached) return cached;
    return failure instanceof ProblemError
      ? failure
      : new ProblemError(502, 'The weather source gave no forecast.');
  }

  async function outcomeAfterRefresh({ cell }: Wanted): Promise<Outcome> {
    const hasFallback = worth(cells.get(cell)?.cached, now()) > 0;
    return outcome(cell, await refreshes.get(cell)?.[hasFallback ? 'doneOrLate' : 'done']);
  }

  return async (places) => {
    const wanted = places.map((place) => ({ cell: cellOf(place), place }));
    if (!wanted.some(isDue)) return wanted.map(({ cell }) => outcome(cell));
    const due = wanted
      .filter((each) => !refreshes.has(each.cell) && isDue(each))
      .filter(({ cell }, index, all) => all.findIndex((each) => each.cell === cell) === index);
    if (due.length > 0) refresh(due.map(({ cell, place }) => ({ cell, place: coarsen(place) })));
    return Promise.all(wanted.map(outcomeAfterRefresh));
  };
}
