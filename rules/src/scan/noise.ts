/**
 * How far each score moves between two photos of unchanged skin, nine times in ten. A difference no larger
 * than this is "no clear change". docs/skin-analysis.md says how it was measured.
 */
export const RETAKE_NOISE: Record<'tan' | 'evenness' | 'damage' | 'skinAge', number> = {
  tan: 7,
  evenness: 4,
  damage: 6,
  skinAge: 5,
};
