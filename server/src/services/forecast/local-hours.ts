import { DAY, type ForecastHour, HOUR, MINUTE } from '@apricate/rules';
import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

const DAYS = 7;
/** Every zone's offset is a multiple of this. */
const STEP = 15 * MINUTE;

type LocalHour = Pick<ForecastHour, 'time' | 'at'>;

const weeks = new LRUCache<string, LocalHour[]>({ max: 200 });

/** A zone's whole hours for seven days from its last midnight. A clock change repeats or skips a label. */
export function localHours(timezone: string, now: number): LocalHour[] {
  const wallClock = (at: number): number => at + tzOffset(timezone, new Date(at)) * MINUTE;
  const midnight = Math.floor(wallClock(now) / DAY) * DAY;
  const key = `${timezone} ${midnight}`;
  const known = weeks.get(key);
  if (known) return known;

  const hours: LocalHour[] = [];
  for (let at = midnight - 14 * HOUR; at < midnight + DAYS * DAY + 12 * HOUR;) {
    const wall = wallClock(at);
    const isWhole = wall % HOUR === 0;
    if (isWhole && wall >= midnight && wall < midnight + DAYS * DAY) {
      hours.push({ time: new Date(wall).toISOString().slice(0, 16), at });
    }
    at += isWhole ? HOUR : STEP;
  }
  weeks.set(key, hours);
  return hours;
}
