import type { ForecastHour } from '../api';
import { MINUTE, type Span } from '../time';
import { PROTECT_FROM_UV } from './bands';
import { type Curve, highestUv, knownUntil, slopes, spansBetween } from './curve';
import type { OutlookDay } from './outlook';

export const WINDOW_UV = { low: 3, high: 6 } as const;
const SHORTEST_WINDOW = 10 * MINUTE;

export type NoWindowReason = 'too-weak' | 'too-strong' | 'past' | 'unknown';

/** The hour with the highest UV, or the middle one of those that tie. Null if the day's UV is 0 throughout. */
export function findPeakHour(day: OutlookDay): (ForecastHour & { uv: number }) | null {
  const peakUv = Math.max(0, ...day.hours.map((hour) => hour.uv ?? 0));
  const tiedHours = day.hours.filter((hour) => hour.uv === peakUv);
  const middleHour = tiedHours[Math.floor((tiedHours.length - 1) / 2)];
  return middleHour && peakUv > 0 ? { ...middleHour, uv: peakUv } : null;
}

/** Every stretch of a day with UV from 3 to 6, trimmed to whole minutes. */
export function tanWindows(curve: Curve, day: Span): Span[] {
  return spansBetween(curve, day, WINDOW_UV.low, WINDOW_UV.high)
    .map(({ from, to }) => ({
      from: Math.ceil(from / MINUTE) * MINUTE,
      to: Math.floor(to / MINUTE) * MINUTE,
    }))
    .filter(({ from, to }) => to - from >= SHORTEST_WINDOW);
}

/** The longest window that has not closed. Its whole length counts, so one that has opened stays. */
export function bestWindow(curve: Curve, day: Span, now: number): Span | null {
  return tanWindows(curve, day)
    .filter(({ to }) => to > now)
    .reduce<Span | null>(
      (best, each) => (best && best.to - best.from >= each.to - each.from ? best : each),
      null,
    );
}

export function noWindowReason(curve: Curve, day: OutlookDay, now: number): NoWindowReason {
  const rest = { from: Math.max(now, day.from), to: day.to };
  if ((highestUv(curve, rest) ?? 0) > WINDOW_UV.high) return 'too-strong';
  if (knownUntil(curve, rest.from) < (day.hours.at(-1)?.at ?? day.to)) return 'unknown';
  const wasStrong = (highestUv(curve, day) ?? 0) > WINDOW_UV.high;
  return wasStrong || tanWindows(curve, day).length > 0 ? 'past' : 'too-weak';
}

/** From the first to the last minute of a day with UV of 3 or more. */
export function protectionHours(curve: Curve, day: Span): Span | null {
  const spans = spansBetween(curve, day, PROTECT_FROM_UV);
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return null;
  return { from: Math.floor(first.from / MINUTE) * MINUTE, to: Math.ceil(last.to / MINUTE) * MINUTE };
}

/** The end of the daylight under way or next to come, or Infinity if the curve ends first. Cloud is not dusk. */
export function sundown(curve: Curve, from: number): number {
  const dusk = slopes(curve, { from, to: Infinity }, 'uvClear').find(
    ({ uvFrom, uvTo }) => uvFrom > 0 && uvTo < 1e-9,
  );
  return dusk?.to ?? Infinity;
}
