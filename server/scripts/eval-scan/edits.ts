import { convertLab65ToRgb, convertLrgbToRgb } from 'culori/fn';
import { range } from 'd3-array';
import { toLab, toLinear } from '../../src/services/scan/colour';
import type { Point } from '../../src/services/scan/geometry';
import { edit, type Photo } from '../../src/services/scan/photo';
import { colourAt } from '../../src/services/scan/pixels';

const toByte = (value: number): number => Math.min(255, Math.max(0, Math.round(255 * value)));

export function toJpeg(photo: Photo, quality = 92): Promise<Buffer> {
  return edit(photo).jpeg({ quality }).toBuffer();
}

/** Multiplies the linear red, green and blue, as a change of exposure or of lamp does. */
export function relight(photo: Photo, gains: [number, number, number]): Photo {
  const tables = gains.map((gain) =>
    range(256).map((byte) => toByte(convertLrgbToRgb({ r: toLinear(byte) * gain, g: 0, b: 0 }).r)),
  );
  return { ...photo, data: Buffer.from(photo.data.map((byte, index) => tables[index % 3]?.[byte] ?? 0)) };
}

export function expose(photo: Photo, stops: number): Photo {
  return relight(photo, [2 ** stops, 2 ** stops, 2 ** stops]);
}

/** A just visible tan, L* −4 and b* +2, on the given pixels alone. */
export function tan(photo: Photo, skin: Point[], times = 1): Photo {
  const data = Buffer.from(photo.data);
  for (const [x, y] of skin) {
    if (x < 0 || y < 0 || x > photo.width || y > photo.height) continue;
    const before = toLab(colourAt(photo, [x, y]));
    const { r, g, b } = convertLab65ToRgb({ l: before.l - 4 * times, a: before.a, b: before.b + 2 * times });
    data.set([r, g, b].map(toByte), (Math.floor(y) * photo.width + Math.floor(x)) * 3);
  }
  return { ...photo, data };
}
