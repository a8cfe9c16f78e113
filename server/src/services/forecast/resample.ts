import { HOUR } from '@apricate/rules';
import type { Series } from './reading';

interface Neighbours {
  before: number;
  after: number;
  /** How far the instant is from `before` to `after`, 0 to 1. */
  share: number;
  earlier: number | null;
  later: number | null;
}

function neighbours({ from, values }: Series, at: number): Neighbours | null {
  const position = (at - from) / HOUR;
  const index = Math.floor(position);
  const before = values[index] ?? null;
  const after = values[Math.ceil(position)] ?? null;
  if (before === null || after === null) return null;
  return {
    before,
    after,
    share: position - index,
    earlier: values[index - 1] ?? null,
    later: values[index + 2] ?? null,
  };
}

/** The value on the straight line between two hours. */
export function valueAt(series: Series, at: number): number | null {
  const near = neighbours(series, at);
  return near && near.before + (near.after - near.before) * near.share;
}

/** A straight line would cut under the day's arch, so this follows a Catmull-Rom spline. It never dips. */
function curvedValueAt(series: Series, at: number): number | null {
  const near = neighbours(series, at);
  if (!near) return null;
  const { before, after, share, earlier, later } = near;
  const rise = after - before;
  const bendBefore = earlier === null ? 0 : before - earlier - rise;
  const bendAfter = later === null ? 0 : rise - (later - after);
  const bulge = (share * (1 - share) * (bendBefore * (1 - share) + bendAfter * share)) / 2;
  return Math.max(Math.min(before, after), before + rise * share + bulge);
}

/**
 * UV on an hour that may fall between the series' own. The app draws straight lines between hours, which
 * would lose a peak that lies between two, so the higher of those two hours carries it.
 */
export function uvOnHour(series: Series, at: number): number | null {
  const near = neighbours(series, at);
  const value = curvedValueAt(series, at);
  if (!near || value === null || near.share === 0) return value;
  const { before, after, earlier, later } = near;
  const carriesBefore =
    before >= Math.max(after, earlier ?? 0) && value > (curvedValueAt(series, at - HOUR) ?? -1);
  const carriesAfter =
    after >= Math.max(before, later ?? 0) && value >= (curvedValueAt(series, at + HOUR) ?? -1);
  return Math.max(value, carriesBefore ? before : 0, carriesAfter ? after : 0);
}
