import { convertRgbToLab65, convertLrgbToRgb, convertRgbToLrgb } from 'culori/fn';
import { mean, range } from 'd3-array';

/** Linear sRGB, in which a change of exposure or of light is a plain multiplication. */
export interface Colour {
  r: number;
  g: number;
  b: number;
}

interface Lab {
  l: number;
  a: number;
  b: number;
}

const LINEAR = range(256).map((byte) => convertRgbToLrgb({ r: byte / 255, g: 0, b: 0 }).r);

export function toLinear(byte = 0): number {
  return LINEAR[byte] ?? 0;
}

export function luminance({ r, g, b }: Colour): number {
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** CIE L* for all but near black, at a fraction of the cost of `toLab`. */
export function lightness(colour: Colour): number {
  return 116 * Math.cbrt(luminance(colour)) - 16;
}

export function toLab(colour: Colour): Lab {
  return convertRgbToLab65(convertLrgbToRgb(colour));
}

export function average(colours: Colour[]): Colour {
  const channel = (name: keyof Colour): number => mean(colours, (colour) => colour[name]) ?? 0;
  return { r: channel('r'), g: channel('g'), b: channel('b') };
}

export function multiply(colour: Colour, gain: Colour): Colour {
  return { r: colour.r * gain.r, g: colour.g * gain.g, b: colour.b * gain.b };
}

/** How far a colour leans from blue to red. The light adds the same amount to everything it falls on. */
export function warmth({ r, b }: Colour): number {
  const black = 0.001;
  return Math.log((r + black) / (b + black));
}
