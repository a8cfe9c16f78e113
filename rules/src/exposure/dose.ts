import type { SkinType } from '../profile';
import { MINUTE } from '../time';
import { type Curve, sundown, uvAt, whenReached } from '../uv';

/** Minimal erythemal dose in J/m²: what just reddens each skin type. */
export const MED_JM2: Record<SkinType, number> = { 1: 200, 2: 250, 3: 300, 4: 450, 5: 600, 6: 1000 };

export const RISING_PCT = 50;
export const HEAD_INSIDE_PCT = 80;

export type RiskLevel = 'low' | 'rising' | 'head-inside';

export const RISK_LABELS: Record<RiskLevel, string> = {
  low: 'Low',
  rising: 'Rising',
  'head-inside': 'Head inside',
};

/** A person in the sun at one instant. */
export interface Exposure {
  skinType: SkinType;
  spf: number;
  doseTodayJm2: number;
  now: number;
  curve: Curve;
}

/** J/m² for a minute at UV 1. People apply about a third of the sunscreen that an SPF is rated for. */
export function dosePerUvMinute(spf: number): number {
  return (0.025 * 60) / Math.max(1, spf / 3);
}

/** What is left, in J/m², until the day's dose is a share of MED. */
export function doseLeft(pct: number, skinType: SkinType, doseTodayJm2: number): number {
  return (pct * MED_JM2[skinType]) / 100 - doseTodayJm2;
}

/** The day's dose over MED, in whole per cent. */
export function riskPct(doseJm2: number, skinType: SkinType): number {
  return Math.floor((100 * doseJm2) / MED_JM2[skinType] + 1e-4);
}

export function riskLevel(pct: number): RiskLevel {
  if (pct < RISING_PCT) return 'low';
  return pct < HEAD_INSIDE_PCT ? 'rising' : 'head-inside';
}

/** When the day's dose reaches a share of MED for someone who stays out, or Infinity if the sun goes first. */
export function whenRiskReaches(pct: number, { skinType, spf, doseTodayJm2, now, curve }: Exposure): number {
  const at = whenReached(curve, now, doseLeft(pct, skinType, doseTodayJm2) / dosePerUvMinute(spf));
  return at <= sundown(curve, now) ? at : Infinity;
}

/** How soon bare skin burns from now. Null at night, with unknown UV, or when the sun goes first. */
export function minutesToBurn(exposure: Omit<Exposure, 'spf'>): number | null {
  if (!uvAt(exposure.curve, exposure.now)) return null;
  const at = whenRiskReaches(100, { ...exposure, spf: 0 });
  return at === Infinity ? null : Math.floor((at - exposure.now) / MINUTE);
}
