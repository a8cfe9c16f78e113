import { mean, range, sort } from 'd3-array';
import { type Colour, lightness, multiply, toLab } from './colour';
import { type Point, step } from './geometry';
import { blur, type Photo } from './photo';
import { colourAt } from './pixels';
import type { Skin } from './skin';

// Blur radii in pixels. The fine one hides pores and sensor noise; the broad one keeps only the face's shape.
const FINE = 2;
const BROAD = 6;
const SPOT_RADIUS = 6;
const ACROSS_SPOT = range(0, Math.PI, Math.PI / 6).map((angle) => step([0, 0], [SPOT_RADIUS, 0], angle));
/** In L*. One dark mole or a stud counts for no more than a freckle of its size. */
const DEEPEST_SPOT = 2.5;
/** In L* above the skin. Shine stands out most on dark skin, where its gaps would pass for spots. */
const SHINE = 5;
/** The rest is where stray hairs, spectacle frames and deep lines fall. */
const CALMEST_SHARE = 0.8;

/** Both are absolute differences in CIELAB. Relative to the skin's brightness they overstate dark skin. */
export interface Texture {
  blotchiness: number;
  spots: number;
}

/** How much darker a point is than its surroundings in every direction, which a line or an edge is not. */
function spotDepth(level: (point: Point) => number, [x, y]: Point): number {
  const around = ACROSS_SPOT.map(([dx, dy]) => (level([x + dx, y + dy]) + level([x - dx, y - dy])) / 2);
  return Math.min(DEEPEST_SPOT, Math.max(0, Math.min(...around) - level([x, y])));
}

export async function readTexture(crop: Photo, skin: Skin, correction: Colour): Promise<Texture> {
  const fine = await blur(crop, FINE);
  const broad = await blur(crop, BROAD);
  const corrected = (photo: Photo, point: Point): Colour => multiply(colourAt(photo, point), correction);
  const level = (point: Point): number => lightness(corrected(fine, point));

  const brightest = lightness(multiply(skin.colour, correction)) + SHINE;
  const matt = skin.points.filter((point) => lightness(corrected(broad, point)) < brightest);
  const differences = matt.map((point) => {
    const [here, nearby] = [toLab(corrected(fine, point)), toLab(corrected(broad, point))];
    return Math.hypot(here.l - nearby.l, here.a - nearby.a, here.b - nearby.b);
  });
  return {
    blotchiness: mean(sort(differences).slice(0, CALMEST_SHARE * matt.length)) ?? 0,
    spots: Math.sqrt(mean(matt, (point) => spotDepth(level, point) ** 2) ?? 0),
  };
}
