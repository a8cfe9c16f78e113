import { type Exposure, sunOffer } from '../exposure';
import { MINUTE, nextMidnight } from '../time';
import {
  highestUv,
  knownUntil,
  type OutlookDay,
  PROTECT_FROM_UV,
  spansShowing,
  uvAt,
  whenReached,
} from '../uv';
import { vitDPerUvMinute } from './estimate';

export type GoalObstacle = 'no-uv' | 'too-weak' | 'past' | 'too-strong' | 'used-up' | 'beyond-safe';

export type GoalAdvice =
  | { kind: 'reached' | GoalObstacle }
  /** `from` is now, or the minute at which UV gets to 3. */
  | { kind: 'fits'; minutes: number; from: number };

/** Whether today's sun can give the IU still missing. It names minutes only within the safe limits, from UV 3 up. */
export function goalAdvice(missingIu: number, exposure: Exposure, day: OutlookDay | undefined): GoalAdvice {
  const { curve, now, skinType, spf } = exposure;
  if (missingIu <= 0) return { kind: 'reached' };
  if (!day || uvAt(curve, now) === null) return { kind: 'no-uv' };

  const [useful] = spansShowing(curve, { from: now, to: day.to }, PROTECT_FROM_UV);
  if (!useful) {
    if (knownUntil(curve, now) < (day.hours.at(-1)?.at ?? day.to)) return { kind: 'no-uv' };
    return { kind: (highestUv(curve, day) ?? 0) < PROTECT_FROM_UV ? 'too-weak' : 'past' };
  }

  const from = useful.from === now ? now : Math.ceil(useful.from / MINUTE) * MINUTE;
  const { block, minutes: safe } = sunOffer({ ...exposure, now: from });
  if (block) return { kind: block === 'no-sun' ? 'past' : block };
  const reachedAt = whenReached(curve, from, missingIu / vitDPerUvMinute(skinType, spf));
  const minutes = Math.ceil((reachedAt - from) / MINUTE);
  return minutes <= safe && reachedAt <= nextMidnight(now)
    ? { kind: 'fits', minutes, from }
    : { kind: 'beyond-safe' };
}
