import type { Scores } from './scores';

function describeTone(tan: number): string {
  if (tan < 40) return 'light';
  return tan < 58 ? 'medium' : 'deep';
}

function describeEvenness(evenness: number): string {
  if (evenness >= 75) return ' and even';
  return evenness >= 60 ? ' and mostly even' : ', with some natural variation';
}

function describeSpots(damage: number): string {
  if (damage < 25) return 'Few spots show. Shade and sunscreen help keep it that way.';
  if (damage < 40)
    return 'Some freckles or small marks show, which is common. Daily sunscreen helps stop them darkening.';
  return 'Quite a few freckles or marks show. Daily sunscreen helps, and a doctor can check any that change.';
}

/** Says what the photo shows. It names no condition, and never suggests more sun. */
export function writeComment({ tan, evenness, damage }: Scores): string {
  return `In this light your skin tone looks ${describeTone(tan)}${describeEvenness(evenness)}. ${describeSpots(damage)}`;
}
