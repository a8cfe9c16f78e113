import { MINUTE } from '../time';
import { cleanCurve, knownUntil, type Sky, TOO_STRONG_UV, uvAt, whenReached } from '../uv';
import { doseLeft, dosePerUvMinute, type Exposure } from './dose';

export const LONGEST_SESSION_MIN = 120;
/** Shares of MED: at the present rate, along the forecast, and along the clear-sky curve. */
export const SAFE_PCT = { formula: 66, forecast: 72, clearSky: 90 } as const;

export type Limit = 'cap' | 'formula' | 'earlier-dose' | 'rising-uv' | 'clear-sky' | 'forecast-end' | 'no-uv';

export interface SafeMinutes {
  minutes: number;
  limitedBy: Limit;
}

/** Each limit in milliseconds. On a tie the first is the one to name. */
function limits({ skinType, spf, doseTodayJm2, now, curve }: Exposure): [Limit, number][] {
  const uv = uvAt(curve, now);
  if (uv === null) return [['no-uv', 0]];
  const uvMinutesLeft = (pct: number): number => doseLeft(pct, skinType, doseTodayJm2) / dosePerUvMinute(spf);
  const along = (pct: number, sky: Sky): number => whenReached(curve, now, uvMinutesLeft(pct), sky) - now;
  const left = uvMinutesLeft(SAFE_PCT.formula);
  return [
    ['cap', LONGEST_SESSION_MIN * MINUTE],
    // Whole milliseconds absorb the float error that would otherwise cost a minute at an exact limit.
    [doseTodayJm2 > 0 ? 'earlier-dose' : 'formula', left > 0 ? Math.round((left / uv) * MINUTE) : 0],
    ['rising-uv', along(SAFE_PCT.forecast, 'uv')],
    ['clear-sky', along(SAFE_PCT.clearSky, 'uvClear')],
    ['forecast-end', knownUntil(curve, now) - now],
  ];
}

/** The whole minutes that a person can stay in the sun from now, and the limit that set them. */
export function safeMinutes(exposure: Exposure): SafeMinutes {
  return limits({ ...exposure, curve: cleanCurve(exposure.curve) })
    .map(([limitedBy, ms]) => ({ minutes: Math.floor(ms / MINUTE), limitedBy }))
    .reduce((least, each) => (each.minutes < least.minutes ? each : least));
}

/** The same limits in milliseconds, so that checking a countdown again costs it no part of a minute. */
export function safeDuration(exposure: Exposure): number {
  return Math.min(...limits(exposure).map(([, ms]) => ms));
}

export type StartBlock = 'no-uv' | 'too-strong' | 'no-sun' | 'used-up';

/** Why the sky rules out tanning now, whoever asks. */
export function skyBlock(uv: number | null): StartBlock | null {
  if (uv === null) return 'no-uv';
  if (uv === 0) return 'no-sun';
  return uv >= TOO_STRONG_UV ? 'too-strong' : null;
}

export interface SunOffer extends SafeMinutes {
  block: StartBlock | null;
}

/** Whether a sun session can start now, and for how long. */
export function sunOffer(exposure: Exposure): SunOffer {
  const safe = safeMinutes(exposure);
  const whenZero = safe.limitedBy === 'forecast-end' ? 'no-uv' : 'used-up';
  const block = skyBlock(uvAt(exposure.curve, exposure.now)) ?? (safe.minutes === 0 ? whenZero : null);
  return { ...safe, block };
}
