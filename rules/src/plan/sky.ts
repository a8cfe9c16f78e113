import type { Coordinates } from '../api';
import { HOUR, type Span } from '../time';
import { cleanCurve, clearSkyUv, type Curve, sliceCurve, uvAt } from '../uv';

/** A day's UV: the forecast, and the clear-sky model for each hour that the forecast lacks. */
export function dayCurve(forecast: Curve, place: Coordinates, day: Span): Curve {
  const known = sliceCurve(forecast, day);
  const typical = Array.from({ length: 25 }, (_, hour) => day.from + hour * HOUR)
    .filter((at) => uvAt(known, at) === null)
    .map((at) => ({ at, uv: clearSkyUv(place, at), uvClear: null }));
  return cleanCurve([...known.filter(({ uv }) => uv !== null), ...typical]);
}
