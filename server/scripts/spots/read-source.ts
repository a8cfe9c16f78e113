import type { ListedSpot } from '../../src/services/spots/spot-list';
import { fieldsSchema } from './fields.schema';
import { openRows } from './formats';

const EXAMPLES_PER_REASON = 10;
const ROWS_PER_PROGRESS = 100_000;

export interface ReadOptions {
  encoding: string;
  /** For rows that give none. */
  kind: ListedSpot['kind'];
  /** Takes the file's latitudes for longitudes, and the other way round. */
  swap: boolean;
  onProgress(rows: number, share: number): void;
}

export interface Source {
  rows: number;
  spots: ListedSpot[];
  /** By reason. */
  skipped: Map<string, { count: number; examples: string[] }>;
}

export async function readSource(file: string, options: ReadOptions): Promise<Source> {
  const source: Source = { rows: 0, spots: [], skipped: new Map() };

  function skip(where: string, reason: string): void {
    const tally = source.skipped.get(reason) ?? { count: 0, examples: [] };
    if (++tally.count <= EXAMPLES_PER_REASON) tally.examples.push(where);
    source.skipped.set(reason, tally);
  }

  const { rows, progress } = await openRows(file, options.encoding);
  for await (const row of rows) {
    if (++source.rows % ROWS_PER_PROGRESS === 0) options.onProgress(source.rows, progress());
    if ('fault' in row) {
      skip(row.where, row.fault);
      continue;
    }
    const { name, kind, lat, lon } = row.fields;
    const position = options.swap ? { lat: lon, lon: lat } : { lat, lon };
    const { data, error } = fieldsSchema.safeParse({ name, kind: kind.trim() || options.kind, ...position });
    if (data) source.spots.push(data);
    else skip(row.where, error.issues[0]?.message ?? error.message);
  }
  return source;
}
