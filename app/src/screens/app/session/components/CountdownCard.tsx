import {
  HOUR,
  type LiveSession,
  MINUTE,
  RISK_LABELS,
  riskLevel,
  sessionCurve,
  sessionMs,
  summarise,
  UV_BANDS,
  uvAt,
  uvBand,
  uvLabel,
} from '@apricate/rules';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { TONES } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { RISK_TONES } from '@/components/RiskMeter';
import { Text } from '@/components/Text';
import { countLabel, formatCompactDuration, pctLabel, stopwatchLabel } from '@/lib/format';
import { useSecond } from '@/stores/hooks';

/** The one part of the app that a tick redraws. */
export function CountdownCard({ session }: { session: LiveSession }): ReactNode {
  const now = useSecond();
  const soFar = summarise(session, now);
  const elapsed = sessionMs(soFar);
  const uv = uvAt(sessionCurve(session), now);
  const level = riskLevel(soFar.riskPct);
  const risk = pctLabel(soFar.riskPct);
  const paused = session.pausedAt !== null;
  const { limitMs } = session;
  const dial =
    limitMs === null
      ? { value: risk, unit: 'burn risk', share: soFar.riskPct / 100, color: RISK_TONES[level] }
      : {
          value: stopwatchLabel(limitMs - elapsed, Math.ceil),
          unit: 'left',
          share: 1 - elapsed / limitMs,
          color: undefined,
        };
  const time = {
    icon: Hourglass,
    label: 'Elapsed',
    value: elapsed < 2 * HOUR ? stopwatchLabel(elapsed) : formatCompactDuration(Math.floor(elapsed / MINUTE)),
  };

  return (
    <Card className="pt-5">
      <Ring
        share={dial.share}
        color={paused ? 'muted' : dial.color}
        size={240}
        label={`${dial.value} ${dial.unit}`}
      >
        <Text variant="display" className="text-[50px] leading-[60px]">
          {dial.value}
        </Text>
        <Text variant="label">{paused ? `${dial.unit} · paused` : dial.unit}</Text>
      </Ring>
      {uv !== null && (
        <Text
          variant="axis"
          className={`-mt-9 text-center text-[15px] leading-5 font-semibold ${TONES[RISK_TONES[level]].text}`}
        >
          {limitMs === null ? RISK_LABELS[level] : `Burn risk ${risk}`}
        </Text>
      )}
      <Figures
        items={
          uv === null
            ? [time, { icon: Flame, label: 'Burn risk', value: risk }]
            : [
                time,
                { icon: Sun, label: `UV · ${UV_BANDS[uvBand(uv)].label}`, value: uvLabel(uv) },
                { icon: Sparkles, label: 'Vitamin D (est.)', value: `${countLabel(soFar.vitDIu)} IU` },
              ]
        }
      />
    </Card>
  );
}
