export type UvBand = 'low' | 'moderate' | 'high' | 'very-high' | 'extreme';

/** From here the WHO advises protection. */
export const PROTECT_FROM_UV = 3;
/** From here no tanning session starts. */
export const TOO_STRONG_UV = 8;
const HIGHEST_CREDIBLE_UV = 25;

/** The WHO's bands. `ink` is a text colour that reads on `color`. */
export const UV_BANDS: Record<UvBand, { label: string; color: `#${string}`; ink: `#${string}` }> = {
  low: { label: 'Low', color: '#4eb400', ink: '#0b1a00' },
  moderate: { label: 'Moderate', color: '#f7d400', ink: '#241f00' },
  high: { label: 'High', color: '#f88700', ink: '#241300' },
  'very-high': { label: 'Very high', color: '#d8001d', ink: '#ffffff' },
  extreme: { label: 'Extreme', color: '#8a3fd1', ink: '#ffffff' },
};

/** The one number that display, band, gate and formula share. The nudge keeps 7.95 from rounding down. */
export function roundUv(uv: number): number {
  return Math.round(uv * 10 + 1e-9) / 10;
}

/** A source's value as the rules use it: rounded, or null when it is missing or not credible. */
export function cleanUv(uv: number | null | undefined): number | null {
  if (typeof uv !== 'number' || !(uv >= -1 && uv <= HIGHEST_CREDIBLE_UV)) return null;
  return roundUv(Math.max(0, uv));
}

export function uvBand(uv: number): UvBand {
  const value = roundUv(uv);
  if (value < PROTECT_FROM_UV) return 'low';
  if (value < 6) return 'moderate';
  if (value < TOO_STRONG_UV) return 'high';
  return value < 11 ? 'very-high' : 'extreme';
}

/** "7.6", "8.0", or a dash for unknown. */
export function uvLabel(uv: number | null): string {
  return uv === null ? '–' : roundUv(uv).toFixed(1);
}
