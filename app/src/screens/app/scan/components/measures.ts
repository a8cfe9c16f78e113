import { clearChange, type Measure, type ScanPair, type ScoredScan } from '@apricate/rules';

export const MEASURE_WORDS: Record<Measure, { name: string; short: string; meaning: string }> = {
  tan: {
    name: 'Tan level',
    short: 'Tan',
    meaning: 'How deep your tone looks, your natural colour included. No number is better than another.',
  },
  evenness: {
    name: 'Evenness',
    short: 'Even',
    meaning: 'Higher when your tone is alike across your cheeks and forehead.',
  },
  damage: {
    name: 'Sun damage',
    short: 'Damage',
    meaning: 'Higher when more freckles and dark spots show. A photo cannot see damage under the surface.',
  },
  skinAge: {
    name: 'Skin age',
    short: 'Age',
    meaning: 'How old the face in the photo looks. It is often several years out.',
  },
};

function amountLabel(amount: number, measure: Measure): string {
  return measure === 'skinAge' ? `${amount}\u00a0years` : String(amount);
}

/** "Tan level: 42". */
export function scoreLabel(scan: ScoredScan, measure: Measure): string {
  return `${MEASURE_WORDS[measure].name}: ${amountLabel(scan[measure], measure)}`;
}

export function changeLabel(pair: ScanPair, measure: Measure): string {
  const change = clearChange(pair, measure);
  if (change === null) return 'No clear change';
  return `${change > 0 ? 'Up' : 'Down'} ${amountLabel(Math.abs(change), measure)}`;
}
