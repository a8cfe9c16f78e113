import type { Forecast, ForecastHour } from '../api';
import { clockLabel, HOUR, MINUTE, type Span } from '../time';
import { cleanUv } from './bands';
import { cleanCurve, type Curve, type CurvePoint, pointAt, sliceCurve, spansBetween, uvAt } from './curve';

const CURRENT_COUNTS_FOR = 30 * MINUTE;

/** One day on the place's calendar. */
export interface OutlookDay extends Span {
  date: string;
  hours: ForecastHour[];
}

/** A forecast made ready for the rules. Every screen, alert and widget reads this one curve. */
export interface Outlook extends Forecast {
  curve: Curve;
  days: OutlookDay[];
}

/** An hour that a reply left out is unknown, so no line is drawn across it. */
function withGaps(hours: ForecastHour[]): CurvePoint[] {
  return hours.flatMap((hour, index) => {
    const next = hours[index + 1]?.at ?? hour.at;
    const missing = next - hour.at >= 2 * HOUR ? new Set([hour.at + HOUR, next - HOUR]) : [];
    return [hour, ...[...missing].map((at) => ({ at, uv: null, uvClear: null }))];
  });
}

/** Lifts the curve to the current reading for as long as that counts. */
function withCurrent(curve: Curve, current: Forecast['current']): Curve {
  const uv = cleanUv(current.uv);
  if (uv === null) return curve;
  const span = { from: current.at, to: current.at + CURRENT_COUNTS_FOR - 1 };
  const inside = sliceCurve(curve, span);
  if (inside.every((point) => point.uv !== null && point.uv >= uv)) return curve;
  const crossings = spansBetween(curve, span, uv)
    .flatMap(({ from, to }) => [from, to])
    .filter((at) => !inside.some((point) => point.at === at))
    .map((at) => pointAt(curve, at));
  return cleanCurve([
    ...curve.filter(({ at }) => at < span.from - 1 || at > span.to + 1),
    pointAt(curve, span.from - 1),
    pointAt(curve, span.to + 1),
    ...[...inside, ...crossings].map((point) => ({ ...point, uv: Math.max(uv, point.uv ?? uv) })),
  ]);
}

export function buildOutlook(forecast: Forecast): Outlook {
  const ordered = [...forecast.hourly].sort((a, b) => a.at - b.at);
  const curve = withCurrent(cleanCurve(withGaps(ordered)), forecast.current);
  const hourly = ordered.map((hour) => ({ ...hour, ...pointAt(curve, hour.at) }));
  const days: OutlookDay[] = [];
  for (const hour of hourly) {
    const date = hour.time.slice(0, 10);
    const day = days.at(-1);
    if (day?.date === date) {
      day.hours.push(hour);
      day.to = hour.at + HOUR;
    } else days.push({ date, from: hour.at, to: hour.at + HOUR, hours: [hour] });
  }
  return { ...forecast, hourly, curve, days };
}

/** The place's day that holds an instant. There is none past the cache's end. */
export function dayAt(outlook: Outlook, at: number): OutlookDay | undefined {
  return outlook.days.find(({ from, to }) => at >= from && at < to);
}

/** How far the place's wall clock is ahead of UTC at an instant, in milliseconds. */
export function placeOffset({ hourly }: Outlook, at: number): number {
  const hour = hourly.findLast((each) => each.at <= at) ?? hourly[0];
  return hour ? Date.parse(`${hour.time.slice(0, 16)}Z`) - hour.at : 0;
}

/** An instant on the place's wall clock. */
export function placeClock(outlook: Outlook, at: number, hour12: boolean): string {
  return clockLabel(at, hour12, placeOffset(outlook, at));
}

/** "09:00–10:30" on the place's wall clock. */
export function placeSpan(outlook: Outlook, { from, to }: Span, hour12: boolean): string {
  return `${placeClock(outlook, from, hour12)}–${placeClock(outlook, to, hour12)}`;
}

export type Conditions = Pick<ForecastHour, 'uv' | 'uvClear' | 'tempC' | 'cloudPct'>;

export function conditionsAt(outlook: Outlook, at: number): Conditions {
  const { current, curve, hourly } = outlook;
  const fresh = at >= current.at && at - current.at < CURRENT_COUNTS_FOR ? current : undefined;
  const hour = hourly.find((each) => Math.abs(each.at - at) <= HOUR / 2);
  return {
    uv: uvAt(curve, at),
    uvClear: uvAt(curve, at, 'uvClear'),
    tempC: fresh?.tempC ?? hour?.tempC ?? null,
    cloudPct: fresh?.cloudPct ?? hour?.cloudPct ?? null,
  };
}
