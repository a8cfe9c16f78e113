import { z } from 'zod';
import { instantSchema, MINUTE, type Span } from '../time';
import { cleanUv, roundUv } from './bands';

export const curvePointSchema = z.object({
  at: instantSchema,
  uv: z.number().nullable(),
  uvClear: z.number().nullable(),
});

export type CurvePoint = z.infer<typeof curvePointSchema>;
/** Points in time order. UV runs in a straight line between them, and is unknown next to a null. */
export type Curve = readonly CurvePoint[];
/** Which line to read: the forecast, or the same hours without cloud. */
export type Sky = 'uv' | 'uvClear';

/** A stretch over which UV is known and straight. */
export interface Slope extends Span {
  uvFrom: number;
  uvTo: number;
}

function cleanSeries(points: Curve, sky: Sky): (number | null)[] {
  return points
    .map((point) => cleanUv(point[sky]))
    .map((value, index, all) => {
      const before = all[index - 1] ?? null;
      const after = all[index + 1] ?? null;
      return value ?? (before === null || after === null ? null : Math.max(before, after));
    });
}

/** Rounds, drops what is not credible, fills a single missing hour, and keeps the clear sky on top. */
export function cleanCurve(points: Curve): CurvePoint[] {
  const ordered = [...points].sort((a, b) => a.at - b.at);
  const uvs = cleanSeries(ordered, 'uv');
  const clears = cleanSeries(ordered, 'uvClear');
  return ordered.map(({ at }, index) => {
    const uv = uvs[index] ?? null;
    return { at, uv, uvClear: uv === null ? null : Math.max(uv, clears[index] ?? uv) };
  });
}

function between(a: CurvePoint, b: CurvePoint, at: number, sky: Sky): number | null {
  const [from, to] = [a[sky], b[sky]];
  return from === null || to === null ? null : from + ((to - from) * (at - a.at)) / (b.at - a.at);
}

/** The unrounded point of the curve at an instant. */
export function pointAt(curve: Curve, at: number): CurvePoint {
  const index = curve.findIndex((point) => point.at >= at);
  const [a, b] = [curve[index - 1], curve[index]];
  if (b?.at === at) return b;
  if (!a || !b) return { at, uv: null, uvClear: null };
  return { at, uv: between(a, b, at, 'uv'), uvClear: between(a, b, at, 'uvClear') };
}

export function uvAt(curve: Curve, at: number, sky: Sky = 'uv'): number | null {
  const value = pointAt(curve, at)[sky];
  return value === null ? null : roundUv(value);
}

/** The part of a curve over a span, with a point at each end. */
export function sliceCurve(curve: Curve, { from, to }: Span): CurvePoint[] {
  if (to <= from) return [pointAt(curve, from)];
  return [pointAt(curve, from), ...curve.filter(({ at }) => at > from && at < to), pointAt(curve, to)];
}

/** The known stretches of a curve within a span. */
export function slopes(curve: Curve, span: Span, sky: Sky = 'uv'): Slope[] {
  const found: Slope[] = [];
  curve.forEach((b, index) => {
    const a = curve[index - 1];
    if (!a) return;
    const from = Math.max(a.at, span.from);
    const to = Math.min(b.at, span.to);
    if (to <= from) return;
    const uvFrom = between(a, b, from, sky);
    const uvTo = between(a, b, to, sky);
    if (uvFrom !== null && uvTo !== null) found.push({ from, to, uvFrom, uvTo });
  });
  return found;
}

/** The instant up to which UV is known without a break. */
export function knownUntil(curve: Curve, from: number): number {
  return slopes(curve, { from, to: Infinity }).reduce(
    (until, slope) => (slope.from === until ? slope.to : until),
    from,
  );
}

/** The curve with each unknown stretch, and the time after its end, held at the last known value. */
export function holdCurve(curve: Curve, until: number): CurvePoint[] {
  const held: CurvePoint[] = [];
  for (const point of curve) {
    held.push(point.uv === null ? { ...(held.at(-1) ?? point), at: point.at } : point);
  }
  const last = held.at(-1);
  return last && last.at < until ? [...held, { ...last, at: until }] : held;
}

function area({ from, to, uvFrom, uvTo }: Slope): number {
  return ((uvFrom + uvTo) / 2) * ((to - from) / MINUTE);
}

/** UV × minutes along the curve. Dose and vitamin D are both multiples of it. */
export function uvMinutes(curve: Curve, span: Span, sky: Sky = 'uv'): number {
  return slopes(curve, span, sky).reduce((sum, slope) => sum + area(slope), 0);
}

/** When UV × minutes from an instant reaches an amount, or Infinity if it does not on this curve. */
export function whenReached(curve: Curve, from: number, amount: number, sky: Sky = 'uv'): number {
  if (amount <= 0) return from;
  let left = amount;
  for (const slope of slopes(curve, { from, to: Infinity }, sky)) {
    if (area(slope) >= left) {
      const risePerMinute = (slope.uvTo - slope.uvFrom) / ((slope.to - slope.from) / MINUTE);
      const uvThen = Math.sqrt(Math.max(0, slope.uvFrom ** 2 + 2 * risePerMinute * left));
      // Whole milliseconds absorb the float error that would otherwise cost a minute at an exact limit.
      return slope.from + Math.round(((2 * left) / (slope.uvFrom + uvThen)) * MINUTE);
    }
    left -= area(slope);
  }
  return Infinity;
}

/** The highest UV within a span, or null when none of it is known. */
export function highestUv(curve: Curve, span: Span, sky: Sky = 'uv'): number | null {
  const values = sliceCurve(curve, span).flatMap((point) => point[sky] ?? []);
  return values.length === 0 ? null : roundUv(Math.max(...values));
}

/** The spans in which low ≤ UV ≤ high. */
export function spansBetween(curve: Curve, within: Span, low: number, high: number = Infinity): Span[] {
  const spans: Span[] = [];
  for (const { from, to, uvFrom, uvTo } of slopes(curve, within)) {
    if (Math.max(uvFrom, uvTo) < low || Math.min(uvFrom, uvTo) > high) continue;
    const edge = (at: number, uv: number): number => {
      const inRange = Math.min(high, Math.max(low, uv));
      return inRange === uv ? at : Math.round(from + ((to - from) * (inRange - uvFrom)) / (uvTo - uvFrom));
    };
    const span = { from: edge(from, uvFrom), to: edge(to, uvTo) };
    const last = spans.at(-1);
    if (last && last.to >= span.from) last.to = span.to;
    else spans.push(span);
  }
  return spans;
}

/** The spans in which the number on screen is at least a value. */
export function spansShowing(curve: Curve, within: Span, uv: number): Span[] {
  return spansBetween(curve, within, uv - 0.05);
}
