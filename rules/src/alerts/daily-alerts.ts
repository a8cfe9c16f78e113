import type { Profile } from '../profile';
import { bestWindow, type Outlook, placeClock, spansShowing, TOO_STRONG_UV } from '../uv';
import type { Alert } from './alert';

/** The window and high-UV alerts for every cached day, so that they arrive with the app closed. */
export function dailyAlerts(
  outlook: Outlook,
  toggles: Profile['alerts'],
  now: number,
  hour12: boolean,
): Alert[] {
  const clock = (at: number): string => placeClock(outlook, at, hour12);
  return outlook.days.flatMap((day) => {
    const alerts: Alert[] = [];
    const best = toggles.window && bestWindow(outlook.curve, day, now);
    if (best) {
      const body = `UV stays between 3 and 6 until ${clock(best.to)}.`;
      alerts.push({ id: `window:${day.date}`, at: best.from, title: 'Your tan window is open', body });
    }
    const strong =
      toggles.highUv && spansShowing(outlook.curve, day, TOO_STRONG_UV).find(({ to }) => to > now);
    if (strong) {
      const body = `UV is 8 or more until ${clock(strong.to)}. Keep to the shade and cover up.`;
      const at = Math.max(now, strong.from);
      alerts.push({ id: `high-uv:${day.date}`, at, title: 'The sun is too strong to tan', body });
    }
    return alerts;
  });
}
