import type { SkinType } from '../profile';

const IU_PER_UV_MINUTE: Record<SkinType, number> = { 1: 25, 2: 20, 3: 15, 4: 12, 5: 8, 6: 5 };

/** Estimated IU for a minute at UV 1. Sunscreen of SPF 15 or more blocks nine tenths. */
export function vitDPerUvMinute(skinType: SkinType, spf: number): number {
  return IU_PER_UV_MINUTE[skinType] / (spf >= 15 ? 10 : 1);
}
