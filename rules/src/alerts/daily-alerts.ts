import { safeMinutes } from '../exposure';
import type { Profile } from '../profile';
import { phoneDate, type Span } from '../time';
import { bestWindow, type Outlook, placeClock, spansShowing, TOO_STRONG_UV } from '../uv';
import type { Alert } from './alert';

export interface DailyFacts {
  now: number;
  profile: Profile;
  /** Today's dose once the session under way has run its course. */
  doseTodayJm2: number;
  hour12: boolean;
}

/** The window and high-UV alerts for every cached day, so that they arrive with the app closed. */
export function dailyAlerts(outlook: Outlook, { now, profile, doseTodayJm2, hour12 }: DailyFacts): Alert[] {
  const { curve, days } = outlook;
  const clock = (at: number): string => placeClock(outlook, at, hour12);
  // Someone who has had today's sun is not invited out again.
  const isUsedUp = ({ from }: Span): boolean =>
    phoneDate(from) === phoneDate(now) &&
    safeMinutes({ skinType: profile.skinType, spf: 0, doseTodayJm2, now: from, curve }).minutes === 0;

  return days.flatMap((day) => {
    const alerts: Alert[] = [];
    const shown = profile.alerts.window && bestWindow(curve, day, now);
    // If that one is open already, the alert is for the one that will follow it.
    const best = shown && shown.from < now ? bestWindow(curve, day, shown.to) : shown;
    if (best && !isUsedUp(best)) {
      const body = `UV stays between 3 and 6 until ${clock(best.to)}.`;
      alerts.push({ id: `window:${day.date}`, at: best.from, title: 'Your tan window is open', body });
    }
    const strong =
      profile.alerts.highUv && spansShowing(curve, day, TOO_STRONG_UV).find(({ to }) => to > now);
    if (strong) {
      const body = `UV is 8 or more until ${clock(strong.to)}. Keep to the shade and cover up.`;
      const at = Math.max(now, strong.from);
      alerts.push({ id: `high-uv:${day.date}`, at, title: 'The sun is too strong to tan', body });
    }
    return alerts;
  });
}
