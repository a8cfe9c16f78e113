import { MINUTE, shiftDate } from '../time';
import type { Gain, Session } from './session.schema';

export interface DayTotals extends Gain {
  sunbedMin: number;
}

/** Time in the sun, without the pauses. */
export function sessionMs({ startAt, endAt, pausedMs }: Session): number {
  return Math.max(0, endAt - startAt - pausedMs);
}

export function sessionMinutes(session: Session): number {
  return Math.round(sessionMs(session) / MINUTE);
}

/** Null on a sunbed. */
export function sessionPeakUv({ uvSamples }: Session): number | null {
  return uvSamples.length === 0 ? null : Math.max(...uvSamples.map(({ uv }) => uv));
}

/** A date's totals from its own sessions and from those of the day before that ran past midnight. */
export function dayTotals(date: string, sessions: readonly Session[]): DayTotals {
  const totals = { doseJm2: 0, vitDIu: 0, sunbedMin: 0 };
  const add = (gain: Gain | null, sign: 1 | -1): void => {
    totals.doseJm2 += sign * (gain?.doseJm2 ?? 0);
    totals.vitDIu += sign * (gain?.vitDIu ?? 0);
  };
  const dayBefore = shiftDate(date, -1);
  for (const session of sessions) {
    if (session.date === dayBefore) add(session.afterMidnight, 1);
    if (session.date !== date) continue;
    add(session, 1);
    add(session.afterMidnight, -1);
    if (session.type === 'sunbed') totals.sunbedMin += sessionMs(session) / MINUTE;
  }
  return totals;
}
