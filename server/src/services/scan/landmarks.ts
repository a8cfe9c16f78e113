import { centre, distance, type Point } from './geometry';

/** The 468 points of MediaPipe's face mesh, then five for each iris. */
export type Mesh = Point[];

// Pairs are in the order they appear in the picture, left first.
export const EYES = [
  {
    outline: [33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246],
    lids: [159, 145],
    iris: [474, 475, 476, 477],
  },
  {
    outline: [263, 249, 390, 373, 374, 380, 381, 382, 362, 398, 384, 385, 386, 387, 388, 466],
    lids: [386, 374],
    iris: [469, 470, 471, 472],
  },
] as const;

/** Below the shadow of the eye, above a beard and outside the smile line. */
export const CHEEKS = [
  [117, 118, 101, 36, 205, 187],
  [346, 347, 330, 266, 425, 411],
] as const;

/** Skin that any lens would cover. */
export const UNDER_EYES = [
  [228, 229, 230, 231, 120, 119, 118, 117],
  [448, 449, 450, 451, 349, 348, 347, 346],
] as const;

export const FOREHEAD = [67, 109, 10, 338, 297, 299, 337, 9, 108, 69] as const;

export const MOUTH = 14;

export function pick(mesh: Mesh, indices: readonly number[]): Point[] {
  return indices.map((index) => mesh[index] ?? [NaN, NaN]);
}

export function eyeCentres(mesh: Mesh): [left: Point, right: Point] {
  return [centre(pick(mesh, EYES[0].outline)), centre(pick(mesh, EYES[1].outline))];
}

export function eyeDistance(mesh: Mesh): number {
  return distance(...eyeCentres(mesh));
}
