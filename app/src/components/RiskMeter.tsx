import { HEAD_INSIDE_PCT, RISING_PCT, RISK_LABELS, riskLevel } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pctLabel } from '@/lib/format';
import { TONES } from './Icon';
import { Text } from './Text';

export const RISK_TONES = { low: 'success', rising: 'warning', 'head-inside': 'danger' } as const;
const FILLS = { low: 'bg-success', rising: 'bg-warning', 'head-inside': 'bg-danger' };

interface Props {
  /** The day's dose over MED. */
  pct: number;
  title?: string;
  note?: string;
}

export function RiskMeter({ pct, title = 'Burn risk', note }: Props): ReactNode {
  const level = riskLevel(pct);
  const reading = `${RISK_LABELS[level]} · ${pctLabel(pct)}`;
  return (
    <View className="gap-2">
      <View
        accessible
        role="group"
        aria-label={`${title}: ${reading}`}
        className="flex-row flex-wrap justify-between gap-x-3"
      >
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <Text variant="strong" className={cn('shrink tabular-nums', TONES[RISK_TONES[level]].text)}>
          {reading}
        </Text>
      </View>
      <View className="h-2.5 overflow-hidden rounded-full bg-default">
        <View
          className={cn('h-full min-w-2.5 rounded-full', FILLS[level])}
          style={{ width: `${Math.min(100, pct)}%` }}
        />
        {[RISING_PCT, HEAD_INSIDE_PCT].map((mark) => (
          <View key={mark} className="absolute h-full w-0.5 bg-surface" style={{ left: `${mark}%` }} />
        ))}
      </View>
      {note !== undefined && <Text variant="note">{note}</Text>}
    </View>
  );
}
