import type { ForecastHour } from '../api';
import { TOO_STRONG_UV } from './bands';
import type { OutlookDay } from './outlook';

const [FIRST_HOUR, LAST_HOUR] = [6, 21];

const hourOfDay = ({ time }: ForecastHour): number => Number(time.slice(11, 13));

/** The hours that a day's chart shows: 06:00 to 21:00 in the place's time. */
export function chartHours(day: OutlookDay): ForecastHour[] {
  return day.hours.filter((hour) => hourOfDay(hour) >= FIRST_HOUR && hourOfDay(hour) <= LAST_HOUR);
}

/** The UV of a full-height bar. A weak day keeps short bars, and a strong one is never cut off. */
export function chartTop(hours: ForecastHour[]): number {
  return Math.max(TOO_STRONG_UV, ...hours.map(({ uv }) => uv ?? 0));
}

/** "09" or "9am" for every third hour, and nothing for the others. */
export function axisLabel(hour: ForecastHour, hour12: boolean): string {
  const count = hourOfDay(hour);
  if (count % 3 !== 0) return '';
  return hour12 ? `${count % 12 || 12}${count < 12 ? 'am' : 'pm'}` : String(count).padStart(2, '0');
}
