import type { Shade } from '../profile';
import { daysBetween, shiftDate } from '../time';
import type { Session } from './session.schema';

const FEWEST_DAYS = 7;
const MOST_POINTS = 12;

export interface ShadePoint {
  date: string;
  shade: Shade;
}

export interface ShadeTrend {
  from: string;
  to: string;
  /** Oldest first. */
  points: ShadePoint[];
}

/** The rated shades, thinned to what a chart can show: the first day's, then the last of each stretch of days. */
export function shadeTrend(sessions: readonly Session[], today: string): ShadeTrend {
  const ordered = [...sessions].sort((a, b) => daysBetween(b.date, a.date) || a.startAt - b.startAt);
  const byDate = new Map(ordered.flatMap(({ date, shade }) => (shade ? [[date, { date, shade }]] : [])));
  const [first, ...rest] = byDate.values();
  const latest = (rest.at(-1) ?? first)?.date ?? today;
  // After a flight west, a session can carry a date that the phone has not reached again.
  const to = latest > today ? latest : today;
  const days = Math.max(FEWEST_DAYS, daysBetween(first?.date ?? to, to) + 1);
  const stretch = Math.ceil(days / MOST_POINTS);
  const thinned = new Map(rest.map((point) => [Math.floor(daysBetween(point.date, to) / stretch), point]));
  return { from: shiftDate(to, 1 - days), to, points: first ? [first, ...thinned.values()] : [] };
}
