import { getPosition } from 'suncalc';
import type { Coordinates } from '../api';
import { DAY } from '../time';

const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);

/** The cosine of the solar zenith angle: 1 with the sun overhead, 0 on the horizon, negative at night. */
export function sunHeight({ lat, lon }: Coordinates, at: number): number {
  return sin(getPosition(new Date(at), lat, lon).altitude);
}

/** The usual ozone column in Dobson units: van Heuklon's climatology, fitted to the TEMIS archive. */
function usualOzone({ lat, lon }: Coordinates, day: number): number {
  const swing =
    lat >= 0
      ? 150 + 40 * sin(0.9865 * (day - 30)) + 20 * sin(3 * (lon > 0 ? lon + 20 : lon))
      : 100 + 30 * sin(0.9865 * (day + 152.625)) + 20 * sin(2 * (lon - 75));
  return 249 + 0.68 * swing * sin((lat >= 0 ? 1.28 : 1.5) * lat) ** 2;
}

/**
 * The typical UV index without cloud, unrounded, by the TEMIS model. It knows nothing of snow or of the
 * day's real ozone and can read far too low, so it may never lengthen a countdown.
 */
export function clearSkyUv(place: Coordinates, at: number, elevationM: number = 0): number {
  const height = sunHeight(place, at);
  if (height <= 0) return 0;
  const day = (at - Date.UTC(new Date(at).getUTCFullYear(), 0, 0)) / DAY;
  const ozone = usualOzone(place, day);
  const slant = 0.7245 * height + 0.2755;
  const irradiance = 2.0877 * slant * Math.exp(-1.0597 / slant);
  const burningShare = 0.0477 * ((1000 * height) / ozone) ** 1.6325 + 5.6499 / ozone + 0.0485;
  const sunDistance = 1 + 0.0334 * Math.cos((2 * Math.PI * (day - 3)) / 365.25);
  return 40 * irradiance * burningShare * sunDistance * (1 + (0.05 * elevationM) / 1000);
}
