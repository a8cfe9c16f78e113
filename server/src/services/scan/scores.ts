import type { ScanResult } from '@apricate/rules';
import { type Colour, toLab } from './colour';
import type { Texture } from './texture';

export type Scores = Omit<ScanResult, 'comment'>;

/** Within this many points of either end the tan scale bends, so that no skin is stuck at 0 or 100. */
const SHOULDER = 15;
// The ends of the other two scales, well beyond any face measured.
const FULL_BLOTCHINESS = 2.5;
const FULL_SPOTS = 1;

/** A tan lowers L* and raises b*. L* counts double, since on the darkest skin little else changes. */
function tanLevel(skin: Colour): number {
  const { l, b } = toLab(skin);
  const level = 118 - 1.4 * l + 0.7 * b;
  const bend = (fromEnd: number): number => SHOULDER * Math.exp(fromEnd / SHOULDER - 1);
  if (level < SHOULDER) return bend(level);
  return level > 100 - SHOULDER ? 100 - bend(100 - level) : level;
}

function outOf100(measure: number, full: number): number {
  return Math.min(100, (100 * measure) / full);
}

/** `skin` is its colour after the correction for light. */
export function toScores(skin: Colour, { blotchiness, spots }: Texture, age: number): Scores {
  return {
    tan: Math.round(tanLevel(skin)),
    evenness: Math.round(100 - outOf100(blotchiness, FULL_BLOTCHINESS)),
    damage: Math.round(outOf100(spots, FULL_SPOTS)),
    skinAge: Math.round(age),
  };
}
