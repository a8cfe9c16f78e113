import { type Profile, SECOND, type SessionType } from '@apricate/rules';
import type { ApiFault } from '@/ports';

export const SESSION_NAMES: Record<SessionType, string> = {
  sun: 'Sun session',
  sunbed: 'Sunbed session',
  outside: 'Time outside',
};

export const FAULT_TEXTS: Record<ApiFault, string> = {
  offline: 'You seem to be offline. Check your connection and try again.',
  timeout: 'The connection is too slow right now. Try again in a moment.',
  busy: 'Our server is busy. Try again in a minute.',
  refused: 'Our server turned the request down. Try again in a moment.',
  failed: 'Our server could not answer. Try again in a moment.',
};

export function spfLabel(spf: number): string {
  if (spf === 0) return 'No sunscreen';
  return spf > 50 ? 'SPF 50+' : `SPF ${spf}`;
}

export function tempLabel(tempC: number | null, units: Profile['unitsTemp']): string {
  if (tempC === null) return '–';
  return `${Math.round(units === 'F' ? tempC * 1.8 + 32 : tempC)}°${units}`;
}

export function pctLabel(pct: number | null): string {
  return pct === null ? '–' : `${Math.round(pct)}\u00a0%`;
}

/** "1,200". */
export function countLabel(count: number): string {
  return Math.round(count).toLocaleString('en-GB');
}

/** "17:42", or "120:00" for two hours, so that it matches the minutes that were offered. */
export function stopwatchLabel(ms: number, round: (seconds: number) => number = Math.floor): string {
  const seconds = Math.max(0, round(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats `minutes` for a narrow column: "110 min" up to two hours, and "2 h 05" above. */
export function formatCompactDuration(minutes: number): string {
  if (minutes <= 120) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}
