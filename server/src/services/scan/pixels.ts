import { cross, extent, range } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { type Colour, toLinear } from './colour';
import type { Point } from './geometry';
import type { Photo } from './photo';

export function colourAt({ data, width }: Photo, [x, y]: Point): Colour {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
  return { r: toLinear(data[offset]), g: toLinear(data[offset + 1]), b: toLinear(data[offset + 2]) };
}

/** The centres of the pixels inside an outline, `spacing` pixels apart. */
export function pointsInside(outline: Point[], spacing = 1): Point[] {
  const along = (axis: 0 | 1): number[] => {
    const [from = 0, to = 0] = extent(outline, (point) => point[axis]);
    return range(Math.floor(from) + 0.5, to, spacing);
  };
  return cross(along(0), along(1)).filter((point) => polygonContains(outline, point));
}
