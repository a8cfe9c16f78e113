import { mean, quantile, sort, zip } from 'd3-array';
import { average, type Colour, luminance } from './colour';
import { centre, distance, type Point } from './geometry';
import { EYES, pick } from './landmarks';
import { colourAt, pointsInside } from './pixels';
import type { Portrait } from './portrait';

/** Lids, lashes and veins only ever darken the white of an eye, so its brightest 5 mm² are the truest. */
const WHITE_PIXELS = 24;
const GLINT_PIXELS = 3;
/** The model draws the iris too wide in a narrow eye, so the search for white starts inside its rim. */
const IRIS_CORE = 0.8;

/** The white of an eye in a well-exposed daylight portrait, and the gap between that eye's lids. */
const STANDARD_WHITE: Colour = { r: 0.54, g: 0.43, b: 0.37 };
const STANDARD_OPENING = 21;
/** Narrowed lids shade the eye: its brightness follows the opening to about this power. */
const LID_SHADE = 0.4;

export interface Eyes {
  white: Colour;
  /** Luminance of the darker part of the irises. */
  dark: number;
  /** Pixels between the lids. */
  opening: number;
}

type Landmarks = (typeof EYES)[number];

function sampleEye(
  { crop, mesh, mirrorMesh }: Portrait,
  eye: Landmarks,
  twin: Landmarks,
): { whites: Colour[]; irises: Colour[]; opening: number } {
  const views = (part: keyof Landmarks): Point[][] => [pick(mesh, eye[part]), pick(mirrorMesh, twin[part])];
  const radius = (part: keyof Landmarks): number =>
    mean(views(part).flatMap((points) => points.map((point) => distance(point, centre(points))))) ?? 0;

  const pupil = centre(views('iris').flat());
  const core = IRIS_CORE * radius('iris');
  const inside = pointsInside(zip(...views('outline')).map(centre));
  return {
    whites: inside.filter((point) => distance(point, pupil) > core).map((point) => colourAt(crop, point)),
    irises: inside.filter((point) => distance(point, pupil) <= core).map((point) => colourAt(crop, point)),
    opening: 2 * radius('lids'),
  };
}

export function readEyes(portrait: Portrait): Eyes {
  const left = sampleEye(portrait, EYES[0], EYES[1]);
  const right = sampleEye(portrait, EYES[1], EYES[0]);
  // Leaving red out of the order puts the white ahead of any lit eyelid.
  const whitest = sort([...left.whites, ...right.whites], ({ g, b }) => -(g + b));
  return {
    white: average(whitest.slice(GLINT_PIXELS, GLINT_PIXELS + WHITE_PIXELS)),
    dark: quantile([...left.irises, ...right.irises], 0.25, luminance) ?? 0,
    opening: (left.opening + right.opening) / 2,
  };
}

/** The gain for each channel that undoes the photo's exposure and the colour of its light. */
export function lightCorrection({ white, opening }: Eyes): Colour {
  const shade = (opening / STANDARD_OPENING) ** LID_SHADE;
  const gain = (name: keyof Colour): number => (shade * STANDARD_WHITE[name]) / white[name];
  return { r: gain('r'), g: gain('g'), b: gain('b') };
}
