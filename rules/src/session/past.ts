import { parseISO } from 'date-fns/parseISO';
import type { Place } from '../api';
import type { SkinType, Spf } from '../profile';
import { MINUTE, type Span } from '../time';
import { type Curve, highestUv, knownUntil, roundUv } from '../uv';
import { endSession } from './lifecycle';
import { summarise } from './progress';
import type { Session, SessionType } from './session.schema';
import { beginSession } from './start';
import { dayTotals } from './totals';

/** The log records what happened, so these are far above the limits of a timed session. */
export const PAST_MAX_MIN: Record<SessionType, number> = { sun: 720, outside: 720, sunbed: 60 };

/** A session that nobody timed, as the person remembers it. */
export interface PastEntry {
  id: string;
  type: SessionType;
  date: string;
  /** Minutes after midnight on the phone's wall clock. */
  start: number;
  minutes: number;
  spf: Spf;
  /** Null takes the UV from the forecast. */
  uv: number | null;
}

export interface PastFacts {
  now: number;
  skinType: SkinType;
  place: Place | null;
  curve: Curve;
  /** The sessions around that date, the live one included. */
  others: readonly Session[];
}

export type PastFault =
  { fault: 'starts-later' | 'ends-later' | 'no-uv' | 'no-sun' } | { fault: 'overlap'; other: Session };

export function pastSpan({ date, start, minutes }: Pick<PastEntry, 'date' | 'start' | 'minutes'>): Span {
  const from = parseISO(date).setHours(0, start);
  return { from, to: from + minutes * MINUTE };
}

export function coversSpan(curve: Curve, { from, to }: Span): boolean {
  return knownUntil(curve, from) >= to;
}

/** Judged on the minutes that the log shows, so one session may start in the minute in which another ended. */
function overlaps({ from, to }: Span, { startAt, endAt }: Session): boolean {
  return from < endAt - (endAt % MINUTE) && to > startAt;
}

/** Counts a past session exactly as the timer would have, or says why it cannot be. */
export function pastSession(entry: PastEntry, facts: PastFacts): Session | PastFault {
  const { id, type, date, uv } = entry;
  const { now, skinType, others } = facts;
  const span = pastSpan(entry);
  if (span.to > now) return { fault: span.from >= now ? 'starts-later' : 'ends-later' };
  const other = others.find((each) => overlaps(span, each));
  if (other) return { fault: 'overlap', other };

  const outdoors = type !== 'sunbed';
  const forecast = outdoors && uv === null;
  if (forecast && !coversSpan(facts.curve, span)) return { fault: 'no-uv' };
  if (forecast && !highestUv(facts.curve, span, 'uvClear')) return { fault: 'no-sun' };
  const given = outdoors && uv !== null ? roundUv(uv) : null;
  const earlier = others.filter(({ startAt }) => startAt < span.from);
  const session = beginSession({
    ...{ id, type, skinType, now: span.from, minutes: null, turns: false, tempC: null },
    spf: outdoors ? entry.spf : 0,
    place: forecast ? facts.place : null,
    curve: forecast ? facts.curve : [span.from, span.to].map((at) => ({ at, uv: given, uvClear: given })),
    priorDoseJm2: dayTotals(date, earlier).doseJm2,
  });
  return summarise(endSession(session, span.to), span.to);
}
