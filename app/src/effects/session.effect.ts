import { dayTotals, reviseSession, shiftDate } from '@apricate/rules';
import type { Stores } from '@/stores';
import { changeOf, type Effect, serialEffect } from './effect';

/** Hands edits to the skin type, and to the day's other sessions, to the live session. */
export function sessionEffect({ log, profile, session }: Stores): Effect {
  return serialEffect(async () => {
    const skinType = profile.getState()?.skinType;
    if (!skinType || !session.getState()) return;
    session.applyTransition((live, now) => {
      const others = dayTotals(live.date, log.between(shiftDate(live.date, -1), live.date));
      return reviseSession(live, { skinType, priorDoseJm2: others.doseJm2 }, now);
    });
  }, [changeOf(profile), changeOf(log)]);
}
