import {
  conditionsAt,
  durationLabel,
  minutesToBurn,
  findPeakHour,
  placeClock,
  uvLabel,
} from '@apricate/rules';
import Cloud from 'lucide-react-native/icons/cloud';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { RiskMeter } from '@/components/RiskMeter';
import { pctLabel, tempLabel } from '@/lib/format';
import { useOffer } from '@/lib/offer';
import { useHour12, useProfile } from '@/stores/hooks';
import type { ForecastCardProps } from './card-props';

function burnText(uv: number | null, minutes: number | null): string {
  if (uv === null) return 'The UV is unknown, so protect your skin as if it were high.';
  if (uv === 0) return 'There is no UV right now.';
  if (minutes === null) return 'On this forecast, unprotected skin like yours should not burn before sunset.';
  if (minutes === 0) return 'Any more sun today is likely to burn.';
  return `Unprotected skin like yours burns in about ${durationLabel(minutes)}.`;
}

export function ConditionsCard({ outlook, day, viewOnly }: ForecastCardProps): ReactNode {
  const [hour12, { unitsTemp }] = [useHour12(), useProfile()];
  const { exposure, pct } = useOffer(0);
  const { uv, tempC, cloudPct } = conditionsAt(outlook, exposure.now);
  const peak = findPeakHour(day);
  return (
    <Card className="gap-5">
      {!viewOnly && <RiskMeter pct={pct} note={burnText(uv, minutesToBurn(exposure))} />}
      <Figures
        items={[
          { icon: Thermometer, label: 'Temperature', value: tempLabel(tempC, unitsTemp) },
          { icon: Cloud, label: 'Cloud cover', value: pctLabel(cloudPct) },
          {
            icon: SunMedium,
            label: peak ? `Peak UV ${uvLabel(peak.uv)}` : 'No peak',
            value: peak ? placeClock(outlook, peak.at, hour12) : '–',
          },
        ]}
      />
    </Card>
  );
}
