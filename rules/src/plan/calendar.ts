import type { Session } from '../session';
import { HOUR, phoneOffset } from '../time';
import { dayAt, type Outlook, placeOffset } from '../uv';

/** A plan runs on the calendar and clock of its place. */
interface PlaceCalendar {
  today: string;
  /** How far the place's clock is ahead of UTC by day on a date. */
  offsetOn(date: string): number;
  dateOf(session: Pick<Session, 'date' | 'startAt'>): string;
}

export function placeCalendar(outlook: Outlook, now: number): PlaceCalendar {
  const dateAt = (at: number): string => new Date(at + placeOffset(outlook, at)).toISOString().slice(0, 10);
  const onPhoneClock = placeOffset(outlook, now) === phoneOffset(now);
  return {
    today: dateAt(now),
    offsetOn(date) {
      const noon = Date.parse(date) + 12 * HOUR - placeOffset(outlook, now);
      // Past the forecast, only the phone knows of a clock change.
      return onPhoneClock && !dayAt(outlook, noon) ? phoneOffset(noon) : placeOffset(outlook, noon);
    },
    dateOf: ({ date, startAt }) => (onPhoneClock ? date : dateAt(startAt)),
  };
}
