import { HOUR, MINUTE } from '@apricate/rules';
import type { Stores } from '@/stores';
import { changeOf, type Effect, serialEffect } from './effect';

/** Asks the app store on each return and each hour, and each minute while a subscription is in doubt. */
export function premiumEffect({ clock, premium, profile }: Stores): Effect {
  function inDoubt(now: number): boolean {
    const answer = premium.getState();
    return !!answer?.premium && (premium.unreachable.getState() || now >= (answer.expiresAt ?? Infinity));
  }

  return serialEffect(async () => {
    // Not awaited: a store that hangs must hold nothing up.
    if (profile.getState()) void premium.check();
  }, [
    changeOf(profile, (person) => person !== null),
    changeOf(clock, ({ leap }) => leap),
    changeOf(clock, ({ now }) => Math.floor(now / (inDoubt(now) ? MINUTE : HOUR))),
  ]);
}
