import { mean, range, sort } from 'd3-array';
import { type Colour, luminance, multiply, toLab } from './colour';
import { type Point, step } from './geometry';
import { blur, type Photo } from './photo';
import { colourAt } from './pixels';

// Blur radii in pixels. The fine one hides pores and sensor noise; the broad one keeps only the face's shape.
const FINE = 2;
const BROAD = 6;
const SPOT_RADIUS = 6;
const ACROSS_SPOT = range(0, Math.PI, Math.PI / 6).map((angle) => step([0, 0], [SPOT_RADIUS, 0], angle));
/** The rest is where stray hairs, spectacle frames and deep lines fall. */
const CALMEST_SHARE = 0.8;

/** Both are absolute differences in CIELAB. Relative to the skin's brightness they overstate dark skin. */
export interface Texture {
  blotchiness: number;
  spots: number;
}

/** How much darker a point is than its surroundings in every direction, which a line or an edge is not. */
function spotDepth(lightness: (point: Point) => number, [x, y]: Point): number {
  const around = ACROSS_SPOT.map(
    ([dx, dy]) => (lightness([x + dx, y + dy]) + lightness([x - dx, y - dy])) / 2,
  );
  return Math.max(0, Math.min(...around) - lightness([x, y]));
}

export async function readTexture(crop: Photo, skin: Point[], correction: Colour): Promise<Texture> {
  const fine = await blur(crop, FINE);
  const broad = await blur(crop, BROAD);
  const corrected = (photo: Photo, point: Point): Colour => multiply(colourAt(photo, point), correction);
  const lightness = (point: Point): number => 116 * Math.cbrt(luminance(corrected(fine, point))) - 16;

  const differences = skin.map((point) => {
    const [here, nearby] = [toLab(corrected(fine, point)), toLab(corrected(broad, point))];
    return Math.hypot(here.l - nearby.l, here.a - nearby.a, here.b - nearby.b);
  });
  return {
    blotchiness: mean(sort(differences).slice(0, CALMEST_SHARE * skin.length)) ?? 0,
    spots: Math.sqrt(mean(skin, (point) => spotDepth(lightness, point) ** 2) ?? 0),
  };
}
