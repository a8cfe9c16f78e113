import type { Shade, SkinType } from '@apricate/rules';

interface SkinDescription {
  numeral: string;
  name: string;
  reaction: string;
  /** From the untanned tone to the deepest tan of this type. */
  tones: Record<Shade, string>;
}

function describe(
  numeral: string,
  name: string,
  reaction: string,
  tones: [string, string, string, string, string],
): SkinDescription {
  return {
    numeral,
    name,
    reaction,
    tones: { 1: tones[0], 2: tones[1], 3: tones[2], 4: tones[3], 5: tones[4] },
  };
}

/** The six Fitzpatrick types. */
export const SKIN: Record<SkinType, SkinDescription> = {
  1: describe('I', 'Very fair', 'Always burns, never tans', [
    '#fbe3d4',
    '#f6d5be',
    '#efc6a6',
    '#e6b68f',
    '#dba67a',
  ]),
  2: describe('II', 'Fair', 'Burns easily, tans a little', [
    '#f4d3b8',
    '#ecc19c',
    '#e0ac80',
    '#d19767',
    '#bf8251',
  ]),
  3: describe('III', 'Medium', 'Sometimes burns, tans slowly', [
    '#e6bc96',
    '#d9a77b',
    '#c99262',
    '#b67c4c',
    '#a0683a',
  ]),
  4: describe('IV', 'Olive or light brown', 'Burns a little, tans easily', [
    '#c99a6e',
    '#ba8759',
    '#a87447',
    '#946138',
    '#7f502c',
  ]),
  5: describe('V', 'Brown', 'Rarely burns, darkens easily', [
    '#9d6b45',
    '#8e5d39',
    '#7e502f',
    '#6d4326',
    '#5c371e',
  ]),
  6: describe('VI', 'Deep brown', 'Very rarely burns', [
    '#66422c',
    '#5a3824',
    '#4e2f1d',
    '#422717',
    '#361f12',
  ]),
};

export const SHADE_NAMES: Record<Shade, string> = {
  1: 'Natural',
  2: 'Glow',
  3: 'Golden',
  4: 'Deep',
  5: 'Bronze',
};

export function skinLabel(skinType: SkinType): string {
  return `Type ${SKIN[skinType].numeral} · ${SKIN[skinType].name}`;
}
