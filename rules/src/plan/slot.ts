import { HOUR, MINUTE, type Span } from '../time';
import { type Curve, highestUv, tanWindows, WINDOW_UV } from '../uv';
import { SHORTEST_PLANNED_MIN } from './pace';
import { START_HOURS, type TimeOfDay } from './plan.schema';

const STEP = 5 * MINUTE;

/** Why a stretch of the day holds no session. */
export type Obstacle = 'too-strong' | 'too-weak' | 'past';

export interface PlannedSession extends Span {
  minutes: number;
  /** The stretch with UV from 3 to 6 that it lies in. */
  window: Span;
  peakUv: number;
  /** Why it starts outside the preferred times, if it does. */
  moved: Obstacle | null;
}

interface Search {
  curve: Curve;
  day: Span;
  now: number;
  times: readonly TimeOfDay[];
  minutesFrom(at: number): number;
}

function obstacleIn({ from, to }: Span, { curve, now }: Search): Obstacle {
  if (to <= now) return 'past';
  const peakFrom = (at: number): number => highestUv(curve, { from: at, to }) ?? 0;
  if (peakFrom(Math.max(from, now)) > WINDOW_UV.high) return 'too-strong';
  const hadSun = peakFrom(from) > WINDOW_UV.high || tanWindows(curve, { from, to: now }).length > 0;
  return hadSun ? 'past' : 'too-weak';
}

/** The session in a window that starts closest to a preferred time. A lower `rank` is a better fit. */
function fit(window: Span, wanted: Span, search: Search): { session: PlannedSession; rank: number } {
  const { curve, now, minutesFrom } = search;
  const earliest = Math.max(now, Math.ceil(window.from / STEP) * STEP);
  const nearest = Math.max(earliest, Math.min(wanted.from, window.to - STEP));
  const lastWhole = Math.floor((window.to - minutesFrom(nearest) * MINUTE) / STEP) * STEP;
  const from = Math.max(earliest, Math.min(nearest, lastWhole));
  const whole = minutesFrom(from);
  const minutes = Math.min(whole, Math.floor((window.to - from) / MINUTE));
  const span = { from, to: from + minutes * MINUTE };
  const moved = from >= wanted.from && from < wanted.to ? null : obstacleIn(wanted, search);
  const distance = Math.max(0, wanted.from - window.to, window.from - wanted.to);
  return {
    session: { ...span, minutes, window, moved, peakUv: highestUv(curve, span) ?? 0 },
    // Within the preferred times, the share that the window cuts off. Outside them, the distance.
    rank: moved ? 1 + distance : 1 - minutes / whole,
  };
}

/** The day's session, or why it has none. */
export function findSession(search: Search): PlannedSession | Obstacle | 'enough' {
  const { curve, day, now, times } = search;
  const windows = tanWindows(curve, day).filter(({ to }) => to - now >= SHORTEST_PLANNED_MIN * MINUTE);
  if (windows.length === 0) return obstacleIn(day, search);
  const preferred = times
    .map((time) => START_HOURS[time])
    .map(([from, to]) => ({ from: day.from + from * HOUR, to: day.from + to * HOUR }));
  const [best] = windows
    .flatMap((window) => preferred.map((wanted) => fit(window, wanted, search)))
    .filter(({ session }) => session.minutes >= SHORTEST_PLANNED_MIN)
    .sort((a, b) => a.rank - b.rank || a.session.from - b.session.from);
  return best?.session ?? 'enough';
}
