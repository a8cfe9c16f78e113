import { mean, sum } from 'd3-array';
import { lightness, luminance, warmth } from './colour';
import type { Eyes } from './eyes';
import type { Point } from './geometry';
import { EYES, pick } from './landmarks';
import type { Photo } from './photo';
import { colourAt, pointsInside } from './pixels';
import type { Portrait } from './portrait';
import { Refusal } from './refusal';
import type { Skin } from './skin';

const MIN_WHITE = 0.1;
const CLIPPED = 0.98;
const MAX_CLIPPED_SHARE = 0.25;
const MIN_SHARPNESS = 0.17;
const MIN_OPENING = 10;
const MIN_EYE_CONTRAST = 3;
const MAX_SKIN_OVER_WHITE = 2.5;
const MIN_LIGHT_THROUGH_LENS = 0.43;
const MAX_LENS_TINT = 0.65;
const MIN_WARMTH_OVER_WHITE = 0.1;

/**
 * The contrast of the eyes over a short step against a long one, since every face has crisp edges there.
 * The worse direction counts, because a shaken camera smears only one.
 */
function sharpness({ crop, mesh }: Portrait): number {
  const points = EYES.flatMap(({ outline }) => pointsInside(pick(mesh, outline)));
  const level = (point: Point): number => lightness(colourAt(crop, point));
  const energy = (dx: number, dy: number): number =>
    sum(points, ([x, y]) => (level([x + dx, y + dy]) - 2 * level([x, y]) + level([x - dx, y - dy])) ** 2);
  return Math.sqrt(Math.min(energy(2, 0) / energy(8, 0), energy(0, 2) / energy(0, 8)));
}

/** Red clips first, and does the scores little harm. Green carries most of the lightness. */
function isOverexposed(crop: Photo, eyes: Eyes, skin: Skin): boolean {
  const clippedShare = mean(skin.points, (point) => Number(colourAt(crop, point).g > CLIPPED)) ?? 0;
  return clippedShare > MAX_CLIPPED_SHARE || eyes.white.g > CLIPPED;
}

function isBehindTint({ colour, underEyes }: Skin): boolean {
  return (
    luminance(underEyes) < MIN_LIGHT_THROUGH_LENS * luminance(colour) ||
    Math.abs(warmth(underEyes) - warmth(colour)) > MAX_LENS_TINT
  );
}

/** Refuses a portrait whose scores would say more about the photo than about the skin. */
export function requireMeasurable(portrait: Portrait, eyes: Eyes, skin: Skin): void {
  if (isBehindTint(skin)) throw new Refusal('eyes-hidden', 'Tinted lenses or a mask hide part of the face.');

  const white = luminance(eyes.white);
  const shaded = luminance(skin.colour) > MAX_SKIN_OVER_WHITE * white;
  // Bright eyes prove that there is light, so dark skin is never taken for a dark photo.
  if (white < MIN_WHITE && !shaded) throw new Refusal('dark', 'The face is too dimly lit.');
  if (isOverexposed(portrait.crop, eyes, skin)) {
    throw new Refusal('dark', 'The light is too harsh: the face is overexposed.');
  }
  if (sharpness(portrait) < MIN_SHARPNESS) throw new Refusal('blurred', 'The face is blurred.');
  if (Math.abs(warmth(skin.colour)) + Math.abs(warmth(eyes.white)) < MIN_WARMTH_OVER_WHITE) {
    throw new Refusal('unreadable', 'The photo has no colour.');
  }

  const closed = eyes.opening < MIN_OPENING || white < MIN_EYE_CONTRAST * eyes.dark;
  // In a squint the brightest thing between the lashes is eyelid, which is as warm as the skin.
  const squinting = warmth(skin.colour) - warmth(eyes.white) < MIN_WARMTH_OVER_WHITE;
  if (closed || shaded || squinting) {
    throw new Refusal('eyes-hidden', 'The whites of the eyes are hidden or in shadow.');
  }
}
