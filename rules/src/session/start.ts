import type { Place } from '../api';
import { type StartBlock, sunbedOffer, sunOffer } from '../exposure';
import type { SkinType, Spf } from '../profile';
import { HOUR, MINUTE, nextMidnight, phoneDate } from '../time';
import { type Curve, highestUv, type Outlook, sliceCurve, uvAt } from '../uv';
import { turnInterval, waterInterval } from './breaks';
import { LONGEST_DAY } from './progress';
import type { LiveSession, SessionType } from './session.schema';
import type { DayTotals } from './totals';

const EARLIEST_BEFORE_DAWN = 3 * HOUR;
/** How far ahead the heat is looked up for time outside, which has no set length. */
const USUAL_OUTING_MIN = 8 * 60;

/** What the person asks for. */
export interface SessionWish {
  type: SessionType;
  spf: Spf;
  turns: boolean;
  /** The longest countdown wanted. The limits may give less. */
  minutes?: number;
}

export interface StartFacts {
  now: number;
  skinType: SkinType;
  today: DayTotals;
  place: Place | null;
  outlook: Outlook | null;
}

export interface SessionStart
  extends Omit<SessionWish, 'minutes'>, Pick<StartFacts, 'now' | 'skinType' | 'place'> {
  /** The countdown, or null for none. */
  minutes: number | null;
  priorDoseJm2: number;
  curve: Curve;
  /** The highest temperature expected. */
  tempC: number | null;
}

/** Time outside starts at any UV and any dose. It needs only a forecast, and daylight now or soon. */
export function outsideBlock(curve: Curve, now: number): StartBlock | null {
  if (uvAt(curve, now) === null) return 'no-uv';
  return highestUv(curve, { from: now, to: now + EARLIEST_BEFORE_DAWN }, 'uvClear') ? null : 'no-sun';
}

function hottest({ outlook, now }: StartFacts, minutes: number): number | null {
  const hours = outlook?.hourly.filter(({ at }) => at > now - HOUR && at <= now + minutes * MINUTE) ?? [];
  const temperatures = hours.flatMap(({ tempC }) => tempC ?? []);
  return temperatures.length === 0 ? null : Math.max(...temperatures);
}

/** Puts a wish through the gates and limits of its type. */
export function prepareStart(wish: SessionWish, facts: StartFacts): SessionStart | StartBlock {
  const { now, skinType, today, place } = facts;
  const curve = facts.outlook?.curve ?? [];
  const start = { ...wish, now, skinType, place, curve, priorDoseJm2: today.doseJm2 };
  if (wish.type === 'outside') {
    return outsideBlock(curve, now) ?? { ...start, minutes: null, tempC: hottest(facts, USUAL_OUTING_MIN) };
  }
  if (wish.type === 'sunbed') {
    const { suggestedMin, maxMin } = sunbedOffer(skinType, today);
    const minutes = Math.min(maxMin, wish.minutes ?? suggestedMin);
    return suggestedMin === 0
      ? 'used-up'
      : { ...start, minutes, spf: 0, place: null, curve: [], tempC: null };
  }
  const offer = sunOffer({ skinType, spf: wish.spf, doseTodayJm2: today.doseJm2, now, curve });
  const minutes = Math.min(offer.minutes, wish.minutes ?? Infinity);
  return offer.block ?? { ...start, minutes, tempC: hottest(facts, minutes) };
}

export function beginSession(start: SessionStart & { id: string }): LiveSession {
  const { now, minutes, turns, curve, tempC, ...given } = start;
  return {
    ...given,
    startAt: now,
    seenAt: now,
    date: phoneDate(now),
    midnightAt: nextMidnight(now),
    curve: sliceCurve(curve, { from: now, to: now + LONGEST_DAY }),
    safeMin: minutes,
    limitMs: minutes === null ? null : minutes * MINUTE,
    turnIntervalMin: turns && minutes !== null ? turnInterval(minutes) : null,
    waterIntervalMin: waterInterval(minutes, tempC),
    pauses: [],
    pausedAt: null,
    end: null,
    reappliedAt: [],
    reviewed: false,
    extraMin: 0,
    sunCameOut: false,
    note: '',
    shade: null,
  };
}
