import { HOT_C } from '../exposure';
import { MINUTE } from '../time';
import { plannedEnd, whenElapsed } from './progress';
import type { LiveSession } from './session.schema';

/** Alerts this close together arrive as one. */
export const MERGE_WITHIN = 2 * MINUTE;

/** A quarter of the session to the nearest five minutes, halves up, and at least five. */
export function turnInterval(safeMin: number): number {
  return Math.max(5, Math.round(safeMin / 20) * 5);
}

/** Minutes between water breaks. `minutes` is null for time outside, which may last all day. */
export function waterInterval(minutes: number | null, tempC: number | null): number | null {
  const hot = tempC !== null && tempC >= HOT_C;
  if (minutes === null) return hot ? 30 : 60;
  if (minutes <= 30) return null;
  return Math.min(hot ? 20 : 30, Math.floor(minutes / (hot ? 15 : 10)) * 5);
}

/** The instants of a break that repeats with time in the sun. One that would merge with the end is left out. */
export function breakTimes(session: LiveSession, intervalMin: number | null): number[] {
  if (intervalMin === null) return [];
  const last = plannedEnd(session) - MERGE_WITHIN;
  const times: number[] = [];
  for (;;) {
    const at = whenElapsed(session, (times.length + 1) * intervalMin * MINUTE);
    if (at >= last) return times;
    times.push(at);
  }
}
