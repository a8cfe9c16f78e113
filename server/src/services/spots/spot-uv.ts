import {
  buildOutlook,
  dayAt,
  type Forecast,
  type Outlook,
  findPeakHour,
  type Spot,
  uvAt,
} from '@apricate/rules';

type SpotUv = Pick<Spot, 'uvNow' | 'uvPeak'>;

const derived = new WeakMap<Forecast, { outlook: Outlook; at: number; uv: SpotUv }>();

function peakUv(outlook: Outlook, at: number): number | null {
  const day = dayAt(outlook, at);
  if (!day) return null;
  // A polar night peaks at zero. A day of which only the night is known has an unknown peak.
  return findPeakHour(day)?.uv ?? (day.hours.every(({ uv }) => uv === 0) ? 0 : null);
}

/** The figures that the app reads off the same forecast. Spots that share a forecast share the work. */
export function spotUv(forecast: Forecast | null | undefined, at: number): SpotUv {
  if (!forecast) return { uvNow: null, uvPeak: null };
  const known = derived.get(forecast);
  if (known?.at === at) return known.uv;
  const outlook = known?.outlook ?? buildOutlook(forecast);
  const uv = { uvNow: uvAt(outlook.curve, at), uvPeak: peakUv(outlook, at) };
  derived.set(forecast, { outlook, at, uv });
  return uv;
}
