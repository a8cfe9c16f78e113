import { mean, sum } from 'd3-array';
import { luminance, warmth } from './colour';
import type { Eyes } from './eyes';
import type { Point } from './geometry';
import { EYES, pick } from './landmarks';
import { blur, type Photo } from './photo';
import { colourAt, pointsInside } from './pixels';
import type { Portrait } from './portrait';
import { Refusal } from './refusal';
import type { Skin } from './skin';

const MIN_WHITE = 0.07;
const MAX_CLIPPED_SHARE = 0.25;
const MIN_SHARPNESS = 0.3;
const MIN_OPENING = 10;
const MIN_EYE_CONTRAST = 2.5;
const MAX_SKIN_OVER_WHITE = 3;
const MIN_WARMTH_OVER_WHITE = 0.08;

/** Fine detail against coarse detail in the eyes, where every face has crisp edges. */
export async function sharpness({ crop, mesh }: Portrait): Promise<number> {
  const points = EYES.flatMap(({ outline }) => pointsInside(pick(mesh, outline)));
  const level = (photo: Photo, point: Point): number => Math.cbrt(luminance(colourAt(photo, point)));
  const detail = (sharper: Photo, softer: Photo): number =>
    sum(points, (point) => Math.abs(level(sharper, point) - level(softer, point)));
  const soft = await blur(crop, 1.5);
  return detail(crop, soft) / detail(soft, await blur(crop, 4));
}

function clippedShare(crop: Photo, skin: Skin): number {
  return mean(skin.points, (point) => Number(colourAt(crop, point).r > 0.98)) ?? 0;
}

/** Refuses a portrait whose scores would say more about the photo than about the skin. */
export async function requireMeasurable(portrait: Portrait, eyes: Eyes, skin: Skin): Promise<void> {
  const white = luminance(eyes.white);
  const eyesShaded = luminance(skin.colour) > MAX_SKIN_OVER_WHITE * white;

  // The light is judged by the eyes, so that dark skin is never taken for a dark photo.
  if (white < MIN_WHITE && !eyesShaded) throw new Refusal('dark', 'The face is too dimly lit.');
  if (clippedShare(portrait.crop, skin) > MAX_CLIPPED_SHARE) {
    throw new Refusal('dark', 'The light is too harsh: the skin is overexposed.');
  }
  if ((await sharpness(portrait)) < MIN_SHARPNESS) throw new Refusal('blurred', 'The face is out of focus.');
  if (eyesShaded || eyes.opening < MIN_OPENING || white < MIN_EYE_CONTRAST * eyes.dark) {
    throw new Refusal('eyes-hidden', 'The eyes are closed, covered or behind tinted lenses.');
  }
  if (warmth(skin.colour) - warmth(eyes.white) < MIN_WARMTH_OVER_WHITE) {
    throw new Refusal(
      'unreadable',
      'The skin has no natural colour: it is covered, filtered or in black and white.',
    );
  }
}
