import type { Coordinates } from '@apricate/rules';

const ROWS_PER_DEGREE = 10;

/** Numbers the cell that holds a place. Cells are about 11 km square at every latitude, finer than either UV model. */
export function cellOf({ lat, lon }: Coordinates): number {
  const row = Math.round(lat * ROWS_PER_DEGREE);
  const columnsPerDegree = ROWS_PER_DEGREE * Math.cos((row / ROWS_PER_DEGREE) * (Math.PI / 180));
  return row * 10_000 + Math.round(lon * columnsPerDegree);
}
