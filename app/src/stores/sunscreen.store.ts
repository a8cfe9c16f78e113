import {
  afterApplying,
  afterSwimming,
  shiftSunscreen,
  type Sunscreen,
  sunscreenSchema,
  todaysSunscreen,
} from '@apricate/rules';
import type { ClockStore } from './clock.store';
import type { Records } from './records';
import { type Readable, stored } from './stored';

export interface SunscreenStore extends Readable<Sunscreen | null> {
  apply(): void;
  /** Today's button: reminders then go on until dusk. */
  applyForTheDay(): void;
  /** Starts the clock for a session with sunscreen, unless it already runs today. */
  wear(): void;
  swim(): void;
  stopReminders(): void;
  shift(by: number): void;
}

export function createSunscreenStore(records: Records, clock: ClockStore): SunscreenStore {
  const sunscreen = stored<Sunscreen | null>(records, 'sunscreen', sunscreenSchema, null);

  function change(step: (before: Sunscreen | null, now: number) => Sunscreen | null): void {
    const now = clock.read();
    sunscreen.keep(step(sunscreen.getState(), now));
  }

  return {
    ...sunscreen,
    apply: () => change(afterApplying),
    applyForTheDay: () => change((before, now) => ({ ...afterApplying(before, now), reminders: 'all-day' })),
    wear: () => change((before, now) => todaysSunscreen(before, now) ?? afterApplying(null, now)),
    swim: () => change(afterSwimming),
    stopReminders: () => change((before) => before && { ...before, reminders: 'stopped' }),
    shift(by) {
      const before = sunscreen.getState();
      sunscreen.keep(before && shiftSunscreen(before, by));
    },
  };
}
