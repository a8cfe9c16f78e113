import { DAY, HOUR } from '@apricate/rules';
import KeyvPostgres from '@keyv/postgres';
import Keyv from 'keyv';
import type { Pool } from 'pg';
import type { Database } from '../database.service';
import { type CachedReading, cachedReadingSchema } from './reading';

const KEPT_FOR = DAY;
const SWEEP_EVERY = HOUR;

/** The readings that replicas share, by cell. Neither call fails. */
export interface SharedReadings {
  get(cells: number[]): Promise<(CachedReading | undefined)[]>;
  set(readings: { cell: number; cached: CachedReading }[]): Promise<void>;
}

async function openStore(pool: Pool): Promise<Keyv> {
  // The adapter's own pool has no error listener, so a database restart would end the process.
  class StoreOnPool extends KeyvPostgres {
    override async connect(): ReturnType<KeyvPostgres['connect']> {
      return async (sql, values) => (await pool.query(sql, values)).rows;
    }
  }
  const store = new StoreOnPool({ table: 'forecast_cache', useUnloggedTable: true, iterationLimit: 50 });
  return new Keyv({ store, namespace: 'cell', ttl: KEPT_FOR, throwOnErrors: true });
}

export function shareReadings(database: Database): SharedReadings {
  const withStore = database.share(openStore);
  let sweptAt = 0;

  /** PostgreSQL expires nothing by itself. Keyv deletes each expired row that it walks past. */
  async function sweep(store: Keyv): Promise<void> {
    if (Date.now() < sweptAt + SWEEP_EVERY) return;
    sweptAt = Date.now();
    const rows = store.iterator?.(undefined);
    while (rows && !(await rows.next()).done);
  }

  return {
    async get(cells) {
      const rows = await withStore((store) => store.getMany(cells.map(String)));
      // Another version of the server may have written a row.
      return cells.map((_, index) => cachedReadingSchema.safeParse(rows?.[index]).data);
    },
    async set(readings) {
      await withStore(async (store) => {
        await store.setMany(readings.map(({ cell, cached }) => ({ key: String(cell), value: cached })));
        // A sweep that is cut short leaves the rest to the next one.
        sweep(store).catch(() => undefined);
      });
    },
  };
}
