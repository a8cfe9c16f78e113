import { mean } from 'd3-array';

export type Point = [x: number, y: number];

export function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function centre(points: Point[]): Point {
  return [mean(points, ([x]) => x) ?? NaN, mean(points, ([, y]) => y) ?? NaN];
}

/** The point `offset` away from `origin`, on axes turned clockwise by `angle` radians. */
export function step(origin: Point, offset: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [origin[0] + offset[0] * cos - offset[1] * sin, origin[1] + offset[0] * sin + offset[1] * cos];
}
