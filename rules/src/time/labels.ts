import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween, phoneDate, phoneOffset } from './calendar';

/** "14:30" or "2:30 pm", on the phone's wall clock unless a place's offset is given. */
export function clockLabel(at: number, hour12: boolean, offset: number = phoneOffset(at)): string {
  const wall = new Date(at + offset);
  const time = wall.toISOString().slice(11, 16);
  const hour = wall.getUTCHours();
  return hour12 ? `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'am' : 'pm'}` : time;
}

/** A calendar date in a date-fns pattern. */
export function dateLabel(date: string, pattern: string = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Tomorrow" or "Mon 4 Jan", with the year when it is another one. */
export function dayLabel(date: string, today: string): string {
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return NEAR_DAYS[daysBetween(today, date)] ?? dateLabel(date, sameYear ? undefined : 'EEE d MMM yyyy');
}

/** "updated 08:00", which gains the day when that is not today. */
export function updatedLabel(fetchedAt: number, now: number, hour12: boolean): string {
  const date = phoneDate(fetchedAt);
  const age = daysBetween(date, phoneDate(now));
  const day = age === 0 ? '' : age === 1 ? 'yesterday ' : `${dateLabel(date)} `;
  return `updated ${day}${clockLabel(fetchedAt, hour12)}`;
}

/** "45 min", "2 h" or "1 h 20 min". */
export function durationLabel(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
