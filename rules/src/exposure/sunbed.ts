import type { SkinType } from '../profile';
import { doseLeft } from './dose';
import { SAFE_PCT } from './safe-minutes';

/** A minute at the European limit of 0.3 W/m², with no credit for sunscreen. */
export const SUNBED_JM2_PER_MIN = 18;

export interface SunbedOffer {
  /** The cap for the whole day. */
  capMin: number;
  /** What is left of the cap. */
  maxMin: number;
  /** What still fits in the safe share of MED. Zero means no start. */
  suggestedMin: number;
}

export function sunbedOffer(skinType: SkinType, today: { doseJm2: number; sunbedMin: number }): SunbedOffer {
  const capMin = skinType <= 2 ? 10 : 15;
  const maxMin = Math.max(0, Math.floor(capMin - today.sunbedMin + 1e-9));
  const fits = Math.floor(doseLeft(SAFE_PCT.formula, skinType, today.doseJm2) / SUNBED_JM2_PER_MIN + 1e-9);
  return { capMin, maxMin, suggestedMin: Math.max(0, Math.min(maxMin, fits)) };
}
