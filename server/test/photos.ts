import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { cross, range } from 'd3-array';
import sharp from 'sharp';
import { tan, toJpeg } from '../scripts/eval-scan/edits';
import type { Point } from '../src/services/scan/geometry';
import { render } from '../src/services/scan/photo';
import { colourAt } from '../src/services/scan/pixels';

const SIDE = 768;

/** The pupils of the portrait. */
export const PUPILS: Point[] = [
  [253, 290],
  [491, 283],
];

/** The sample face in the Human package, as raw pixels. */
export async function portraitPixels() {
  // Resolved from the working folder: Playwright may load this file as CommonJS, without `import.meta`.
  const entry = createRequire(resolve('package.json')).resolve('@vladmandic/human');
  const source = await readFile(join(entry, '../../src/sample.ts'), 'utf8');
  return render(sharp(Buffer.from(source.split('`')[1]!, 'base64')).resize(SIDE));
}

/** A JPEG that the analyser scores. */
export async function portraitPhoto() {
  return toJpeg(await portraitPixels());
}

/** The same face with a tan well beyond the retake noise. */
export async function tannedPortraitPhoto() {
  const photo = await portraitPixels();
  const inEye = ([x, y]: Point) => PUPILS.some(([cx, cy]) => Math.hypot((x - cx) / 44, (y - cy) / 17) < 1);
  const skin = cross(range(SIDE), range(SIDE)).filter((point) => {
    const { r, g } = colourAt(photo, point);
    return r > 1.05 * g && !inEye(point);
  });
  return toJpeg(tan(photo, skin, 2.5));
}

/** A JPEG of a beach, which the analyser refuses with `no-face`. */
export function nonFacePhoto() {
  const [width, height] = [800, 600];
  const beach = cross(range(height), range(width), (y, x) => {
    if (Math.hypot(x - 620, y - 130) < 64) return [255, 215, 94];
    if (y < 320) return [159, 212, 242];
    return y < 470 - 30 * Math.sin(x / 250) ? [37, 133, 184] : [236, 213, 164];
  });
  return toJpeg({ data: Buffer.from(beach.flat()), width, height });
}
