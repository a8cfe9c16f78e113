import { z } from 'zod';
import { HOUR, instantSchema, MINUTE, phoneDate } from '../time';

const AFTER_SWIM = 40 * MINUTE;
/** A clock started late in the evening outlives the phone's midnight by this much. */
const CARRIES_OVER = 4 * HOUR;

/** The reapply clock. It belongs to the day, not to a session. */
export const sunscreenSchema = z.object({
  appliedAt: instantSchema.nullable(),
  /** Swims since then. */
  swamAt: z.array(instantSchema),
  /** Outside a session: one reminder after a session's sunscreen, all day after Today's button. */
  reminders: z.enum(['once', 'all-day', 'stopped']),
});

export type Sunscreen = z.infer<typeof sunscreenSchema>;

/** The clock, unless it is left over from another day. */
export function todaysSunscreen(clock: Sunscreen | null, now: number): Sunscreen | null {
  const last = clock?.swamAt.at(-1) ?? clock?.appliedAt ?? null;
  if (last === null) return null;
  return phoneDate(last) === phoneDate(now) || Math.abs(now - last) < CARRIES_OVER ? clock : null;
}

export function afterApplying(clock: Sunscreen | null, now: number): Sunscreen {
  const allDay = todaysSunscreen(clock, now)?.reminders === 'all-day';
  return { appliedAt: now, swamAt: [], reminders: allDay ? 'all-day' : 'once' };
}

export function afterSwimming(clock: Sunscreen | null, now: number): Sunscreen {
  const before = todaysSunscreen(clock, now) ?? { appliedAt: null, swamAt: [], reminders: 'once' };
  return { ...before, swamAt: [...before.swamAt, now] };
}

export function shiftSunscreen(clock: Sunscreen, by: number): Sunscreen {
  const appliedAt = clock.appliedAt === null ? null : clock.appliedAt + by;
  return { ...clock, appliedAt, swamAt: clock.swamAt.map((at) => at + by) };
}

/** The earlier of the interval's end and 40 minutes after the first swim, so a swim never postpones it. */
export function reapplyDue(
  clock: Sunscreen,
  reapplyMin: number,
  since: number | null = clock.appliedAt,
): number {
  const swim = clock.swamAt.find((at) => at >= (since ?? 0)) ?? Infinity;
  return Math.min((since ?? Infinity) + reapplyMin * MINUTE, swim + AFTER_SWIM);
}

/** When it is due, then each repeat before an instant, as if the person reapplied at every reminder. */
export function reapplyTimes(clock: Sunscreen, reapplyMin: number, until: number): number[] {
  const times: number[] = [];
  let at = reapplyDue(clock, reapplyMin);
  do {
    times.push(at);
    at = reapplyDue(clock, reapplyMin, at);
  } while (at < until);
  return times;
}
