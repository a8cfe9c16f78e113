import { dosePerUvMinute, type Exposure, riskPct, SUNBED_JM2_PER_MIN } from '../exposure';
import { HOUR, MINUTE, type Span } from '../time';
import { type Curve, holdCurve, roundUv, type Sky, sliceCurve, sundown, uvMinutes } from '../uv';
import { vitDPerUvMinute } from '../vitamin-d';
import type { Gain, LiveSession, Session } from './session.schema';

/** Ends time outside where the sun does not set, and bounds the curve that a session carries. */
export const LONGEST_DAY = 20 * HOUR;

export function sessionState(session: LiveSession): 'running' | 'paused' | 'ended' {
  if (session.end) return 'ended';
  return session.pausedAt === null ? 'running' : 'paused';
}

/** The session's curve, holding its last value once the forecast runs out. */
export function sessionCurve(session: LiveSession): Curve {
  return holdCurve(session.curve, session.seenAt + LONGEST_DAY);
}

function skyOf(session: LiveSession): Sky {
  return session.sunCameOut ? 'uvClear' : 'uv';
}

/** The stretches spent in the sun so far. */
function sunSpans(session: LiveSession, now: number): Span[] {
  const { startAt, pauses, pausedAt, end, extraMin } = session;
  const last = end ? end.at + extraMin * MINUTE : (pausedAt ?? Math.max(now, session.seenAt));
  return [startAt, ...pauses.map(({ to }) => to)].map((from, index) => ({
    from,
    to: pauses[index]?.from ?? last,
  }));
}

function total(spans: Span[]): number {
  return spans.reduce((sum, { from, to }) => sum + Math.max(0, to - from), 0);
}

export function elapsedMs(session: LiveSession, now: number): number {
  return total(sunSpans(session, now));
}

/** When time in the sun reaches a length, if there is no further pause. */
export function whenElapsed(session: LiveSession, ms: number): number {
  return session.pauses.reduce((at, { from, to }) => (at > from ? at + to - from : at), session.startAt + ms);
}

/** When a running session ends by itself: at zero, or at sunset for time outside. */
export function plannedEnd(session: LiveSession): number {
  if (session.limitMs !== null) return session.startAt + total(session.pauses) + session.limitMs;
  return Math.min(sundown(sessionCurve(session), session.startAt), session.startAt + LONGEST_DAY);
}

function gainOver(session: LiveSession, spans: Span[]): Gain {
  if (session.type === 'sunbed') return { doseJm2: (total(spans) / MINUTE) * SUNBED_JM2_PER_MIN, vitDIu: 0 };
  const curve = sessionCurve(session);
  const amount = spans.reduce((sum, span) => sum + uvMinutes(curve, span, skyOf(session)), 0);
  return {
    doseJm2: amount * dosePerUvMinute(session.spf),
    vitDIu: Math.round(amount * vitDPerUvMinute(session.skinType, session.spf)),
  };
}

/** The person in this session at an instant, with all of the day's dose so far. */
export function sessionExposure(session: LiveSession, now: number): Exposure {
  const { skinType, spf, priorDoseJm2 } = session;
  const doseTodayJm2 = priorDoseJm2 + gainOver(session, sunSpans(session, now)).doseJm2;
  return { skinType, spf, doseTodayJm2, now, curve: sessionCurve(session) };
}

/** The session as the log would hold it if it ended now. */
export function summarise(session: LiveSession, now: number): Session {
  const { id, type, startAt, date, spf, safeMin, turnIntervalMin, reappliedAt, note, shade, midnightAt } =
    session;
  const spans = sunSpans(session, now);
  const endAt = spans.at(-1)?.to ?? startAt;
  const gain = gainOver(session, spans);
  const late = spans.map(({ from, to }) => ({ from: Math.max(from, midnightAt), to }));
  const uvSamples = spans
    .flatMap((span) => sliceCurve(sessionCurve(session), span))
    .flatMap((point) => {
      const uv = point[skyOf(session)];
      return uv === null ? [] : [{ t: point.at, uv: roundUv(uv) }];
    });
  return {
    ...{ id, type, startAt, endAt, date, spf, safeMin, turnIntervalMin, reappliedAt, note, shade, uvSamples },
    ...gain,
    pausedMs: total(session.pauses),
    placeName: session.place && !session.place.isCurrent ? session.place.name : null,
    riskPct: riskPct(session.priorDoseJm2 + gain.doseJm2, session.skinType),
    afterMidnight: endAt > midnightAt ? gainOver(session, late) : null,
  };
}

/** Whether cloud in the forecast lowered the count enough for "The sun came out" to matter. */
export function wasCloudy(session: LiveSession, now: number): boolean {
  const dose = (sunCameOut: boolean): number => summarise({ ...session, sunCameOut }, now).doseJm2;
  return dose(true) > dose(false) * 1.05;
}
