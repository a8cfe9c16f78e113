import { MEASURES, type ScanPair } from '@apricate/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ChangeChip } from './ChangeChip';
import { changeLabel, MEASURE_WORDS } from './measures';
import { SmallRing } from './ScoreRings';

export function ChangesCard({ pair }: { pair: ScanPair }): ReactNode {
  const [earlier, later] = pair;
  return (
    <Card className="gap-3">
      {MEASURES.map((measure) => (
        <View
          key={measure}
          accessible
          role="group"
          aria-label={`${MEASURE_WORDS[measure].name}: ${earlier[measure]}, then ${later[measure]}. ${changeLabel(pair, measure)}`}
          className="-mx-1 flex-row items-center gap-1.5 border-b border-border pb-3"
        >
          <SmallRing scan={earlier} measure={measure} />
          <View className="flex-1 items-center gap-1">
            <Text variant="strong" className="text-center text-sm">
              {MEASURE_WORDS[measure].name}
            </Text>
            <ChangeChip pair={pair} measure={measure} />
          </View>
          <SmallRing scan={later} measure={measure} />
        </View>
      ))}
      <Text variant="note">
        Two photos of the same skin never score quite alike, so a small difference counts as no clear change.
      </Text>
    </Card>
  );
}
