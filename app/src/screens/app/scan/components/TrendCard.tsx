import type { ScoredScan } from '@apricate/rules';
import type { ReactNode } from 'react';

export function TrendCard(_props: { scans: ScoredScan[] }): ReactNode {
  return null;
}
