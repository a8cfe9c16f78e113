import { RETAKE_NOISE } from './noise';
import type { Scan, ScoredScan } from './scan.schema';

export const MEASURES = ['tan', 'evenness', 'damage', 'skinAge'] as const;

export type Measure = (typeof MEASURES)[number];
export type ScanPair = [earlier: ScoredScan, later: ScoredScan];

export function isScored(scan: Scan): scan is ScoredScan {
  return scan.status === 'done';
}

export function newestScanFirst(a: Scan, b: Scan): number {
  return b.takenAt - a.takenAt || (a.id < b.id ? 1 : -1);
}

export function scanPair(a: ScoredScan, b: ScoredScan): ScanPair {
  return newestScanFirst(a, b) > 0 ? [a, b] : [b, a];
}

/** How far a score rose, or null when a retake of unchanged skin could differ as much. */
export function clearChange([earlier, later]: ScanPair, measure: Measure): number | null {
  const change = later[measure] - earlier[measure];
  return Math.abs(change) > RETAKE_NOISE[measure] ? change : null;
}
