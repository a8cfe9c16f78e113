import { doseLeft, type Exposure, SAFE_PCT, safeMinutes } from '../exposure';
import type { Shade, SkinType, Spf } from '../profile';
import type { Session } from '../session';

/** A tan fades in about four weeks, so a plan looks no further back for a rated shade. */
export const PLAN_LOOKBACK_DAYS = 28;
export const SHORTEST_PLANNED_MIN = 5;

/** The share of the safe minutes that each goal builds up to. */
const FULL_SHARE: Record<Shade, number> = { 1: 0.2, 2: 0.6, 3: 0.7, 4: 0.8, 5: 0.9 };
const UPKEEP_SHARE = 0.3;
/** Under sunscreen the safe minutes are two hours for any skin, which is no length to plan for fair skin. */
const LONGEST_MIN: Record<SkinType, number> = { 1: 60, 2: 75, 3: 90, 4: 100, 5: 110, 6: 120 };
/** A weaker sunscreen lets more through in that time, so it gets a part of that length. */
const LONGEST_SHARE: Record<Spf, number> = { 0: 0.7, 15: 0.8, 30: 0.9, 50: 1, 60: 1 };

export type Aim = 'natural' | 'build' | 'keep';

export function planAim(goalShade: Shade, sessions: readonly Session[]): Aim {
  if (goalShade === 1) return 'natural';
  const [latest] = sessions.filter(({ shade }) => shade !== null).sort((a, b) => b.startAt - a.startAt);
  return (latest?.shade ?? 1) >= goalShade ? 'keep' : 'build';
}

/** Half the goal's share at first, and a tenth more for each recent tanning day, so a missed day is no step up. */
export function dayShare(aim: Aim, goalShade: Shade, recentDays: number): number {
  if (aim === 'keep') return UPKEEP_SHARE;
  return FULL_SHARE[goalShade] * (aim === 'build' ? Math.min(1, (5 + recentDays) / 10) : 1);
}

/** A share of the safe minutes. Sun taken earlier in the day comes out of that share. */
export function plannedMinutes(exposure: Exposure & { spf: Spf }, share: number): number {
  const { skinType, spf, doseTodayJm2 } = exposure;
  const safe = safeMinutes(exposure).minutes;
  const fresh = doseTodayJm2 > 0 ? safeMinutes({ ...exposure, doseTodayJm2: 0 }).minutes : safe;
  const whole = Math.max(
    SHORTEST_PLANNED_MIN,
    share * Math.min(fresh, LONGEST_MIN[skinType] * LONGEST_SHARE[spf]),
  );
  const taken = doseTodayJm2 / (share * doseLeft(SAFE_PCT.formula, skinType, 0));
  return Math.min(safe, Math.round(whole * Math.max(0, 1 - taken)));
}
