import { type Session, sessionMinutes, sessionPeakUv, uvLabel } from '@apricate/rules';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { countLabel, formatCompactDuration } from '@/lib/format';
import { Figures } from './Figures';
import { RiskMeter } from './RiskMeter';

/** What a finished session came to. It goes inside a Card. */
export function SessionFigures({ session }: { session: Session }): ReactNode {
  return (
    <>
      <Figures
        items={[
          { icon: Hourglass, label: 'Duration', value: formatCompactDuration(sessionMinutes(session)) },
          { icon: Sun, label: 'Peak UV', value: uvLabel(sessionPeakUv(session)) },
          { icon: Sparkles, label: 'Vitamin D (est.)', value: `${countLabel(session.vitDIu)} IU` },
        ]}
      />
      <RiskMeter title="Risk reached" pct={session.riskPct} />
    </>
  );
}
