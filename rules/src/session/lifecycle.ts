import { safeDuration, skyBlock, type StartBlock } from '../exposure';
import { HOUR, nextMidnight, phoneDate, SECOND } from '../time';
import { type Curve, type CurvePoint, pointAt, sliceCurve, uvAt } from '../uv';
import {
  elapsedMs,
  LONGEST_DAY,
  plannedEnd,
  sessionCurve,
  sessionExposure,
  sessionState,
  whenElapsed,
} from './progress';
import type { LiveSession } from './session.schema';

const LONGEST_PAUSE = 3 * HOUR;

/** Moves every instant with a clock that was set back, so the countdown neither gains time nor stalls. */
export function shiftSession(session: LiveSession, by: number): LiveSession {
  return {
    ...session,
    startAt: session.startAt + by,
    seenAt: session.seenAt + by,
    date: phoneDate(session.startAt + by),
    midnightAt: nextMidnight(session.startAt + by),
    curve: session.curve.map((point) => ({ ...point, at: point.at + by })),
    pauses: session.pauses.map(({ from, to }) => ({ from: from + by, to: to + by })),
    pausedAt: session.pausedAt === null ? null : session.pausedAt + by,
    end: session.end && { ...session.end, at: session.end.at + by },
    reappliedAt: session.reappliedAt.map((at) => at + by),
  };
}

/** Applies whatever ended the session while nobody looked. Returns the same object when nothing did. */
export function settle(session: LiveSession, now: number): LiveSession {
  if (session.end) return session;
  const { pausedAt, limitMs } = session;
  const due = plannedEnd(session);
  const ended = (end: LiveSession['end']): LiveSession => ({ ...session, pausedAt: null, end });
  if (limitMs === null && now >= due)
    return ended({ at: pausedAt ?? Math.max(due, session.seenAt), by: 'sunset' });
  if (pausedAt !== null)
    return now - pausedAt >= LONGEST_PAUSE ? ended({ at: pausedAt, by: 'pause' }) : session;
  return now >= due ? ended({ at: due, by: 'countdown' }) : session;
}

/** What the safe limits allow from now. A countdown gets no credit from held values. */
function allowedMs(session: LiveSession, now: number): number {
  return safeDuration({ ...sessionExposure(session, now), curve: session.curve });
}

function tighten(session: LiveSession, now: number): LiveSession {
  if (session.type !== 'sun' || session.limitMs === null || sessionState(session) !== 'running')
    return session;
  const limitMs = Math.min(session.limitMs, elapsedMs(session, now) + allowedMs(session, now));
  return settle({ ...session, limitMs }, now);
}

export function pauseSession(session: LiveSession, now: number): LiveSession {
  return sessionState(session) === 'running' ? { ...session, pausedAt: now, seenAt: now } : session;
}

/** Why a paused session cannot go on now. Only tanning in the sun has a gate. */
export function resumeBlock(session: LiveSession, now: number): StartBlock | null {
  if (session.type !== 'sun') return null;
  return skyBlock(uvAt(session.curve, now)) ?? (allowedMs(session, now) < SECOND ? 'used-up' : null);
}

export function resumeSession(session: LiveSession, now: number): LiveSession {
  if (session.pausedAt === null || resumeBlock(session, now)) return session;
  const pauses = [...session.pauses, { from: session.pausedAt, to: now }];
  return tighten({ ...session, pauses, pausedAt: null, seenAt: now }, now);
}

export function endSession(session: LiveSession, now: number): LiveSession {
  if (session.end) return session;
  return { ...session, pausedAt: null, seenAt: now, end: { at: session.pausedAt ?? now, by: 'person' } };
}

/** Ends a finished session after `durationMs` in the sun, dropping later pauses. It never lengthens one. */
export function truncateSession(session: LiveSession, durationMs: number): LiveSession {
  const endAt = whenElapsed(session, durationMs);
  if (!session.end || endAt >= session.end.at) return session;
  const pauses = session.pauses.filter(({ from }) => from < endAt);
  return { ...session, pauses, extraMin: 0, end: { at: endAt, by: 'person' } };
}

function agrees(curve: Curve, { at, uv, uvClear }: CurvePoint): boolean {
  const point = pointAt(curve, at);
  const near = (a: number | null, b: number | null): boolean =>
    a === b || Math.abs((a ?? NaN) - (b ?? NaN)) < 1e-6;
  return near(point.uv, uv) && near(point.uvClear, uvClear);
}

/** Takes in a forecast from now on. One that brings no news, or knows nothing about now, changes nothing. */
export function rereadSession(session: LiveSession, curve: Curve, now: number): LiveSession {
  if (session.end || session.type === 'sunbed' || uvAt(curve, now + SECOND) === null) return session;
  const rest = { from: now, to: session.startAt + LONGEST_DAY };
  const ahead = sliceCurve(curve, rest);
  const noNews =
    ahead.every((point) => agrees(session.curve, point)) &&
    sliceCurve(session.curve, rest).every((point) => agrees(curve, point));
  if (noNews) return session;
  const past =
    now > session.startAt ? sliceCurve(sessionCurve(session), { from: session.startAt, to: now - 1 }) : [];
  return tighten({ ...session, curve: [...past, ...ahead], seenAt: now }, now);
}

/** Takes in an edit to the profile or to the day's other sessions. */
export function reviseSession(
  session: LiveSession,
  facts: Pick<LiveSession, 'skinType' | 'priorDoseJm2'>,
  now: number,
): LiveSession {
  if (facts.skinType === session.skinType && facts.priorDoseJm2 === session.priorDoseJm2) return session;
  return tighten({ ...session, ...facts, seenAt: now }, now);
}
