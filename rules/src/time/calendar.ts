import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Span {
  from: number;
  to: number;
}

/** The date of an instant on the phone's calendar. */
export function phoneDate(at: number): string {
  return formatISO(at, { representation: 'date' });
}

/** The phone's next midnight, which on a clock-change day is not 24 hours after the last. */
export function nextMidnight(at: number): number {
  return endOfDay(at).getTime() + 1;
}

/** How far the phone's wall clock is ahead of UTC, in milliseconds. */
export function phoneOffset(at: number): number {
  return 0 - new Date(at).getTimezoneOffset() * MINUTE;
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY;
}
