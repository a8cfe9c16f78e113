import { sort } from 'd3-array';
import { average, type Colour, luminance, warmth } from './colour';
import type { Point } from './geometry';
import { CHEEKS, FOREHEAD, pick, UNDER_EYES } from './landmarks';
import type { Photo } from './photo';
import { colourAt, pointsInside } from './pixels';
import type { Portrait } from './portrait';

const SPACING = 2;
/** A forehead with less skin on show than this is under a fringe, a hat or a scarf. */
const BARE_SHARE = 0.8;

export interface Skin {
  points: Point[];
  colour: Colour;
  underEyes: Colour;
}

/** The middle of the range, which leaves out both shine and shadow. */
function typicalColour(crop: Photo, points: Point[]): Colour {
  const colours = sort(
    points.map((point) => colourAt(crop, point)),
    luminance,
  );
  return average(colours.slice(0.3 * colours.length, 0.7 * colours.length));
}

function resembles(colour: Colour, skin: Colour): boolean {
  const stops = Math.log2(luminance(colour) / luminance(skin));
  return Math.abs(stops) < 1.5 && Math.abs(warmth(colour) - warmth(skin)) < 0.7;
}

/** The cheeks, and the forehead when it is bare. */
export function readSkin({ crop, mesh }: Portrait): Skin {
  const sample = (outline: readonly number[]): Point[] => pointsInside(pick(mesh, outline), SPACING);
  const cheeks = CHEEKS.flatMap(sample);
  const cheekColour = typicalColour(crop, cheeks);
  const isSkin = (point: Point): boolean => resembles(colourAt(crop, point), cheekColour);
  const forehead = sample(FOREHEAD);
  const bare = forehead.filter(isSkin).length >= BARE_SHARE * forehead.length;
  const points = (bare ? [...cheeks, ...forehead] : cheeks).filter(isSkin);
  return {
    points,
    colour: typicalColour(crop, points),
    underEyes: typicalColour(crop, UNDER_EYES.flatMap(sample)),
  };
}
