import { doseLeft, HEAD_INSIDE_PCT, RISING_PCT, whenRiskReaches } from '../exposure';
import type { Profile } from '../profile';
import {
  breakTimes,
  type LiveSession,
  LONGEST_DAY,
  plannedEnd,
  sessionCurve,
  sessionExposure,
} from '../session';
import { reapplyDue, reapplyTimes, type Sunscreen } from '../sunscreen';
import { type Curve, spansShowing, sundown, TOO_STRONG_UV, uvAt } from '../uv';
import type { Alert } from './alert';

const TEXTS = {
  'go-inside': { title: 'Time to go inside', body: 'Your session is over. Head for the shade.' },
  'head-inside': {
    title: 'Head inside now',
    body: 'You have reached 80 % of what burns your skin. Find shade or cover up.',
  },
  'half-dose': {
    title: 'Burn risk is rising',
    body: 'You have had half of what burns your skin. Plan for some shade.',
  },
  'strong-uv': { title: 'UV has reached 8', body: 'The sun is now very strong. Move to the shade.' },
  reapply: { title: 'Reapply sunscreen', body: 'Your last layer is wearing off.' },
  turn: { title: 'Time to turn over', body: 'Switch sides to spread the sun evenly.' },
  water: { title: 'Have some water', body: 'A few sips now, in the shade if you can.' },
} as const;

const SUNBED_OVER = { title: 'Time is up', body: 'Your session is over. Get off the sunbed.' };

/** For time outside that starts at or above `HEAD_INSIDE_PCT`, and so never crosses it. */
const FINAL_WARNING = { pct: 95, body: 'Your skin is about to burn. Find shade or cover up.' };

function alert(kind: keyof typeof TEXTS, about: string, at: number): Alert {
  return { id: `${kind}:${about}`, at, ...TEXTS[kind] };
}

/** Returns an alert for each dose threshold that the session crosses between `from` and sunset. */
function listRiskAlerts(session: LiveSession, from: number): Alert[] {
  if (session.type === 'sunbed') return [];
  const exposure = sessionExposure(session, from);
  const daylightEnd = Math.min(sundown(exposure.curve, session.startAt), from + LONGEST_DAY);
  const wasReachedBeforeStart = (pct: number): boolean =>
    doseLeft(pct, session.skinType, session.priorDoseJm2) <= 0;

  function listThresholdAlerts(kind: 'half-dose' | 'head-inside', pct: number): Alert[] {
    const at = whenRiskReaches(pct, exposure);
    return at < daylightEnd && !wasReachedBeforeStart(pct) ? [alert(kind, session.id, at)] : [];
  }

  if (session.type === 'sun') return listThresholdAlerts('head-inside', HEAD_INSIDE_PCT);
  if (wasReachedBeforeStart(HEAD_INSIDE_PCT)) {
    const { pct, body } = FINAL_WARNING;
    return listThresholdAlerts('head-inside', pct).map((warning) => ({ ...warning, body }));
  }
  return [
    ...listThresholdAlerts('half-dose', RISING_PCT),
    ...listThresholdAlerts('head-inside', HEAD_INSIDE_PCT),
  ];
}

function endAlert(session: LiveSession, at: number): Alert {
  return { ...alert('go-inside', session.id, at), ...(session.type === 'sunbed' && SUNBED_OVER) };
}

export function sessionAlerts(session: LiveSession, toggles: Profile['alerts'], now: number): Alert[] {
  const { id, end } = session;
  // Until the summary is opened, assume that the person missed the first alert and is still out.
  if (end)
    return end.by === 'countdown' && !session.reviewed
      ? [endAlert(session, end.at), ...listRiskAlerts(session, end.at)]
      : [];
  if (session.pausedAt !== null) return [];

  const span = { from: session.pauses.at(-1)?.to ?? session.startAt, to: plannedEnd(session) };
  const strong = spansShowing(sessionCurve(session), span, TOO_STRONG_UV).find(
    ({ from }) => from > span.from,
  );
  const breaks = (kind: 'turn' | 'water', intervalMin: number | null): Alert[] =>
    toggles[kind]
      ? breakTimes(session, intervalMin).map((at, index) => alert(kind, `${id}:${index + 1}`, at))
      : [];
  return [
    ...(session.limitMs === null ? [] : [endAlert(session, span.to)]),
    ...listRiskAlerts(session, Math.min(now, session.seenAt)),
    ...(strong ? [alert('strong-uv', id, strong.from)] : []),
    ...breaks('turn', session.turnIntervalMin),
    ...breaks('water', session.waterIntervalMin),
  ];
}

/** Reapply reminders. They repeat while the person is known to be out, and never come after dusk. */
export function reapplyAlerts(
  clock: Sunscreen,
  reapplyMin: number,
  session: LiveSession | null,
  forecast: Curve,
): Alert[] {
  const out = session && !session.end && session.type !== 'sunbed' ? session : null;
  if (!out && clock.reminders === 'stopped') return [];
  const curve = out ? sessionCurve(out) : forecast;
  const dusk = sundown(curve, clock.appliedAt ?? reapplyDue(clock, reapplyMin));
  const allDay = clock.reminders === 'all-day' && dusk !== Infinity ? dusk : 0;
  const times = reapplyTimes(clock, reapplyMin, Math.max(allDay, out ? plannedEnd(out) : 0));
  const dark = times.findIndex((at) => uvAt(curve, at, 'uvClear') === 0);
  return times.slice(0, dark < 0 ? undefined : dark).map((at) => alert('reapply', String(at), at));
}
